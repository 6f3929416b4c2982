export const TASK_PRIORITIES = ['low', 'normal', 'high'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];
export type TaskStatus = 'open' | 'in_progress' | 'finished';

export const MAX_TASK_TITLE_LENGTH = 255;

/** What a list row shows. */
export interface TaskSummary {
  externalId: string;
  title: string;
  /** A calendar date; the task service has no due time. */
  dueDate: string | null;
  /** The end of `dueDate` in the business's time zone. */
  dueAt: number | null;
  priority: TaskPriority;
  place: string | null;
  status: TaskStatus;
}

export interface TaskContent {
  text: string;
  photoIds: string[];
  /** The attachments that the app cannot display. */
  fileNames: string[];
}

export interface TaskComment extends TaskContent {
  id: string;
  authorName: string;
  isOwn: boolean;
  at: number;
}

/** What the task service lets the employee do with one task. */
export interface TaskRights {
  canStart: boolean;
  canFinish: boolean;
  canAssign: boolean;
  canComment: boolean;
}

/** An employee's copy of a task that is assigned to them and that they have opened. */
export interface Task extends TaskSummary {
  id: string;
  employeeId: string;
  authorName: string;
  description: TaskContent;
  /** Oldest first. */
  comments: TaskComment[];
  rights: TaskRights;
  /** When the task was read from the service. */
  syncedAt: number;
}

const TASK_SYNC_ERROR_CODES = [
  'task_service_not_connected',
  'task_account_not_linked',
  'task_project_forbidden',
  'task_service_unavailable',
] as const;

/** A failure of the employee's access as a whole, not of one command. */
export type TaskSyncErrorCode = (typeof TASK_SYNC_ERROR_CODES)[number];
export type TaskErrorCode =
  | TaskSyncErrorCode
  | 'task_change_refused'
  | 'task_input_rejected'
  | 'task_photo_rejected'
  | 'task_assignee_unavailable';

export function isTaskSyncErrorCode(code: string): code is TaskSyncErrorCode {
  return TASK_SYNC_ERROR_CODES.some((syncErrorCode) => syncErrorCode === code);
}

export interface TaskAssignee {
  /** An employee's id. */
  id: string;
  name: string;
}

/** An employee's copy of their task list. It is one document, so that a poll costs one read. */
export interface TaskMirror {
  id: string;
  employeeId: string;
  tasks: TaskSummary[];
  canCreateTasks: boolean;
  /** Null until the employee first opens an assignee picker. */
  assignees: TaskAssignee[] | null;
  /** When `tasks` was read from the service; null if there is no copy. */
  syncedAt: number | null;
  /** Why the latest sync failed. */
  errorCode: TaskSyncErrorCode | null;
}

export interface TaskNotificationParams {
  'tasks.assigned': { title: string };
}
