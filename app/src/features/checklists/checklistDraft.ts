import { CHECKLIST_ITEM_TYPES, positionSchema, type ErrorCode } from '@kezek/domain';
import { z } from 'zod';
import type { DraftKind } from '../../data/drafts/DraftStore';

// Unlike the command's schema, this one has no bounds: a draft keeps whatever was typed.
const answersSchema = z.record(z.string(), z.union([z.boolean(), z.string(), z.array(z.string())]));

const checklistDraftSchema = z.object({
  checklistId: z.string(),
  /** The business date of the run that the draft completes. */
  date: z.string(),
  /** With `items`, keeps the answers readable after the checklist is changed or unassigned. */
  title: z.string(),
  items: z.array(z.object({ id: z.string(), text: z.string(), type: z.enum(CHECKLIST_ITEM_TYPES) })),
  answers: answersSchema,
  /** Set from the press of Send until the server answers. The draft cannot be edited meanwhile. */
  queuedSend: z
    .object({ commandId: z.string(), answers: answersSchema, position: positionSchema.nullable() })
    .nullable(),
  /** Why the server refused the last send. */
  refusal: z
    .object({
      code: z.custom<ErrorCode>((code) => typeof code === 'string'),
      params: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .nullable(),
});

export type ChecklistDraft = z.infer<typeof checklistDraftSchema>;

/** By run id. */
export const CHECKLIST_DRAFT_KIND: DraftKind<ChecklistDraft> = { name: 'checklist', schema: checklistDraftSchema };
