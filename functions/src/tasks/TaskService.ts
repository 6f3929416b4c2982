import type { TaskComment, TaskRights, TaskStatus, TaskSummary } from '@kezek/domain';

export type ExternalTaskSummary = Omit<TaskSummary, 'dueAt'>;

export interface ExternalAttachment {
  id: string;
  fileName: string;
  contentType: string | null;
  byteCount: number;
}

export interface ExternalContent {
  text: string;
  attachments: ExternalAttachment[];
}

export type ExternalComment = ExternalContent & Pick<TaskComment, 'id' | 'authorName' | 'isOwn' | 'at'>;

export interface ExternalTask extends ExternalTaskSummary {
  authorName: string;
  description: ExternalContent;
  /** Oldest first. */
  comments: ExternalComment[];
  rights: TaskRights;
}

export interface NewContent {
  text: string;
  /** JPEG files. */
  photos: Buffer[];
}

export interface NewExternalTask extends NewContent, Pick<TaskSummary, 'title' | 'dueDate' | 'priority' | 'place'> {
  assigneeLogin: string;
}

/** A task service, acting with the rights of one of its users. Every method rejects with a CommandError. */
export interface TaskService {
  readonly canCreateTasks: boolean;
  /** The user's newest `maxCount` unfinished tasks, and the recently finished ones that are not closed, latest first. */
  listAssignedTasks(maxCount: number): Promise<ExternalTaskSummary[]>;
  getTask(taskId: string): Promise<ExternalTask>;
  /** Returns those of `logins` that tasks can be assigned to. */
  filterAssignableLogins(logins: string[]): Promise<string[]>;
  changeStatus(taskId: string, status: Exclude<TaskStatus, 'open'>): Promise<void>;
  assignTask(taskId: string, assigneeLogin: string): Promise<void>;
  /** Not idempotent. `previousIds` is what `findOwnCommentIds` returned beforehand. Returns the comment's id. */
  addComment(taskId: string, comment: NewContent, previousIds: string[]): Promise<string>;
  /** The ids of the user's own comments with exactly this text. */
  findOwnCommentIds(taskId: string, text: string): Promise<string[]>;
  /** Not idempotent. Returns the task's id. */
  createTask(task: NewExternalTask): Promise<string>;
  /** The ids of the latest tasks that the user created with exactly this title. */
  findOwnTaskIds(title: string): Promise<string[]>;
  downloadAttachment(attachmentId: string): Promise<Buffer>;
}
