import {
  ALLERGENS,
  combineAllergyNotes,
  getSessionIndex,
  MAX_ORDER_LINE_QTY,
  sumQuantities,
  type Dish,
  type Order,
  type Table,
} from '@kezek/domain';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { DraftKind, DraftsById } from '../../../data/drafts/DraftStore';

/** Holds the dish's details, so that the line can be shown after the dish has left the menu. */
const draftLineSchema = z.object({
  id: z.string(),
  dishId: z.string(),
  name: z.string(),
  price: z.number(),
  allergens: z.array(z.enum(ALLERGENS)),
  qty: z.number(),
  note: z.string(),
});

const draftTargetSchema = z.object({
  tableId: z.string(),
  /** The unconfirmed QR order to edit; absent for a new order. */
  orderId: z.string().optional(),
});

const orderDraftSchema = z.object({
  /** The table session that a new order was drafted for. */
  sessionIndex: z.number(),
  /** The editable lines. While there is a `submission`, they are the start of the next order. */
  lines: z.array(draftLineSchema),
  guestAllergy: z.string(),
  comment: z.string(),
  /** What was sent with no reply yet. Until the outcome is known, it is only ever repeated unchanged. */
  submission: z
    .object({ commandId: z.string(), target: draftTargetSchema, lines: z.array(draftLineSchema) })
    .nullable(),
});

export type DraftLine = z.infer<typeof draftLineSchema>;
export type DraftTarget = z.infer<typeof draftTargetSchema>;
export type OrderDraft = z.infer<typeof orderDraftSchema>;

/** Keyed by the table's id for a new order, and by the order's id for an edited QR order. */
export const ORDER_DRAFT: DraftKind<OrderDraft> = { name: 'order', schema: orderDraftSchema };

export const EMPTY_ORDER_DRAFT: OrderDraft = {
  sessionIndex: 0,
  lines: [],
  guestAllergy: '',
  comment: '',
  submission: null,
};

export function isDraftEmpty({ lines, guestAllergy, comment, submission }: OrderDraft): boolean {
  return lines.length === 0 && !guestAllergy && !comment && !submission;
}

/** True if the table's session ended after `draft` was started. A submission is settled before it counts as stale. */
export function isDraftStale({ sessionIndex, submission }: OrderDraft, table: Table): boolean {
  return !submission && sessionIndex < getSessionIndex(table);
}

/** The draft of `table` for its current guests. */
export function getCurrentDraft(drafts: DraftsById<OrderDraft>, table: Table): OrderDraft | undefined {
  const draft = drafts[table.id];
  return draft && !isDraftStale(draft, table) ? draft : undefined;
}

/** Adds the content of `source` to `target`. Neither may have a submission. */
export function mergeDrafts(target: OrderDraft, source: OrderDraft): OrderDraft {
  return {
    ...target,
    lines: [...target.lines, ...source.lines],
    guestAllergy: combineAllergyNotes([target.guestAllergy, source.guestAllergy]) ?? '',
    comment: [target.comment, source.comment].filter(Boolean).join('\n'),
  };
}

/** Submitted lines first, then the editable ones. */
export function listDraftLines({ submission, lines }: OrderDraft): DraftLine[] {
  return [...(submission?.lines ?? []), ...lines];
}

export function buildDraftFromOrder(order: Order): OrderDraft {
  return {
    ...EMPTY_ORDER_DRAFT,
    lines: order.items.map((item) => draftLineSchema.parse({ ...item, note: item.note ?? '' })),
    guestAllergy: order.guestAllergy ?? '',
    comment: order.comment ?? '',
  };
}

/** True if the waiter changed the unconfirmed `order` in the editor, or submitted it from there. */
export function isOrderEdited(order: Order, draft: OrderDraft | undefined): boolean {
  return draft !== undefined && hashKey([draft]) !== hashKey([buildDraftFromOrder(order)]);
}

export function countPortions(lines: DraftLine[], dishId: string): number {
  return sumQuantities(lines.filter((line) => line.dishId === dishId));
}

/** A line whose quantity becomes 0 is removed. */
export function changeLine(lines: DraftLine[], lineId: string, changes: Partial<DraftLine>): DraftLine[] {
  return lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)).filter((line) => line.qty > 0);
}

/** A line with a note is left as it is, so that one portion can be "no onion" and the next plain. */
export function addPortion(lines: DraftLine[], dish: Dish, newLineId: string): DraftLine[] {
  const { id: dishId, name, price, allergens } = dish;
  const plainLine = lines.find((line) => line.dishId === dishId && !line.note.trim() && line.qty < MAX_ORDER_LINE_QTY);

  if (plainLine) return changeLine(lines, plainLine.id, { qty: plainLine.qty + 1 });
  return [...lines, { id: newLineId, dishId, name, price, allergens, qty: 1, note: '' }];
}

export function removePortion(lines: DraftLine[], dishId: string): DraftLine[] {
  const lastLine = lines.filter((line) => line.dishId === dishId).at(-1);
  return lastLine ? changeLine(lines, lastLine.id, { qty: lastLine.qty - 1 }) : lines;
}
