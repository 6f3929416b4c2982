import { randomUUID } from 'node:crypto';
import samplePhotos from '../../dev/fixtures/photos/samplePhotos.json';
import { ADMINISTRATOR, getApiKey, PRIORITY_IDS, PROJECT, STATUS_IDS } from '../../dev/redmine/directory';
import { FakeRedmine } from '../../dev/redmine/FakeRedmine';
import { RedmineTaskService } from '../../functions/src/tasks/redmine/RedmineTaskService';
import { taskServiceConnectionSchema } from '../../functions/src/tasks/taskServiceConnection';

const REDMINE_URL = process.env.REDMINE_URL;
const REDMINE_API_KEY = process.env.REDMINE_API_KEY;
const PHOTO = Buffer.from(samplePhotos.sink, 'base64');

// Both servers are configured from dev/redmine/configuration.json.
const SERVERS = {
  'the fake Redmine': async () => ({
    baseUrl: (await new FakeRedmine().start()).url,
    apiKey: getApiKey(ADMINISTRATOR),
  }),
  ...(REDMINE_URL && { 'a real Redmine': async () => ({ baseUrl: REDMINE_URL, apiKey: REDMINE_API_KEY }) }),
};

describe.each(Object.entries(SERVERS))('%s', (_name, getAddress) => {
  let connection;
  let service;

  function connectAs(login, overrides = {}) {
    return RedmineTaskService.connect({ ...connection, ...overrides }, login);
  }

  function createTask(overrides = {}, author = service) {
    const task = { title: randomUUID(), text: '', photos: [], dueDate: null, priority: 'normal', place: null };
    return author.createTask({ ...task, assigneeLogin: 'aigerim', ...overrides });
  }

  function sendRequest(login, path, { method = 'GET', body = undefined, contentType = 'application/json' } = {}) {
    const headers = {
      'X-Redmine-API-Key': connection.apiKey,
      'X-Redmine-Switch-User': login,
      'Content-Type': contentType,
    };
    return fetch(connection.baseUrl + path, { method, headers, body });
  }

  function updateIssue(login, taskId, issue) {
    return sendRequest(login, `/issues/${taskId}.json`, { method: 'PUT', body: JSON.stringify({ issue }) });
  }

  async function getJson(login, path) {
    return (await sendRequest(login, path)).json();
  }

  async function findListedTask(taskId, reader = service) {
    return (await reader.listAssignedTasks(100)).find(({ externalId }) => externalId === taskId);
  }

  beforeAll(async () => {
    connection = taskServiceConnectionSchema.parse({ ...(await getAddress()), projectId: PROJECT.identifier });
    service = await connectAs('aigerim');
  });

  describe('the REST API', () => {
    test('runs a request with an empty switch-user header as the administrator', async () => {
      expect(await getJson('', '/users/current.json')).toMatchObject({ user: { login: 'admin' } });
    });

    test.each([
      ['aigerim', '/users.json', 403],
      ['nonmember', '/projects/dastarkhan/issues.json', 403],
      ['aigerim', '/issues/999999.json', 404],
      ['locked', '/users/current.json', 412],
    ])('responds to %s at %s with %i and no body', async (login, path, expectedStatus) => {
      const response = await sendRequest(login, path);

      expect([response.status, await response.text()]).toEqual([expectedStatus, '']);
    });

    test('lists a locked user among the memberships', async () => {
      const { memberships } = await getJson('aigerim', '/projects/dastarkhan/memberships.json');

      expect(memberships.map(({ user }) => user.name)).toContain('Askar Dauletov');
    });

    test('filters issues by a list of statuses', async () => {
      const taskId = await createTask();
      await service.changeStatus(await createTask(), 'finished');

      const { issues } = await getJson('aigerim', '/projects/dastarkhan/issues.json?status_id=1|2|4&sort=id:desc');

      expect(String(issues[0].id)).toBe(taskId);
    });

    test('offers a status to a user who may not edit the issue', async () => {
      const { issue } = await getJson('trainee', `/issues/${await createTask()}.json?include=allowed_statuses`);

      expect(issue.allowed_statuses.map(({ name }) => name)).toContain('In Progress');
    });

    test('responds to a forbidden status change with 204', async () => {
      const response = await updateIssue('trainee', await createTask(), { status_id: STATUS_IDS.Resolved });

      expect(response.status).toBe(204);
    });

    test('rejects an upload that is not application/octet-stream', async () => {
      const response = await sendRequest('aigerim', '/uploads.json', {
        method: 'POST',
        body: PHOTO,
        contentType: 'image/jpeg',
      });

      expect(response.status).toBe(406);
    });

    test('rejects a reused upload token', async () => {
      const taskId = await createTask();
      const uploadOptions = { method: 'POST', body: PHOTO, contentType: 'application/octet-stream' };
      const { upload } = await (await sendRequest('aigerim', '/uploads.json', uploadOptions)).json();
      await updateIssue('aigerim', taskId, { uploads: [{ token: upload.token }] });

      const response = await updateIssue('aigerim', taskId, { uploads: [{ token: upload.token }] });

      expect(response.status).toBe(422);
    });

    test('does not serve an attachment without the API key', async () => {
      const { description } = await service.getTask(await createTask({ photos: [PHOTO] }));

      const response = await fetch(`${connection.baseUrl}/attachments/download/${description.attachments[0].id}`, {
        redirect: 'manual',
      });

      expect(response.ok).toBe(false);
    });
  });

  describe('connecting', () => {
    test.each([
      ['unknown', {}, 'task_account_not_linked'],
      ['locked', {}, 'task_account_not_linked'],
      ['nonmember', {}, 'task_project_forbidden'],
      ['aigerim', { apiKey: 'revoked' }, 'task_service_not_connected'],
      ['aigerim', { projectId: 'missing' }, 'task_service_not_connected'],
    ])('as %s with %j is refused with %s', async (login, overrides, code) => {
      await expect(connectAs(login, overrides)).rejects.toMatchObject({ code });
    });

    test("is refused for an API key that is not an administrator's", async () => {
      const { user } = await getJson('marat', '/users/current.json');

      await expect(connectAs('aigerim', { apiKey: user.api_key })).rejects.toMatchObject({
        code: 'task_service_not_connected',
        message: "Redmine did not switch users: apiKey is not an administrator's.",
      });
    });

    test('ignores the case of a login', async () => {
      expect(await connectAs('Aigerim')).toMatchObject({ canCreateTasks: true });
    });
  });

  describe('reading', () => {
    test('lists all of 105 tasks', async () => {
      const subject = randomUUID();
      const { user } = await getJson('gulnara', '/users/current.json');
      const body = JSON.stringify({ issue: { project_id: PROJECT.identifier, subject, assigned_to_id: user.id } });
      for (let index = 0; index < 105; index += 1) await sendRequest('saule', '/issues.json', { method: 'POST', body });

      const tasks = await (await connectAs('gulnara')).listAssignedTasks(500);

      expect(new Set(tasks.filter(({ title }) => title === subject).map(({ externalId }) => externalId)).size).toBe(
        105,
      );
    }, 240_000);

    test.each([
      ['Low', 'low'],
      ['Normal', 'normal'],
      ['High', 'high'],
      ['Urgent', 'high'],
      ['Immediate', 'high'],
    ])('maps the priority %s to %s', async (priorityName, priority) => {
      const taskId = await createTask();
      await updateIssue('saule', taskId, { priority_id: PRIORITY_IDS[priorityName] });

      expect(await findListedTask(taskId)).toMatchObject({ priority });
    });

    test('does not list a closed task', async () => {
      const taskId = await createTask();
      await updateIssue('saule', taskId, { status_id: STATUS_IDS.Closed });

      expect(await findListedTask(taskId)).toBeUndefined();
    });

    test.each([
      ['marat', { canStart: true, canFinish: true, canAssign: true, canComment: true }],
      ['trainee', { canStart: false, canFinish: false, canAssign: false, canComment: true }],
      ['auditor', { canStart: false, canFinish: false, canAssign: false, canComment: false }],
    ])('reports the rights of %s', async (login, rights) => {
      expect(await (await connectAs(login)).getTask(await createTask())).toMatchObject({ rights });
    });

    test.each(['999999', 'new'])('reports the task id %s as not found', async (taskId) => {
      await expect(service.getTask(taskId)).rejects.toMatchObject({ code: 'not_found' });
    });

    test('treats only active members with an assignable role as assignable', async () => {
      const logins = ['Marat', 'trainee', 'auditor', 'locked', 'nonmember', 'unknown'];

      expect(await service.filterAssignableLogins(logins)).toEqual(['Marat', 'trainee']);
    });
  });

  describe('writing', () => {
    test.each(['low', 'high'])('creates a task with priority %s and every field', async (priority) => {
      const fields = { title: 'Шүмекті жөндеу 修理', dueDate: '2099-05-01', priority, place: 'Room 204' };

      const taskId = await createTask({ ...fields, text: 'First line\nSecond line' });

      expect(await service.getTask(taskId)).toMatchObject({
        ...fields,
        status: 'open',
        authorName: 'Aigerim Sadykova',
        description: { text: 'First line\nSecond line' },
      });
    });

    test('puts the place in the description when there is no place field', async () => {
      const author = await connectAs('aigerim', { placeFieldName: 'Location' });

      const taskId = await createTask({ place: 'Room 204', text: 'The tap drips' }, author);

      expect(await author.getTask(taskId)).toMatchObject({
        place: null,
        description: { text: 'Room 204\n\nThe tap drips' },
      });
    });

    test('creates a task whose due date has passed', async () => {
      expect(await findListedTask(await createTask({ dueDate: '2020-01-01' }))).toMatchObject({
        dueDate: '2020-01-01',
      });
    });

    test('refuses a new task from a user who may not add issues', async () => {
      await expect(createTask({}, await connectAs('trainee'))).rejects.toMatchObject({ code: 'task_change_refused' });
    });

    test("finds the user's own task by title, and not a colleague's", async () => {
      const title = randomUUID();
      const taskId = await createTask({ title, assigneeLogin: 'marat' });
      await createTask({ title }, await connectAs('marat'));

      expect(await service.findOwnTaskIds(title)).toEqual([taskId]);
    });

    test.each(['in_progress', 'finished'])('keeps listing a task whose status becomes %s', async (status) => {
      const taskId = await createTask();

      await service.changeStatus(taskId, status);

      expect(await findListedTask(taskId)).toMatchObject({ status });
    });

    test('puts a finished task back in progress', async () => {
      const taskId = await createTask();
      await service.changeStatus(taskId, 'finished');

      await service.changeStatus(taskId, 'in_progress');

      expect(await findListedTask(taskId)).toMatchObject({ status: 'in_progress' });
    });

    test('does not reopen a task that was closed', async () => {
      const taskId = await createTask();
      await updateIssue('saule', taskId, { status_id: STATUS_IDS.Closed });

      const result = (await connectAs('admin')).changeStatus(taskId, 'finished');

      await expect(result).rejects.toMatchObject({ code: 'status_changed' });
    });

    test("moves an assigned task to the colleague's list", async () => {
      const taskId = await createTask();

      await service.assignTask(taskId, 'marat');

      expect(await findListedTask(taskId, await connectAs('marat'))).toMatchObject({ status: 'open' });
    });

    test.each([
      ['trainee', 'changeStatus', 'in_progress', 'task_change_refused'],
      ['trainee', 'assignTask', 'marat', 'task_change_refused'],
      ['auditor', 'addComment', { text: 'Seen', photos: [] }, 'task_change_refused'],
      ['marat', 'assignTask', 'locked', 'task_assignee_unavailable'],
    ])('refuses %s a call of %s with %j', async (login, methodName, argument, code) => {
      const result = (await connectAs(login))[methodName](await createTask(), argument, []);

      await expect(result).rejects.toMatchObject({ code });
    });

    test('stores a repeated comment twice', async () => {
      const taskId = await createTask();

      const commentId = await service.addComment(taskId, { text: 'Done\nand dried', photos: [] }, []);
      await service.addComment(taskId, { text: 'Done\nand dried', photos: [] }, [commentId]);

      expect(await service.findOwnCommentIds(taskId, 'Done\nand dried')).toHaveLength(2);
    });

    test("returns a comment's photo unchanged", async () => {
      const taskId = await createTask();
      await service.addComment(taskId, { text: '', photos: [PHOTO] }, []);

      const { comments } = await service.getTask(taskId);

      expect(comments).toMatchObject([{ isOwn: true, attachments: [{ contentType: 'image/jpeg' }] }]);
      expect((await service.downloadAttachment(comments[0].attachments[0].id)).equals(PHOTO)).toBe(true);
    });
  });
});
