import { TASK_PRIORITIES, type CommandInput, type ErrorCode, type ErrorParams } from '@kezek/domain';
import { z } from 'zod';
import type { DraftKind } from '../../../data/drafts/DraftStore';

/** A comment on `taskId`, which uses only `text` and `photoIds`; or, with a null `taskId`, a new task. */
const taskDraftSchema = z.object({
  taskId: z.string().nullable(),
  text: z.string(),
  photoIds: z.array(z.string()),
  title: z.string(),
  place: z.string(),
  dueDate: z.string().nullable(),
  priority: z.enum(TASK_PRIORITIES),
  assignee: z.object({ id: z.string(), name: z.string() }),
  updatedAt: z.number(),
});

const outboxEntrySchema = z.object({
  commandId: z.string(),
  draft: taskDraftSchema,
  /** Why the server refused the draft; null while its outcome is unknown. */
  refusal: z.custom<{ code: ErrorCode; params: ErrorParams }>().nullable(),
});

export type TaskDraft = z.infer<typeof taskDraftSchema>;
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** The drafts that are being edited, by `getDraftId`. */
export const TASK_DRAFT_KIND: DraftKind<TaskDraft> = { name: 'task', schema: taskDraftSchema };

/** The drafts on which Send was pressed, by `commandId`. */
export const TASK_OUTBOX_KIND: DraftKind<OutboxEntry> = { name: 'taskOutbox', schema: outboxEntrySchema };

type DraftCommand =
  | { name: 'addTaskComment'; input: CommandInput<'addTaskComment'> }
  | { name: 'createTask'; input: CommandInput<'createTask'> };

export function getDraftId(taskId: string | null): string {
  return taskId === null ? 'new-task' : `task-comment-${taskId}`;
}

export function hasDraftContent({ title, text, place, photoIds }: TaskDraft): boolean {
  return `${title}${text}${place}`.trim() !== '' || photoIds.length > 0;
}

export function buildDraftCommand({
  taskId,
  text,
  photoIds,
  assignee,
  updatedAt,
  ...taskFields
}: TaskDraft): DraftCommand {
  if (taskId !== null) return { name: 'addTaskComment', input: { taskId, text, photoIds } };
  return { name: 'createTask', input: { ...taskFields, text, photoIds, assigneeId: assignee.id } };
}
