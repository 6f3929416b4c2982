import { z } from 'zod';
import { createTextSchema, idSchema, type CommandContracts } from '../core';
import { PAYMENT_METHODS } from './bills/bill';
import { MAX_ORDER_LINE_COUNT, MAX_ORDER_NOTE_LENGTH, orderContentSchema, orderLineSchema } from './orderInput';

const tableReferenceSchema = z.object({ tableId: idSchema });
const orderReferenceSchema = z.object({ orderId: idSchema });
const billReferenceSchema = z.object({ billId: idSchema });
const tablePairSchema = tableReferenceSchema.extend({ targetTableId: idSchema });
const itemSelectionSchema = orderReferenceSchema.extend({
  itemIds: z.array(idSchema).min(1).max(MAX_ORDER_LINE_COUNT),
});
const reasonSchema = createTextSchema(MAX_ORDER_NOTE_LENGTH);

export const orderCommands = {
  sendOrder: {
    permission: 'orders.serve',
    input: orderContentSchema.extend({
      tableId: idSchema,
      /** The table's `sessionIndex` when the order was drafted. The order is refused if that session has ended. */
      sessionIndex: z.int().min(0).optional(),
    }),
    result: orderReferenceSchema,
  },
  confirmOrder: {
    permission: 'orders.serve',
    input: orderReferenceSchema.extend({ editedContent: orderContentSchema.optional() }),
  },
  rejectOrder: { permission: 'orders.serve', input: orderReferenceSchema },
  serveOrderItems: { permission: 'orders.serve', input: itemSelectionSchema },
  undoServeOrderItems: { permission: 'orders.serve', input: itemSelectionSchema },
  voidOrderItem: {
    permission: 'orders.serve',
    input: orderReferenceSchema.extend({ itemId: idSchema, qty: orderLineSchema.shape.qty, reason: reasonSchema }),
  },
  handOverOrder: { permission: 'orders.serve', input: orderReferenceSchema.extend({ colleagueId: idSchema }) },
  handOverTable: { permission: 'orders.serve', input: tableReferenceSchema.extend({ colleagueId: idSchema }) },
  mergeTables: { permission: 'orders.serve', input: tablePairSchema },
  unmergeTables: { permission: 'orders.serve', input: tableReferenceSchema },
  moveTable: { permission: 'orders.serve', input: tablePairSchema },
  releaseTable: { permission: 'orders.serve', input: tableReferenceSchema },
  closeTable: { permission: 'orders.manage', input: tableReferenceSchema.extend({ reason: reasonSchema }) },
  openBill: { permission: 'orders.serve', input: tableReferenceSchema, result: billReferenceSchema },
  cancelBill: { permission: 'orders.serve', input: billReferenceSchema },
  payBill: {
    permission: 'orders.serve',
    input: billReferenceSchema.extend({ method: z.enum(PAYMENT_METHODS), expectedTotal: z.int().min(0) }),
  },
} satisfies CommandContracts;

export type OrderErrorCode =
  | 'dish_unavailable'
  | 'table_required'
  | 'too_many_unconfirmed_orders'
  | 'order_unconfirmed'
  | 'void_needs_manager'
  | 'table_occupied'
  | 'table_session_ended'
  | 'bill_empty'
  | 'bill_too_long'
  | 'bill_changed'
  | 'bill_paid';
