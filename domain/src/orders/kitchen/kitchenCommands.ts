import { z } from 'zod';
import { idSchema, type CommandContracts } from '../../core';
import { KITCHEN_STAGES } from './kitchenStages';

const itemReferenceSchema = z.object({ orderId: idSchema, itemId: idSchema });

/** `fromStage` is the stage that the cook saw, so that two taps on one line move it once. */
export const kitchenCommands = {
  advanceOrderItem: {
    permission: 'orders.cook',
    input: itemReferenceSchema.extend({ fromStage: z.enum(KITCHEN_STAGES) }),
  },
  revertOrderItem: {
    permission: 'orders.cook',
    input: itemReferenceSchema.extend({ fromStage: z.enum(['cooking', 'ready']) }),
  },
  setDishStop: { permission: 'orders.cook', input: z.object({ dishId: idSchema, onStop: z.boolean() }) },
} satisfies CommandContracts;

export type KitchenErrorCode = 'wrong_station';

interface TableItemParams {
  tableId: string;
  tableLabel: string | null;
  dishName: string;
  qty: number;
}

export interface KitchenNotificationParams {
  'orders.itemReady': TableItemParams;
  'orders.itemRecalled': TableItemParams;
}
