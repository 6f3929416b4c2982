import { getSamplePhotoBytes } from '../../../dev/fixtures/photos/addSamplePhoto';
import { createTestBusiness } from '../../../dev/fixtures/TestBusiness';
import { getUser, STATUS_IDS } from '../../../dev/redmine/directory';
import { createTaskFixture } from '../../../tests/support/createTaskFixture';
import { downloadPhoto } from '../photos/downloadPhoto';

async function createSyncedFixture() {
  const fixture = await createTaskFixture();
  await fixture.employee.executeCommand('syncTasks', { taskId: fixture.taskId }, { nowMs: 1000 });
  return fixture;
}

function addFinishedIssues(addIssue, issueCount) {
  for (let index = 0; index < issueCount; index += 1) addIssue('Count the glasses').statusId = STATUS_IDS.Resolved;
}

async function createPhotoFixture() {
  const fixture = await createTaskFixture();
  const { business, redmine, employee, issue, taskId } = fixture;
  issue.attachments.push(redmine.store.addAttachment('sink.jpg', getSamplePhotoBytes('sink')));
  await employee.executeCommand('syncTasks', { taskId });
  const [{ description }] = await business.listDocuments('tasks');
  const downloadAs = (reader) =>
    business.runTransaction((context) =>
      downloadPhoto({ ...context, employee: reader }, { photoId: description.photoIds[0], variant: 'full' }),
    );
  return { ...fixture, downloadAs };
}

describe('syncTasks', () => {
  test("copies only the caller's tasks", async () => {
    const { redmine, employee, getMirror } = await createTaskFixture();
    redmine.store.addIssue({ subject: 'Count the glasses', assignee: getUser('marat') });

    await employee.executeCommand('syncTasks', {});

    expect(await getMirror()).toMatchObject({ errorCode: null, tasks: [{ title: 'Fix the tap' }] });
  });

  test("sets dueAt to the end of the due date in the business's time zone", async () => {
    const { employee, issue, getMirror } = await createTaskFixture();
    issue.dueDate = '2027-03-02';

    await employee.executeCommand('syncTasks', {});

    expect((await getMirror()).tasks).toMatchObject([{ dueAt: Date.parse('2027-03-03T00:00:00+05:00') }]);
  });

  test.each([
    ['closed', { statusId: STATUS_IDS.Closed }],
    ['reassigned', { assignee: getUser('marat') }],
  ])('removes a task that was %s, with its details', async (_description, changes) => {
    const { business, employee, issue, taskId, getMirror } = await createSyncedFixture();
    Object.assign(issue, changes);

    await employee.executeCommand('syncTasks', { taskId });

    expect([(await getMirror()).tasks, await business.listDocuments('tasks')]).toEqual([[], []]);
  });

  test('keeps an old unfinished task and ten finished ones when 600 newer tasks are finished', async () => {
    const { employee, addIssue, getMirror } = await createTaskFixture();
    addFinishedIssues(addIssue, 600);

    await employee.executeCommand('syncTasks', {});

    const { tasks } = await getMirror();
    expect([tasks[0].title, tasks.length]).toEqual(['Fix the tap', 11]);
  });

  test('keeps listing an old task that was just finished', async () => {
    const { employee, taskId, addIssue, getMirror } = await createTaskFixture();
    addFinishedIssues(addIssue, 10);

    await employee.executeCommand('finishTask', { taskId });

    expect((await getMirror()).tasks[0]).toMatchObject({ title: 'Fix the tap', status: 'finished' });
  });

  test('sends one request when it is repeated', async () => {
    const { redmine, employee } = await createSyncedFixture();
    redmine.requestCount = 0;

    await employee.executeCommand('syncTasks', {});

    expect(redmine.requestCount).toBe(1);
  });

  test('does not notify of a task that is already finished', async () => {
    const { employee, addIssue } = await createSyncedFixture();
    addFinishedIssues(addIssue, 1);

    await employee.executeCommand('syncTasks', {});

    expect(await employee.listNotifications()).toEqual([]);
  });

  test('removes a task that was deleted while it was being viewed', async () => {
    const { redmine, employee, taskId, getMirror } = await createSyncedFixture();
    redmine.store.issues.pop();

    await employee.executeCommand('syncTasks', { taskId });

    expect((await getMirror()).tasks).toEqual([]);
  });

  test('notifies once of a new assignment when two syncs run at once', async () => {
    const { employee, addIssue } = await createSyncedFixture();
    addIssue('Count the glasses');

    await Promise.all([employee.executeCommand('syncTasks', {}), employee.executeCommand('syncTasks', {})]);

    expect(await employee.listNotifications()).toMatchObject([
      { type: 'tasks.assigned', refId: '2', params: { title: 'Count the glasses' } },
    ]);
  });

  test('does not notify of the tasks in the first copy', async () => {
    const { employee } = await createSyncedFixture();

    expect(await employee.listNotifications()).toEqual([]);
  });

  test('does not notify an employee of a task that they created for themselves', async () => {
    const { employee } = await createSyncedFixture();

    await employee.executeCommand('createTask', { title: 'Order candles', assigneeId: employee.id });

    expect(await employee.listNotifications()).toEqual([]);
  });

  test('keeps the copy of a sync that started later', async () => {
    const { business, employee, issue, taskId, getMirror } = await createSyncedFixture();
    issue.subject = 'An earlier title';

    await employee.executeCommand('syncTasks', { taskId }, { nowMs: 999 });

    expect((await getMirror()).tasks).toMatchObject([{ title: 'Fix the tap' }]);
    expect(await business.listDocuments('tasks')).toMatchObject([{ title: 'Fix the tap' }]);
  });

  test('keeps the latest 50 comments of a task that would exceed 1 MiB', async () => {
    const { business, redmine, employee, issue, taskId } = await createTaskFixture();
    issue.description = '水'.repeat(400_000);
    for (let index = 0; index < 80; index += 1)
      redmine.store.addJournal(issue, { user: getUser('saule'), notes: '水'.repeat(9000) });

    await employee.executeCommand('syncTasks', { taskId });

    const [{ comments }] = await business.listDocuments('tasks');
    expect([comments.length, comments.at(-1).id]).toEqual([50, '80']);
  });

  test('stores no API key in what the app can read', async () => {
    const { business, getMirror } = await createSyncedFixture();

    expect(JSON.stringify([await getMirror(), await business.listDocuments('tasks')])).not.toContain('fake-key');
  });
});

