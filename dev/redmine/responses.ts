import type { Request, Response } from 'express';
import { PLACE_FIELD, PRIORITY_IDS, PROJECT, STATUS_IDS, type FakeUser } from './directory';
import type { FakeIssue } from './IssueStore';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 100;

export const STATUSES = Object.entries(STATUS_IDS).map(([name, id]) => ({
  id,
  name,
  is_closed: id === STATUS_IDS.Closed,
}));
export const PRIORITIES = Object.entries(PRIORITY_IDS).map(([name, id]) => ({
  id,
  name,
  is_default: id === PRIORITY_IDS.Normal,
  active: true,
}));

/** The user that the request runs as. */
export function getCurrentUser(response: Response): FakeUser {
  return response.locals.user;
}

export function toReference({ id, name }: { id: number; name: string }): object {
  return { id, name };
}

export function buildPage({ query }: Request, listName: string, items: object[]): object {
  const offset = Number(query.offset ?? 0);
  const limit = Math.min(Number(query.limit ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  return { [listName]: items.slice(offset, offset + limit), total_count: items.length, offset, limit };
}

export function serializeIssue(issue: FakeIssue): object {
  return {
    id: issue.id,
    project: toReference(PROJECT),
    subject: issue.subject,
    description: issue.description.replace(/\r?\n/g, '\r\n'),
    status: STATUSES.find(({ id }) => id === issue.statusId),
    priority: PRIORITIES.find(({ id }) => id === issue.priorityId),
    author: toReference(issue.author),
    assigned_to: issue.assignee && toReference(issue.assignee),
    due_date: issue.dueDate,
    custom_fields: [{ ...PLACE_FIELD, value: issue.place }],
  };
}

export function serializeIssueDetail(issue: FakeIssue): object {
  return {
    ...serializeIssue(issue),
    allowed_statuses: issue.statusId === STATUS_IDS.Closed ? [] : STATUSES,
    attachments: [issue, ...issue.journals]
      .flatMap(({ attachments }) => attachments)
      .map((file) => ({
        id: file.id,
        filename: file.fileName,
        filesize: file.bytes.length,
        content_type: file.contentType,
      })),
    journals: issue.journals.map(({ id, user, notes, createdAt, attachments }) => ({
      id,
      user: toReference(user),
      notes,
      created_on: new Date(createdAt).toISOString(),
      details: attachments.map((file) => ({ property: 'attachment', name: String(file.id) })),
    })),
  };
}
