import { randomUUID } from 'node:crypto';
import { PRIORITY_IDS, PROJECT, STATUS_IDS } from '../../dev/redmine/directory';
import { PHOTO, SERVERS, setUpServer } from './redmineServers';

describe.each(Object.entries(SERVERS))('RedmineTaskService on %s', (_name, getAddress) => {
  const { connectAs, createTask, sendRequest, updateIssue, getJson } = setUpServer(getAddress);
  let service;

  async function findListedTask(taskId, reader = service) {
    return (await reader.listAssignedTasks(100)).find(({ externalId }) => externalId === taskId);
  }

  beforeAll(async () => {
    service = await connectAs('aigerim');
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
