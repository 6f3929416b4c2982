import { z } from 'zod';
import {
  coordinatesSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  phoneInputSchema,
  type CommandContracts,
} from '../../core';
import { PAYMENT_METHODS } from '../bills/bill';
import { MAX_ORDER_NOTE_LENGTH, orderContentSchema } from '../orderInput';

export const deliveryReferenceSchema = z.object({ deliveryId: idSchema });

export const deliveryAbortSchema = deliveryReferenceSchema.extend({ reason: createTextSchema(MAX_ORDER_NOTE_LENGTH) });

export const newDeliverySchema = orderContentSchema.extend({
  clientName: createOptionalTextSchema(MAX_NAME_LENGTH),
  clientPhone: phoneInputSchema,
  address: createTextSchema(MAX_NOTE_LENGTH),
  coordinates: coordinatesSchema.nullable().default(null),
});

export const deliveryCommands = {
  takeDelivery: { permission: 'orders.deliver', input: deliveryReferenceSchema },
  returnDelivery: { permission: 'orders.deliver', input: deliveryReferenceSchema },
  handOverDelivery: { permission: 'orders.deliver', input: deliveryReferenceSchema.extend({ colleagueId: idSchema }) },
  pickUpDelivery: { permission: 'orders.deliver', input: deliveryReferenceSchema },
  completeDelivery: {
    permission: 'orders.deliver',
    input: deliveryReferenceSchema.extend({ method: z.enum(PAYMENT_METHODS) }),
  },
  failDelivery: { permission: 'orders.deliver', input: deliveryAbortSchema },
} satisfies CommandContracts;

export type DeliveryErrorCode = 'delivery_not_ready';
