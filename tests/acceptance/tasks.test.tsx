import { act, waitFor } from '@testing-library/react-native';
import { firestore } from '../../dev/fixtures/emulatorFirestore';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { connectToFakeRedmine } from '../../dev/redmine/connectToFakeRedmine';
import { PRIORITY_IDS, STATUS_IDS } from '../../dev/redmine/directory';
import { getTaskServiceConnectionRef } from '../../functions/src/tasks/taskServiceConnection';
import { createTaskFixture } from '../support/createTaskFixture';
import { launchApp } from '../support/TestPhone';

async function openTaskList(login?) {
  const fixture = await createTaskFixture(login);
  const phone = await launchApp(fixture.employee);
  await phone.pressControl('Tasks');
  await phone.screen.findByText('Fix the tap');
  return { ...fixture, phone };
}

async function openTask(login?) {
  const fixture = await openTaskList(login);
  await fixture.phone.pressControl(/^Fix the tap/);
  await fixture.phone.screen.findByText('Saule Nurlanova');
  return fixture;
}

function returnToForeground(phone) {
  act(() => phone.fakes.device.setForeground(false));
  act(() => phone.fakes.device.setForeground(true));
}

test('an employee starts and finishes an overdue task from Home', async () => {
  const { employee, issue } = await createTaskFixture();
  issue.dueDate = '2020-01-01';
  const phone = await launchApp(employee);

  await phone.pressControl('Open: Fix the tap');
  await phone.pressControl('Start work');
  await phone.screen.findByText('In progress');
  await phone.pressControl('Finish');

  expect(await phone.screen.findByText('Finished')).toBeOnTheScreen();
  expect(issue.statusId).toBe(STATUS_IDS.Resolved);
});

test('an employee who may only comment is offered no other action', async () => {
  const { phone } = await openTask('trainee');

  expect(await phone.findControl(/^Add a comment/)).toBeOnTheScreen();
  expect(phone.screen.queryAllByRole('button', { name: /^(Start work|Finish|Assign)$/ })).toEqual([]);
});

test('a task that is assigned to a colleague leaves the list', async () => {
  const { phone, issue } = await openTask();

  await phone.pressControl('Assign');
  await phone.pressControl(/^Marat Ospanov/);

  expect(await phone.screen.findByText('No tasks for you')).toBeOnTheScreen();
  expect(issue.assignee.login).toBe('marat');
});

test('a new task sent offline is created once, after a restart and a reconnect', async () => {
  const { phone, redmine } = await openTaskList();
  await phone.pressControl('New task');
  await phone.pressControl('Assignee: Aigerim Sadykova');
  await phone.pressControl(/^Marat Ospanov/);
  phone.disconnect();
  await phone.fillField('What needs doing', 'Order candles');
  await phone.fillField('Place', 'Storeroom');
  await phone.pressControl('High');
  await phone.pressControl('Gallery');
  await phone.findControl('Photo 1 of 1');
  await phone.pressControl('Send when online');
  await phone.screen.findByText('Waiting to send');

  await phone.restart();
  phone.reconnect();

  await phone.screen.findByText('Task created');
  expect(redmine.store.issues.slice(1)).toMatchObject([
    {
      subject: 'Order candles',
      place: 'Storeroom',
      priorityId: PRIORITY_IDS.High,
      assignee: { login: 'marat' },
      attachments: [{ fileName: 'photo-1.jpg' }],
    },
  ]);
});

test('a comment whose reply was lost is added once', async () => {
  const { phone, issue } = await openTask();
  await phone.pressControl(/^Add a comment/);
  await phone.fillField('Comment', 'The washer is worn');
  phone.proxies.functions.setMode('dropReplies');
  await phone.pressControl('Send');
  await waitFor(() => expect(issue.journals).toHaveLength(1));
  await phone.screen.findAllByText('No connection');

  phone.reconnect();

  await phone.screen.findByText('Comment sent');
  expect(issue.journals).toMatchObject([{ notes: 'The washer is worn' }]);
});

test('a refused new task can be edited with nothing lost', async () => {
  const { business, colleague, phone } = await openTaskList();
  await phone.pressControl('New task');
  await phone.fillField('What needs doing', 'Order candles');
  await phone.pressControl('Assignee: Aigerim Sadykova');
  await phone.pressControl(/^Marat Ospanov/);
  await business.collections.employees.doc(colleague.id).update({ taskServiceUserId: 'locked' });
  await phone.pressControl('Send');
  await phone.screen.findAllByText('Tasks cannot be assigned to this person');

  await phone.pressControl('Edit');

  expect(await phone.screen.findByLabelText('What needs doing')).toHaveDisplayValue('Order candles');
});