describe('attachments', () => {
  test("serves a task's photo to the employee", async () => {
    const { employee, downloadAs } = await createPhotoFixture();

    expect((await downloadAs(employee)).equals(getSamplePhotoBytes('sink'))).toBe(true);
  });

  test("refuses a task's photo to a colleague", async () => {
    const { colleague, downloadAs } = await createPhotoFixture();

    await expect(downloadAs(colleague)).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test.each([
    ['invoice.pdf', 'application/pdf'],
    ['corrupt.jpg', 'image/jpeg'],
  ])('lists %s by name only', async (fileName, contentType) => {
    const { business, redmine, employee, issue, taskId } = await createTaskFixture();
    issue.attachments.push(redmine.store.addAttachment(fileName, Buffer.from('%PDF'), contentType));

    await employee.executeCommand('syncTasks', { taskId });

    expect(await business.listDocuments('tasks')).toMatchObject([
      { description: { photoIds: [], fileNames: [fileName] } },
    ]);
  });
});

describe('a failed sync', () => {
  test.each([null, '', ' ', 'айгерим'])(
    'refuses the taskServiceUserId %j before any request',
    async (taskServiceUserId) => {
      const { business, redmine } = await createTaskFixture();
      const unlinkedEmployee = await business.addEmployee({ taskServiceUserId });

      await expect(unlinkedEmployee.executeCommand('syncTasks', {})).rejects.toMatchObject({
        code: 'task_account_not_linked',
      });
      expect(redmine.requestCount).toBe(0);
    },
  );

  test('records that the business has no task service', async () => {
    const business = await createTestBusiness();
    const employee = await business.addEmployee();

    await expect(employee.executeCommand('syncTasks', {})).rejects.toThrow();

    expect(await business.listDocuments('taskMirrors')).toMatchObject([{ errorCode: 'task_service_not_connected' }]);
  });

  test('keeps the last copy and its time while the service is down', async () => {
    const { redmine, employee, getMirror } = await createSyncedFixture();
    redmine.fault = 'unavailable';

    await expect(employee.executeCommand('syncTasks', {})).rejects.toThrow();

    expect(await getMirror()).toMatchObject({
      errorCode: 'task_service_unavailable',
      syncedAt: 1000,
      tasks: [{ title: 'Fix the tap' }],
    });
  });

  test('is not recorded when a sync that started later has succeeded', async () => {
    const { redmine, employee, getMirror } = await createSyncedFixture();
    redmine.fault = 'unavailable';

    await expect(employee.executeCommand('syncTasks', {}, { nowMs: 999 })).rejects.toThrow();

    expect(await getMirror()).toMatchObject({ errorCode: null });
  });

  test("does not pass the service's response body on", async () => {
    const { redmine, employee } = await createTaskFixture();
    redmine.fault = 'unavailable';

    expect(await employee.executeCommand('syncTasks', {}).catch((error) => error.toJSON())).toEqual({
      code: 'task_service_unavailable',
      message: expect.stringMatching(/^Redmine responded with status 503 for \S+\.json\.$/),
      params: {},
    });
  });

  test('removes the copy when the account is locked', async () => {
    const { business, employee, getMirror } = await createSyncedFixture();
    await business.collections.employees.doc(employee.id).update({ taskServiceUserId: 'locked' });

    await expect(employee.executeCommand('syncTasks', {})).rejects.toThrow();

    expect(await getMirror()).toMatchObject({ errorCode: 'task_account_not_linked', tasks: [] });
  });

  test('sends no request when the module is disabled', async () => {
    const { business, redmine, employee } = await createTaskFixture();
    await business.update({ enabledModules: [] });

    await expect(employee.executeCommand('syncTasks', {})).rejects.toMatchObject({ code: 'module_disabled' });
    expect(redmine.requestCount).toBe(0);
  });
});

test('syncTaskAssignees offers only linked, assignable colleagues', async () => {
  const { business, employee, getMirror } = await createTaskFixture();
  await Promise.all(
    [null, 'locked', 'auditor', 'nonmember'].map((taskServiceUserId) => business.addEmployee({ taskServiceUserId })),
  );

  await employee.executeCommand('syncTaskAssignees', {});

  expect((await getMirror()).assignees.map(({ name }) => name)).toEqual(['Aigerim Sadykova', 'Marat Ospanov']);
});
