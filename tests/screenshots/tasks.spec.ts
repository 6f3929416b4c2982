import { MINUTE_MS } from '@kezek/domain';
import { addDemoIssues } from '../../dev/redmine/addDemoIssues';
import { connectToFakeRedmine } from '../../dev/redmine/connectToFakeRedmine';
import { FakeRedmine } from '../../dev/redmine/FakeRedmine';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { test } from '../support/PreviewPhone';

async function seedWithEmptyRedmine() {
  const [context, redmine] = await Promise.all([seedDemoBusiness({ seededModules: [] }), new FakeRedmine().start()]);
  await connectToFakeRedmine(context.business.id, redmine.url);
  return { ...context, redmine };
}

async function captureTaskList(phone, employee, name, expectedText) {
  await phone.signIn(employee);
  await phone.pressControl(phone.t('modules.tasks'));
  await phone.waitForText(expectedText);
  await phone.captureScreen(name);
}

test('task list and details', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['tasks'] });
  await captureTaskList(phone, staff.allRoles, 'tasks-list', 'Order candles and napkins');

  await phone.pressControl('Get the leaking tap fixed');
  await phone.waitForText('It got worse after lunch.');
  await phone.captureScreen('tasks-detail');

  await phone.pressControl(t('tasks.start'));
  await phone.waitForText(t('tasks.statuses.in_progress'));
  await phone.captureScreen('tasks-in-progress');

  await phone.pressControl(t('tasks.assign'));
  await phone.captureScreen('tasks-assign');

  await phone.pressControl(t('common.close'));
  await phone.disconnect();
  await phone.pressControl(t('tasks.comments.add'));
  await phone.fillField(t('tasks.comments.field'), 'Fixed. The floor is dry again.');
  await phone.pressControl(t('photos.gallery'));
  await phone.captureScreen('tasks-comment');

  await phone.pressControl(t('tasks.drafts.sendLater'));
  await phone.getControl(t('photos.position', { number: 1, total: 1 })).scrollIntoViewIfNeeded();
  await phone.captureScreen('tasks-comment-queued');
});

test('new task', async ({ phone }) => {
  const { t } = phone;
  const { business, staff } = await seedWithEmptyRedmine();
  await captureTaskList(phone, staff.manager, 'tasks-empty', t('tasks.emptyTitle'));

  await phone.pressControl(t('tasks.newTask.title'));
  await phone.fillField(t('tasks.fields.title'), 'Fix the wobbly table');
  await phone.fillField(t('tasks.fields.place'), 'Terrace');
  await phone.pressControl(t('tasks.fields.assignee'));
  await phone.pressControl(staff.secondWaiter.name);
  await phone.captureScreen('tasks-new');

  await phone.pressControl(t('common.dates.tomorrow'));
  await phone.getControl(t('tasks.fields.date')).scrollIntoViewIfNeeded();
  await phone.captureScreen('tasks-new-due-date');

  await business.collections.employees.doc(staff.secondWaiter.id).update({ taskServiceUserId: null });
  await phone.pressControl(t('common.send'));
  await phone.waitForText(t('tasks.drafts.refused'));
  await phone.captureScreen('tasks-refused');
});

test('task service down', async ({ phone }) => {
  const { staff, redmine, nowMs } = await seedWithEmptyRedmine();
  addDemoIssues(redmine.store);
  await staff.waiter.executeCommand('syncTasks', {}, { nowMs: nowMs - 12 * MINUTE_MS });
  redmine.fault = 'unavailable';

  await captureTaskList(phone, staff.waiter, 'tasks-service-down', phone.t('errors.task_service_unavailable'));
});

test('task account not linked', async ({ phone }) => {
  const { staff } = await seedWithEmptyRedmine();

  await captureTaskList(phone, staff.courier, 'tasks-not-linked', phone.t('errors.task_account_not_linked'));
});

test('task service not connected', async ({ phone }) => {
  const { staff } = await seedDemoBusiness({ seededModules: [] });

  await captureTaskList(phone, staff.waiter, 'tasks-not-connected', phone.t('errors.task_service_not_connected'));
});
