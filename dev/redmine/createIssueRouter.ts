import { randomUUID } from 'node:crypto';
import { json, raw, Router, type Request, type Response } from 'express';
import { isAllowed, PRIORITY_IDS, STATUS_IDS, USERS, type FakeUser } from './directory';
import { requirePermission } from './directoryRouter';
import type { FakeAttachment, FakeIssue, IssueStore } from './IssueStore';
import { buildPage, getCurrentUser, serializeIssue, serializeIssueDetail } from './responses';

interface IssueFields {
  subject: string;
  description?: string;
  status_id?: number;
  priority_id?: number;
  assigned_to_id?: number;
  start_date?: string;
  due_date?: string | null;
  custom_fields?: { value: string }[];
  notes?: string;
  uploads?: { token: string }[];
}

function matchesStatusFilter({ statusId }: FakeIssue, filter: string): boolean {
  if (filter === 'open') return statusId !== STATUS_IDS.Closed;
  return filter === '*' || filter.split('|').includes(String(statusId));
}

function matchesFilters(issue: FakeIssue, { query }: Request, user: FakeUser): boolean {
  return (
    matchesStatusFilter(issue, String(query.status_id ?? 'open')) &&
    (query.assigned_to_id !== 'me' || issue.assignee === user) &&
    (query.author_id !== 'me' || issue.author === user) &&
    (query.issue_id === undefined || issue.id === Number(query.issue_id))
  );
}

export function createIssueRouter(store: IssueStore): Router {
  function findIssue({ params }: Request): FakeIssue | undefined {
    return store.issues.find(({ id }) => id === Number(params.id));
  }

  /** Returns undefined if a token is unknown or was used before. */
  function consumeUploads({ uploads = [] }: IssueFields): FakeAttachment[] | undefined {
    const attachments = uploads.flatMap(({ token }) => store.uploadsByToken.get(token) ?? []);
    uploads.forEach(({ token }) => store.uploadsByToken.delete(token));
    return attachments.length === uploads.length ? attachments : undefined;
  }

  function listIssues(request: Request, response: Response): Response {
    const issues = store.issues.filter((issue) => matchesFilters(issue, request, getCurrentUser(response))).reverse();
    if (String(request.query.sort).startsWith('updated_on:desc')) {
      issues.sort((first, second) => second.updatedAt - first.updatedAt);
    }
    return response.json(buildPage(request, 'issues', issues.map(serializeIssue)));
  }

  function showIssue(request: Request, response: Response): Response {
    const issue = findIssue(request);
    return issue ? response.json({ issue: serializeIssueDetail(issue) }) : response.status(404).end();
  }

  function createIssue(request: Request, response: Response): Response {
    const fields: IssueFields = request.body.issue;
    const startDate = fields.start_date ?? new Date().toISOString().slice(0, 10);
    const attachments = consumeUploads(fields);

    if (!attachments) return response.status(422).json({ errors: ['1 file(s) could not be saved.'] });
    if (!isAllowed(getCurrentUser(response), 'add_issues')) {
      return response.status(422).json({ errors: ['Project cannot be blank'] });
    }
    if (fields.due_date && fields.due_date < startDate) {
      return response.status(422).json({ errors: ['Due date must be greater than start date'] });
    }

    const issue = store.addIssue({
      subject: fields.subject,
      description: fields.description ?? '',
      priorityId: fields.priority_id ?? PRIORITY_IDS.Normal,
      author: getCurrentUser(response),
      assignee: USERS.find(({ id }) => id === fields.assigned_to_id),
      dueDate: fields.due_date ?? null,
      place: fields.custom_fields?.[0]?.value ?? '',
      attachments,
    });
    return response.status(201).json({ issue: serializeIssue(issue) });
  }

  function updateIssue(request: Request, response: Response): Response {
    const fields: IssueFields = request.body.issue;
    const user = getCurrentUser(response);
    const issue = findIssue(request);
    const attachments = consumeUploads(fields);

    if (!issue) return response.status(404).end();
    if (!attachments) return response.status(422).json({ errors: ['1 file(s) could not be saved.'] });

    if (isAllowed(user, 'edit_issues')) {
      if (issue.statusId !== STATUS_IDS.Closed) issue.statusId = fields.status_id ?? issue.statusId;
      issue.priorityId = fields.priority_id ?? issue.priorityId;
      issue.assignee = USERS.find(({ id }) => id === fields.assigned_to_id) ?? issue.assignee;
    }
    if (fields.notes || attachments.length > 0)
      store.addJournal(issue, { user, notes: fields.notes ?? '', attachments });
    issue.updatedAt = Date.now();
    return response.status(204).end();
  }

  function uploadFile({ body, query }: Request, response: Response): Response {
    if (!Buffer.isBuffer(body)) return response.status(406).end();

    const token = randomUUID();
    store.uploadsByToken.set(token, store.addAttachment(String(query.filename), body));
    return response.status(201).json({ upload: { token } });
  }

  function downloadFile({ params }: Request, response: Response): Response {
    const attachment = store.attachments.find(({ id }) => id === Number(params.id));
    return attachment ? response.type(attachment.contentType).send(attachment.bytes) : response.status(404).end();
  }

  return Router()
    .get('/projects/:project/issues.json', listIssues)
    .get('/issues/:id.json', requirePermission('view_issues'), showIssue)
    .post('/issues.json', json(), createIssue)
    .put('/issues/:id.json', requirePermission('edit_issues', 'add_issue_notes'), json(), updateIssue)
    .post('/uploads.json', raw({ type: 'application/octet-stream', limit: '5mb' }), uploadFile)
    .get('/attachments/download/:id', requirePermission('view_issues'), downloadFile);
}
