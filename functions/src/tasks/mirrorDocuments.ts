import {
  addDays,
  getInstant,
  MAX_NAME_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  MAX_TEXT_LENGTH,
  type Task,
  type TaskContent,
  type TaskSummary,
} from '@kezek/domain';
import type { TaskContext } from './taskContext';
import { copyPhotos } from './taskPhotos';
import type { ExternalContent, ExternalTaskSummary } from './TaskService';

// These limits keep each document under Firestore's 1 MiB at 3 bytes a character.
const MAX_TASK_COUNT = 500;
const MAX_COMMENT_COUNT = 50;
const MAX_DESCRIPTION_LENGTH = 20_000;
const MAX_FILE_NAME_COUNT = 10;

function truncateText(text: string, maxLength: number): string {
  // The cut must not leave half of a surrogate pair.
  return text.length > maxLength ? `${text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '')}…` : text;
}

function toTaskSummary(task: ExternalTaskSummary, timezone: string): TaskSummary {
  return {
    externalId: task.externalId,
    title: truncateText(task.title, MAX_TASK_TITLE_LENGTH),
    dueDate: task.dueDate,
    dueAt: task.dueDate === null ? null : getInstant(addDays(task.dueDate, 1), '00:00', timezone),
    priority: task.priority,
    place: task.place && truncateText(task.place, MAX_NAME_LENGTH),
    status: task.status,
  };
}

export function getTaskDocumentId(employeeId: string, externalId: string): string {
  return `${employeeId}_${externalId}`;
}

export async function fetchTaskSummaries({ taskService, business }: TaskContext): Promise<TaskSummary[]> {
  const tasks = await taskService.listAssignedTasks(MAX_TASK_COUNT);
  return tasks.map((task) => toTaskSummary(task, business.timezone));
}

export async function fetchTask(context: TaskContext, taskId: string): Promise<Task> {
  const { taskService, business, employee } = context;
  const syncedAt = context.getNowMs();
  const task = await taskService.getTask(taskId);
  const comments = task.comments.slice(-MAX_COMMENT_COUNT);
  const photoIds = await copyPhotos(
    context,
    [...comments, task.description].flatMap(({ attachments }) => attachments),
  );

  function toTaskContent({ text, attachments }: ExternalContent, maxLength: number): TaskContent {
    return {
      text: truncateText(text, maxLength),
      photoIds: attachments.flatMap(({ id }) => photoIds.get(id) ?? []),
      fileNames: attachments
        .filter(({ id }) => photoIds.get(id) === undefined)
        .slice(0, MAX_FILE_NAME_COUNT)
        .map(({ fileName }) => truncateText(fileName, MAX_NAME_LENGTH)),
    };
  }

  return {
    ...toTaskSummary(task, business.timezone),
    id: getTaskDocumentId(employee.id, task.externalId),
    employeeId: employee.id,
    authorName: task.authorName,
    description: toTaskContent(task.description, MAX_DESCRIPTION_LENGTH),
    comments: comments.map(({ id, authorName, isOwn, at, ...content }) => ({
      id,
      authorName,
      isOwn,
      at,
      ...toTaskContent(content, MAX_TEXT_LENGTH),
    })),
    rights: task.rights,
    syncedAt,
  };
}
