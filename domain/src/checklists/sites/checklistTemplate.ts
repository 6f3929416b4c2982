import { z } from 'zod';
import { createTextSchema, idSchema, MAX_NAME_LENGTH, timeOfDaySchema } from '../../core';

export const MAX_CHECKLIST_TEMPLATE_COUNT = 100;
export const MAX_CHECKLIST_ITEM_COUNT = 50;
const MAX_CHECKLIST_ITEM_LENGTH = 200;

export const CHECKLIST_ITEM_TYPES = ['bool', 'text', 'photo'] as const;
export const CHECKLIST_REPEATS = ['daily', 'weekly'] as const;

const checklistItemSchema = z.object({
  /** Answers are keyed by it, so it stays the same when the item is reworded or moved. */
  id: idSchema,
  text: createTextSchema(MAX_CHECKLIST_ITEM_LENGTH),
  type: z.enum(CHECKLIST_ITEM_TYPES),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

export const checklistDefinitionSchema = z
  .object({
    title: createTextSchema(MAX_NAME_LENGTH),
    items: z
      .array(checklistItemSchema)
      .min(1)
      .max(MAX_CHECKLIST_ITEM_COUNT)
      .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'Item ids must be unique.'),
    /** `HH:mm` within the business day. */
    dueTime: timeOfDaySchema,
    repeat: z.enum(CHECKLIST_REPEATS),
    /** The ISO weekday (Monday is 1) of a weekly checklist; null for a daily one. */
    weekday: z.int().min(1).max(7).nullable(),
    onSiteOnly: z.boolean(),
  })
  .refine(({ repeat, weekday }) => (repeat === 'weekly') === (weekday !== null), {
    path: ['weekday'],
    message: 'weekday must be set when repeat is "weekly", and null otherwise.',
  });

/** The fields that a template passes on to its checklists. */
export type ChecklistDefinition = z.output<typeof checklistDefinitionSchema>;

export interface ChecklistTemplate extends ChecklistDefinition {
  id: string;
}