test('a comment that is waiting to send can be removed', async () => {
  const { phone } = await openTask();
  phone.disconnect();
  await phone.pressControl(/^Add a comment/);
  await phone.fillField('Comment', 'Meant for another task');
  await phone.pressControl('Send when online');

  await phone.pressControl('Remove');
  await phone.pressControl('Discard');

  expect(phone.screen.queryByText('Meant for another task')).not.toBeOnTheScreen();
});

test('Send waits for a photo that is still being resized', async () => {
  const { phone } = await openTask();
  phone.fakes.photos.saveFiles = () => new Promise(() => undefined);
  await phone.pressControl(/^Add a comment/);

  await phone.pressControl('Gallery');

  expect(await phone.screen.findByRole('button', { name: 'Send', busy: true })).toBeDisabled();
});

test('a new task with no title shows the error beside the field', async () => {
  const { phone } = await openTaskList();
  await phone.pressControl('New task');

  await phone.pressControl('Send');

  expect(await phone.screen.findByText('Fill this in')).toBeOnTheScreen();
});

describe('polling', () => {
  let setIntervalSpy;

  beforeEach(() => {
    setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  });
  afterEach(() => setIntervalSpy.mockRestore());

  /** Fires the timers of `intervalMs` until `text` is shown. Fake timers would also stop the emulators' transport. */
  function pollUntilShown(phone, intervalMs, text) {
    return waitFor(
      () => {
        setIntervalSpy.mock.calls.filter(([, delayMs]) => delayMs === intervalMs).forEach(([callback]) => callback());
        return phone.screen.getByText(text);
      },
      { interval: 500 },
    );
  }

  test('the open list refreshes every 30 seconds', async () => {
    const { phone, issue } = await openTaskList();
    issue.subject = 'Check the tap';
    // The sync that opening the list starts can deliver the first change, but not the second.
    await pollUntilShown(phone, 30_000, 'Check the tap');

    issue.subject = 'Replace the tap';

    expect(await pollUntilShown(phone, 30_000, 'Replace the tap')).toBeOnTheScreen();
  });

  test('a new assignment alerts on Home within three minutes', async () => {
    const { employee, addIssue } = await createTaskFixture();
    const phone = await launchApp(employee);
    await phone.screen.findByText('1 to do');

    addIssue('Count the glasses');

    await pollUntilShown(phone, 180_000, '2 to do');
    expect(await employee.listNotifications()).toMatchObject([{ params: { title: 'Count the glasses' } }]);
  });
});

test('a new assignment alerts on Home when the app returns to the foreground', async () => {
  const { employee, addIssue } = await createTaskFixture();
  const phone = await launchApp(employee);
  await phone.screen.findByText('1 to do');
  addIssue('Count the glasses');

  returnToForeground(phone);

  expect(await phone.screen.findByText('2 to do')).toBeOnTheScreen();
  expect(await employee.listNotifications()).toMatchObject([{ params: { title: 'Count the glasses' } }]);
});

test('the last copy is shown while the service is down, until Retry succeeds', async () => {
  const { phone, redmine, issue } = await openTaskList();
  redmine.fault = 'unavailable';
  issue.subject = 'Replace the tap';
  returnToForeground(phone);
  await phone.screen.findByText(/^Showing the copy from .+ ago$/);
  expect(phone.screen.getByText('Fix the tap')).toBeOnTheScreen();

  redmine.fault = null;
  await phone.pressControl('Retry');

  expect(await phone.screen.findByText('Replace the tap')).toBeOnTheScreen();
});

test('a first sync that ends in a server error can be retried', async () => {
  const { business, redmine, employee } = await createTaskFixture();
  await getTaskServiceConnectionRef(firestore, business.id).update({ baseUrl: null });
  const phone = await launchApp(employee);
  await phone.pressControl('Tasks');
  await phone.findControl('Retry');

  await connectToFakeRedmine(business.id, redmine.url);
  await phone.pressControl('Retry');

  expect(await phone.screen.findByText('Fix the tap')).toBeOnTheScreen();
});

test.each([
  ['Task service not connected', async () => (await createTestBusiness({ enabledModules: ['tasks'] })).addEmployee()],
  ['Account not linked', async () => (await createTaskFixture('locked')).employee],
])('the list says "%s" instead of looking empty', async (expectedText, createEmployee) => {
  const phone = await launchApp(await createEmployee());

  await phone.pressControl('Tasks');

  expect(await phone.screen.findByText(expectedText)).toBeOnTheScreen();
});
