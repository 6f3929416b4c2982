import { CommandError, type TaskStatus } from '@kezek/domain';
import type { ExternalTask, ExternalTaskSummary, NewContent, NewExternalTask, TaskService } from '../TaskService';
import type { TaskServiceConnection } from '../taskServiceConnection';
import { findPriorityId, normalizeText, toExternalTask, toExternalTaskSummary, toTaskStatus } from './issueMapping';
import { MAX_PAGE_SIZE } from './RedmineClient';
import { issueSchema, responseSchemas, type RedmineIssue, type RedmineIssueDetail } from './redmineSchemas';
import { getRedmineSession, isSameLogin, listAssignableUsers, type RedmineSession } from './redmineSession';

const ISSUE_ID_PATTERN = /^\d{1,9}$/;

function getIssuePath(taskId: string): string {
  if (!ISSUE_ID_PATTERN.test(taskId)) throw new CommandError('not_found', `taskId "${taskId}" is not an issue id.`);
  return `/issues/${taskId}.json`;
}

export class RedmineTaskService implements TaskService {
  readonly canCreateTasks: boolean;
  private readonly session: RedmineSession;

  static async connect(connection: TaskServiceConnection, login: string | null): Promise<TaskService> {
    return new RedmineTaskService(await getRedmineSession(connection, login));
  }

  private constructor(session: RedmineSession) {
    this.session = session;
    this.canCreateTasks = session.hasPermission('add_issues');
  }

  async listAssignedTasks(maxCount: number): Promise<ExternalTaskSummary[]> {
    const query = { assigned_to_id: 'me', status_id: 'open', sort: 'updated_on:desc,id:desc' };
    const recentIssues = await this.listIssues(query, MAX_PAGE_SIZE);
    // Resolved issues count as open and accumulate, so only the unfinished ones are read beyond the first page.
    const unfinishedIssues = recentIssues.length < MAX_PAGE_SIZE ? [] : await this.listUnfinishedIssues(maxCount);
    const issuesById = new Map([...recentIssues, ...unfinishedIssues].map((issue) => [issue.id, issue]));

    return [...issuesById.values()].map((issue) => toExternalTaskSummary(this.session, issue));
  }

  async getTask(taskId: string): Promise<ExternalTask> {
    return toExternalTask(this.session, await this.getIssue(taskId));
  }

  async filterAssignableLogins(logins: string[]): Promise<string[]> {
    const users = await listAssignableUsers(this.session);
    return logins.filter((login) => users.some((user) => isSameLogin(user.login, login)));
  }

  changeStatus(taskId: string, status: Exclude<TaskStatus, 'open'>): Promise<void> {
    const { inProgressStatusId, finishedStatusId } = this.session.connection;
    const statusId = status === 'finished' ? finishedStatusId : inProgressStatusId;
    return this.updateIssue(taskId, { status_id: statusId }, (issue) => issue.status.id === statusId);
  }

  async assignTask(taskId: string, assigneeLogin: string): Promise<void> {
    const userId = await this.getAssignableUserId(assigneeLogin);
    await this.updateIssue(taskId, { assigned_to_id: userId }, (issue) => issue.assigned_to?.id === userId);
  }

  async addComment(taskId: string, { text, photos }: NewContent, previousIds: string[]): Promise<string> {
    const body = { issue: { notes: text, uploads: await this.uploadPhotos(photos) } };
    await this.session.client.sendRequest(getIssuePath(taskId), { method: 'PUT', body });

    // Redmine responds with 204 and drops the notes of a user who may edit the issue but not comment on it.
    const commentId = (await this.findOwnCommentIds(taskId, text)).find((id) => !previousIds.includes(id));
    if (!commentId) throw new CommandError('task_change_refused', `Redmine ignored the notes for issue ${taskId}.`);
    return commentId;
  }

  async findOwnCommentIds(taskId: string, text: string): Promise<string[]> {
    const { comments } = await this.getTask(taskId);
    return comments.filter((comment) => comment.isOwn && comment.text === normalizeText(text)).map(({ id }) => id);
  }

  async createTask(task: NewExternalTask): Promise<string> {
    // Redmine reports the missing permission as a validation error.
    if (!this.canCreateTasks) {
      throw new CommandError('task_change_refused', `User ${this.session.userId} lacks the permission "add_issues".`);
    }

    const [assigneeId, placeFieldId] = await Promise.all([
      this.getAssignableUserId(task.assigneeLogin),
      this.findPlaceFieldId(),
    ]);
    const hasPlaceField = placeFieldId !== undefined;
    const fields = {
      project_id: this.session.projectId,
      subject: task.title,
      description: hasPlaceField ? task.text : [task.place, task.text].filter(Boolean).join('\n\n'),
      custom_fields: hasPlaceField ? [{ id: placeFieldId, value: task.place ?? '' }] : [],
      assigned_to_id: assigneeId,
      priority_id: findPriorityId(this.session, task.priority),
      due_date: task.dueDate,
      // The start date defaults to today, and Redmine rejects a due date before it.
      start_date: '',
      uploads: await this.uploadPhotos(task.photos),
    };

    const { issue } = await this.session.client.requestJson('/issues.json', responseSchemas.createdIssue, {
      method: 'POST',
      body: { issue: fields },
    });
    return String(issue.id);
  }

