import {
  addDays,
  CommandError,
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
import type { ExternalContent, ExternalTask, ExternalTaskSummary } from './TaskService';

// These limits keep each document under Firestore's 1 MiB at 3 bytes a character.
const MAX_TASK_COUNT = 500;
const MAX_COMMENT_COUNT = 50;
const MAX_DESCRIPTION_LENGTH = 20_000;
const MAX_FILE_NAME_COUNT = 10;

const MAX_FINISHED_TASK_COUNT = 10;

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
  const unfinishedTasks = tasks.filter(({ status }) => status !== 'finished').slice(0, MAX_TASK_COUNT);
  const finishedTasks = tasks.filter(({ status }) => status === 'finished').slice(0, MAX_FINISHED_TASK_COUNT);
  return [...unfinishedTasks, ...finishedTasks].map((task) => toTaskSummary(task, business.timezone));
}

/** Returns undefined for a task that was deleted or that the employee may no longer read. */
export function findExternalTask({ taskService }: TaskContext, taskId: string): Promise<ExternalTask | undefined> {
  return taskService.getTask(taskId).catch((error: unknown) => {
    if (error instanceof CommandError && error.code === 'not_found') return undefined;
    throw error;
  });
}

/** Also copies the task's photos into the photo store. */
export async function buildTaskDocument(context: TaskContext, task: ExternalTask, syncedAt: number): Promise<Task> {
  const { business, employee } = context;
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
