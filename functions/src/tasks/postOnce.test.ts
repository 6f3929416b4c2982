import { MINUTE_MS } from '@kezek/domain';
import { addSamplePhoto } from '../../../dev/fixtures/photos/addSamplePhoto';
import { getUser } from '../../../dev/redmine/directory';
import { createTaskFixture } from '../../../tests/support/createTaskFixture';

/** `sendComment` always uses the same `commandId`, at `elapsedMs` after the first attempt. */
async function createCommentFixture(login = 'aigerim') {
  const fixture = await createTaskFixture(login);
  const { business, employee, taskId } = fixture;
  const input = {
    taskId,
    text: 'Done',
    photoIds: [await addSamplePhoto(business, 'sink', { uploaderId: employee.id })],
  };
  const startMs = Date.now();
  const sendComment = (elapsedMs = 0) =>
    employee.executeCommand('addTaskComment', input, { commandId: 'draft-1', nowMs: startMs + elapsedMs });
  return { ...fixture, sendComment };
}

async function sendWithFault(redmine, fault, sendCommand) {
  redmine.fault = fault;
  await expect(sendCommand()).rejects.toMatchObject({ code: 'task_service_unavailable' });
  redmine.fault = null;
}

describe('addTaskComment', () => {
  test('adds one comment when a completed command is repeated', async () => {
    const { issue, sendComment } = await createCommentFixture();

    await sendComment();
    await sendComment();

    expect(issue.journals).toMatchObject([{ notes: 'Done', attachments: [{ fileName: 'photo-1.jpg' }] }]);
  });

  test("adds one comment when it is replayed after Redmine's reply was lost", async () => {
    const { redmine, issue, sendComment } = await createCommentFixture();
    await sendWithFault(redmine, 'dropWriteReplies', sendComment);

    await sendComment(2 * MINUTE_MS);

    expect(issue.journals).toHaveLength(1);
  });

  test('posts a lost comment again even if an older one has the same text', async () => {
    const { redmine, issue, sendComment } = await createCommentFixture();
    redmine.store.addJournal(issue, { user: getUser('aigerim'), notes: 'Done' });
    await sendWithFault(redmine, 'dropWrites', sendComment);

    await sendComment(2 * MINUTE_MS);

    expect(issue.journals).toHaveLength(2);
  });

  test('does not post while an earlier attempt may still be running', async () => {
    const { redmine, sendComment } = await createCommentFixture();
    await sendWithFault(redmine, 'dropWrites', sendComment);

    await expect(sendComment(1000)).rejects.toMatchObject({ code: 'timeout' });
  });

  test('adds one comment when three attempts run at once', async () => {
    const { issue, sendComment } = await createCommentFixture();

    await Promise.allSettled([sendComment(), sendComment(), sendComment()]);

    expect(issue.journals).toHaveLength(1);
  });

  test('reports a refusal again when a refused command is repeated', async () => {
    const { sendComment } = await createCommentFixture('auditor');
    await expect(sendComment()).rejects.toThrow();

    await expect(sendComment()).rejects.toMatchObject({ code: 'task_change_refused' });
  });

  test('rejects a commandId that is reused with other text', async () => {
    const { employee, taskId, sendComment } = await createCommentFixture();
    await sendComment();

    const result = employee.executeCommand('addTaskComment', { taskId, text: 'Not done' }, { commandId: 'draft-1' });

    await expect(result).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });

  test('names the photo as the cause when its upload gets status 413', async () => {
    const { redmine, sendComment } = await createCommentFixture();
    redmine.fault = 'rejectUploads';

    await expect(sendComment()).rejects.toMatchObject({ code: 'task_photo_rejected' });
  });

  test("rejects a colleague's photo", async () => {
    const { business, employee, colleague, taskId } = await createTaskFixture();
    const photoIds = [await addSamplePhoto(business, 'sink', { uploaderId: colleague.id })];

    await expect(employee.executeCommand('addTaskComment', { taskId, photoIds })).rejects.toMatchObject({
      code: 'photo_not_uploaded',
    });
  });
});

describe('createTask', () => {
  test("returns the same task when it is replayed after Redmine's reply was lost", async () => {
    const { redmine, employee, colleague } = await createTaskFixture();
    const input = { title: 'Order  candles\nand napkins', assigneeId: colleague.id };
    const sendTask = (nowMs?) => employee.executeCommand('createTask', input, { commandId: 'draft-1', nowMs });
    await sendWithFault(redmine, 'dropWriteReplies', sendTask);

    expect(await sendTask(Date.now() + 2 * MINUTE_MS)).toEqual({ taskId: '2' });
    expect(redmine.store.issues.map(({ subject }) => subject)).toEqual(['Fix the tap', 'Order candles and napkins']);
  });

  test('rejects an assignee who is not linked', async () => {
    const { business, employee } = await createTaskFixture();
    const unlinkedColleague = await business.addEmployee();

    const result = employee.executeCommand('createTask', { title: 'Order candles', assigneeId: unlinkedColleague.id });

    await expect(result).rejects.toMatchObject({ code: 'task_assignee_unavailable' });
  });
});