  async findOwnTaskIds(title: string): Promise<string[]> {
    const issues = await this.listIssues({ author_id: 'me', status_id: '*' }, MAX_PAGE_SIZE);
    return issues.filter(({ subject }) => subject === title).map(({ id }) => String(id));
  }

  downloadAttachment(attachmentId: string): Promise<Buffer> {
    return this.session.client.sendRequest(`/attachments/download/${attachmentId}`, {
      errorCodes: { 403: 'not_found' },
    });
  }

  /** `/issues.json` would give a non-member an empty list instead of 403. */
  private listIssues(query: Record<string, string>, maxCount: number): Promise<RedmineIssue[]> {
    return this.session.client.requestList(`/projects/${this.session.projectId}/issues.json`, 'issues', issueSchema, {
      maxCount,
      query: { subproject_id: '!*', sort: 'id:desc', ...query },
      errorCodes: { 403: 'task_project_forbidden' },
    });
  }

  private async listUnfinishedIssues(maxCount: number): Promise<RedmineIssue[]> {
    const { issue_statuses: statuses } = await this.session.client.requestJson(
      '/issue_statuses.json',
      responseSchemas.statuses,
    );
    const statusIds = statuses
      .filter((status) => toTaskStatus(this.session, status) !== 'finished')
      .map(({ id }) => id);
    return this.listIssues({ assigned_to_id: 'me', status_id: statusIds.join('|') }, maxCount);
  }

  private async getIssue(taskId: string): Promise<RedmineIssueDetail> {
    const { client, projectId } = this.session;

    const { issue } = await client.requestJson(getIssuePath(taskId), responseSchemas.issueDetail, {
      query: { include: 'journals,attachments,allowed_statuses' },
      errorCodes: { 403: 'not_found' },
    });
    if (issue.project.id !== projectId) {
      throw new CommandError('not_found', `Issue ${taskId} is not in project ${projectId}.`);
    }
    return issue;
  }

  /** Redmine responds with 204 to a change that it ignores, so the issue is read back. */
  private async updateIssue(
    taskId: string,
    fields: object,
    isApplied: (issue: RedmineIssue) => boolean,
  ): Promise<void> {
    const issue = await this.getIssue(taskId);
    if (isApplied(issue)) return;
    // A manager's workflow would let a command from an outdated mirror reopen the issue.
    if (issue.status.is_closed && issue.status.id !== this.session.connection.finishedStatusId) {
      throw new CommandError('status_changed', `Issue ${taskId} has the closed status ${issue.status.id}.`);
    }

    await this.session.client.sendRequest(getIssuePath(taskId), { method: 'PUT', body: { issue: fields } });
    // A user who sees only their own issues no longer finds one that they have reassigned.
    const [updatedIssue] = await this.listIssues({ issue_id: taskId, status_id: '*' }, 1);
    if (updatedIssue && !isApplied(updatedIssue)) {
      throw new CommandError('task_change_refused', `Redmine ignored ${JSON.stringify(fields)} for issue ${taskId}.`);
    }
  }

  private async getAssignableUserId(login: string): Promise<number> {
    const user = (await listAssignableUsers(this.session)).find((candidate) => isSameLogin(candidate.login, login));
    if (!user) throw new CommandError('task_assignee_unavailable', `Login "${login}" is not an assignable member.`);
    return user.id;
  }

  private async findPlaceFieldId(): Promise<number | undefined> {
    const { adminClient, connection } = this.session;
    const { custom_fields: fields } = await adminClient.requestJson(
      '/custom_fields.json',
      responseSchemas.customFields,
    );
    return fields.find((field) => field.customized_type === 'issue' && field.name === connection.placeFieldName)?.id;
  }

  /** An upload token can be used once, so each attempt uploads again. */
  private async uploadPhotos(photos: Buffer[]): Promise<object[]> {
    const uploads = [];

    for (const [index, body] of photos.entries()) {
      const filename = `photo-${index + 1}.jpg`;
      const { upload } = await this.session.client.requestJson('/uploads.json', responseSchemas.upload, {
        method: 'POST',
        query: { filename },
        body,
        // Redmine reports its size limit with 422, and a reverse proxy with 413.
        errorCodes: { 413: 'task_photo_rejected', 422: 'task_photo_rejected' },
      });
      uploads.push({ token: upload.token, filename, content_type: 'image/jpeg' });
    }
    return uploads;
  }
}
