import { z } from 'zod';
import { createOptionalTextSchema, idSchema, MAX_NOTE_LENGTH } from '../core';

export const MAX_ORDER_LINE_COUNT = 100;
export const MAX_ORDER_LINE_QTY = 99;
/** For a line's note, an allergy and a void's reason, of which one order can hold hundreds. */
export const MAX_ORDER_NOTE_LENGTH = 200;

export const orderLineSchema = z.object({
  dishId: idSchema,
  qty: z.int().min(1).max(MAX_ORDER_LINE_QTY),
  note: createOptionalTextSchema(MAX_ORDER_NOTE_LENGTH),
});
export type OrderLine = z.output<typeof orderLineSchema>;

/** What a waiter, a guest or the platform asks for. Names and prices come from the server's menu. */
export const orderContentSchema = z.object({
  lines: z.array(orderLineSchema).min(1).max(MAX_ORDER_LINE_COUNT),
  guestAllergy: createOptionalTextSchema(MAX_ORDER_NOTE_LENGTH),
  comment: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type OrderContent = z.output<typeof orderContentSchema>;
