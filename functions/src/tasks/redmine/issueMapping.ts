import type { TaskPriority, TaskRights, TaskStatus } from '@kezek/domain';
import type { ExternalAttachment, ExternalComment, ExternalTask, ExternalTaskSummary } from '../TaskService';
import type { RedmineIssue, RedmineIssueDetail } from './redmineSchemas';
import type { RedmineSession } from './redmineSession';

/** Redmine stores line breaks as CRLF. */
export function normalizeText(text: string | null | undefined): string {
  return (text ?? '').replace(/\r\n?/g, '\n').trim();
}

/** Priorities are renamed and added freely, so they are mapped by their order relative to the default one. */
function toTaskPriority({ priorities }: RedmineSession, priorityId: number): TaskPriority {
  const index = priorities.findIndex(({ id }) => id === priorityId);
  const defaultIndex = priorities.findIndex((priority) => priority.is_default);

  if (defaultIndex === -1 || index === defaultIndex) return 'normal';
  return index < defaultIndex ? 'low' : 'high';
}

/** The active priority that maps to `taskPriority` and is nearest to the default one. */
export function findPriorityId(session: RedmineSession, taskPriority: TaskPriority): number | undefined {
  const candidates = session.priorities.filter(
    ({ id, active }) => active && toTaskPriority(session, id) === taskPriority,
  );
  return candidates.at(taskPriority === 'low' ? -1 : 0)?.id;
}

export function toTaskStatus({ connection }: RedmineSession, status: RedmineIssue['status']): TaskStatus {
  if (status.is_closed || status.id === connection.finishedStatusId) return 'finished';
  return status.id === connection.inProgressStatusId ? 'in_progress' : 'open';
}

function getTaskRights(session: RedmineSession, issue: RedmineIssueDetail): TaskRights {
  const { connection, hasPermission, userId } = session;
  const status = toTaskStatus(session, issue.status);
  const canEdit = hasPermission('edit_issues') || (hasPermission('edit_own_issues') && issue.author.id === userId);
  // `allowed_statuses` reflects only the workflow, even for a user who may not edit the issue.
  const allowedStatusIds = canEdit ? issue.allowed_statuses.map(({ id }) => id) : [];

  return {
    canStart: status === 'open' && allowedStatusIds.includes(connection.inProgressStatusId),
    canFinish: status !== 'finished' && allowedStatusIds.includes(connection.finishedStatusId),
    canAssign: canEdit,
    canComment: hasPermission('add_issue_notes'),
  };
}

export function toExternalTaskSummary(session: RedmineSession, issue: RedmineIssue): ExternalTaskSummary {
  const placeField = issue.custom_fields.find(({ name }) => name === session.connection.placeFieldName);

  return {
    externalId: String(issue.id),
    title: issue.subject,
    dueDate: issue.due_date ?? null,
    priority: toTaskPriority(session, issue.priority.id),
    // The value of a multiple-choice field is an array.
    place: [placeField?.value].flat().join(', ').trim() || null,
    status: toTaskStatus(session, issue.status),
  };
}

export function toExternalTask(session: RedmineSession, issue: RedmineIssueDetail): ExternalTask {
  const attachments = issue.attachments.map((file): ExternalAttachment => ({
    id: String(file.id),
    fileName: file.filename,
    contentType: file.content_type ?? null,
    byteCount: file.filesize,
  }));
  const comments = [...issue.journals]
    // Redmine orders journals by a preference of the user.
    .sort((first, second) => first.id - second.id)
    .map(({ id, user, notes, details, created_on }): ExternalComment => ({
      id: String(id),
      authorName: user.name,
      isOwn: user.id === session.userId,
      at: Date.parse(created_on),
      text: normalizeText(notes),
      attachments: attachments.filter((file) =>
        details.some(({ property, name }) => property === 'attachment' && name === file.id),
      ),
    }))
    .filter((comment) => comment.text !== '' || comment.attachments.length > 0);

  return {
    ...toExternalTaskSummary(session, issue),
    authorName: issue.author.name,
    description: {
      text: normalizeText(issue.description),
      attachments: attachments.filter((file) => !comments.some((comment) => comment.attachments.includes(file))),
    },
    comments,
    rights: getTaskRights(session, issue),
  };
}
