import { DAY_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { addRequest } from '../../dev/fixtures/addRequest';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { buildArrival, buildWorkPeriod } from '../../dev/fixtures/timeRecords';
import { createEveningClock } from '../support/createEveningClock';
import { createFrontDeskFixture } from '../support/frontDeskFixture';
import { addGuestCall } from '../support/guestCalls';
import { createRestaurantFixture } from '../support/orderFixtures';
import { launchApp } from '../support/TestPhone';

async function launchWaiterApp(configureFakes?) {
  const business = await createTestBusiness({ enabledModules: ['calls'], timezone: createEveningClock().timezone });
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  const colleague = await business.addEmployee({ roles: ['waiter'], name: 'Marat Ospanov' });
  const phone = await launchApp(waiter, configureFakes);
  await phone.screen.findByText('Nothing urgent');
  return { business, waiter, colleague, phone };
}

/** The notification at index N is about table N and is N days old. */
function buildNotifications(employee, notificationCount) {
  return Array.from({ length: notificationCount }, (_, index) => ({
    id: `notification-${index}`,
    employeeId: employee.id,
    module: 'calls',
    type: index === 35 ? 'calls.handedOver' : 'calls.created',
    refId: 'finished-call',
    params: { tableLabel: String(index), colleagueName: 'Marat' },
    at: Date.now() - index * DAY_MS,
    read: false,
  }));
}

async function waitUntilAllRead(employee) {
  await waitFor(async () => expect((await employee.listNotifications()).filter(({ read }) => !read)).toHaveLength(0), {
    interval: 500,
  });
}

describe('new work', () => {
  test('shows a banner and plays one sound in the foreground', async () => {
    const { business, phone } = await launchWaiterApp();

    await addGuestCall(business, '7');

    expect(await phone.screen.findByTestId('alert-banner')).toHaveTextContent(/Table 7 is calling/);
    expect(phone.fakes.push.alertSoundCount).toBe(1);
  });

  test('rings at the station of a new kitchen item', async () => {
    const { cook, sendOrder } = await createRestaurantFixture();
    const phone = await launchApp(cook);
    await phone.screen.findByText('Nothing urgent');

    await sendOrder('table-4', { soup: 1 });

    expect(await phone.screen.findByTestId('alert-banner')).toHaveTextContent(/Soup/);
    expect(phone.fakes.push.alertSoundCount).toBe(1);
  });

  test('alerts again while a call stays untaken and a QR order unconfirmed', async () => {
    const { business, waiter, placeGuestOrder } = await createRestaurantFixture();
    await addGuestCall(business, '7');
    await placeGuestOrder('table-4', { soup: 1 });

    const phone = await launchApp(waiter);

    await phone.screen.findByText('1 call · 1 order', {}, { timeout: 50_000, interval: 500 });
    expect(phone.fakes.push.alertSoundCount).toBe(1);
  }, 90_000);

  test('of a type that this version does not know gets a generic banner', async () => {
    const { business, waiter, phone } = await launchWaiterApp();

    await business.setDocuments('notifications', [{ ...buildNotifications(waiter, 1)[0], type: 'calls.addedLater' }]);

    expect(await phone.screen.findByTestId('alert-banner')).toHaveTextContent(/Update Kezek to see the details/);
  });

  test('does not include old notifications that load when newer ones are read', async () => {
    const { business, waiter } = await createRestaurantFixture();
    await business.setDocuments('notifications', buildNotifications(waiter, 105));
    const phone = await launchApp(waiter);
    await phone.screen.findByText('Nothing urgent');
    await addGuestCall(business, '7');
    await phone.pressControl('Dismiss alert');
    await phone.pressControl('Take: Table 7');

    await phone.pressControl('Calls');

    await waitUntilAllRead(waiter);
    expect(phone.fakes.push.alertSoundCount).toBe(1);
  });

  test('opens above another record of the same kind, which Back returns to', async () => {
    const { business, employee } = await createFrontDeskFixture();
    await addRequest(business, { location: 'Room 101' });
    const phone = await launchApp(employee);
    await phone.screen.findByHintText('1 unread');
    await phone.pressControl('Requests');
    await phone.pressControl(/^Room 101/);
    await addRequest(business, { location: 'Room 202' });
    await phone.screen.findByTestId('alert-banner');

    await phone.pressControl(/Room 202/);
    await phone.screen.findByRole('heading', { name: 'Room 202' });
    await phone.pressControl('Back');

    expect(await phone.screen.findByRole('heading', { name: 'Room 101' })).toBeOnTheScreen();
  });

  test('alerts once, after the reconnect, for a call that arrived during an outage', async () => {
    const { business, phone } = await launchWaiterApp();
    phone.disconnect();
    await addGuestCall(business, '7');

    phone.reconnect();

    await phone.findControl('Take: Table 7');
    await phone.screen.findByTestId('alert-banner');
    expect(phone.fakes.push.alertSoundCount).toBe(1);
  });

  test('summarizes an outage, without the call that a colleague took', async () => {
    const { business, colleague, phone } = await launchWaiterApp();
    phone.disconnect();
    await addGuestCall(business, '1');
    await addGuestCall(business, '2');
    await colleague.executeCommand('takeCall', await addGuestCall(business, '3'));

    phone.reconnect();

    expect(await phone.screen.findByTestId('alert-banner')).toHaveTextContent(/^2 new alerts/);
  });

  test('opens the record of a notification tapped at a cold start, in place of the last section', async () => {
    const { business, phone } = await launchWaiterApp();
    const { push, device } = phone.fakes;
    await phone.pressControl('Settings');
    await phone.waitUntilCached('"lastSection":"Settings"');
    device.setForeground(false);
    await addGuestCall(business, '7');
    await waitFor(() => expect(push.presentedMessages.size).toBe(1));
    await phone.kill();

    push.openMessage([...push.presentedMessages.keys()][0]);
    phone.launch();

    expect(await phone.screen.findByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
  });

  test('is marked read by opening the list that shows it', async () => {
    const { business, waiter, phone } = await launchWaiterApp();
    await addGuestCall(business, '7');

    await phone.pressControl('Calls');

    await waitFor(async () => expect(await waiter.listNotifications()).toMatchObject([{ read: true }]));
  });

  test('is marked read by taking the call on Home', async () => {
    const { business, waiter, phone } = await launchWaiterApp();
    await addGuestCall(business, '7');

    await phone.pressControl('Take: Table 7');

    await waitFor(async () => expect(await waiter.listNotifications()).toMatchObject([{ read: true }]));
  });
});

describe('the Alerts list', () => {
  async function openAlerts(notificationCount) {
    const fixture = await launchWaiterApp();
    await fixture.business.setDocuments('notifications', buildNotifications(fixture.waiter, notificationCount));
    await fixture.phone.pressControl('Alerts');
    await fixture.phone.screen.findByText('Table 0 is calling');
    return fixture;
  }

  test('groups notifications by day', async () => {
    const { phone } = await openAlerts(2);

    const texts = phone.screen.getAllByText(/^(Today|Yesterday|Table .*)$/).map((text) => text.props.children);

    expect(texts).toEqual(['Today', 'Table 0 is calling', 'Yesterday', 'Table 1 is calling']);
  });

  test('opens the record of a tapped notification', async () => {
    const { phone } = await openAlerts(1);

    await phone.pressControl('Table 0 is calling');

    expect(await phone.screen.findByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
  });

  test('finds a notification beyond the first page with "Search older"', async () => {
    const { phone } = await openAlerts(40);
    await phone.fillField('Search', 'table 39');
    await phone.screen.findByText('Nothing found');

    await phone.pressControl('Search older');

    expect(await phone.screen.findByText('Table 39 is calling')).toBeOnTheScreen();
  });

  test('filters by module and type on the server, beyond the loaded page', async () => {
    const { phone } = await openAlerts(40);

    await phone.pressControl('Calls');
    await phone.screen.findByText('Table 0 is calling');
    await phone.pressControl('Handed-over call');

    expect(await phone.screen.findByText(/is calling/)).toHaveTextContent('Table 35 is calling');
  });

  test('marks all read, beyond the loaded page', async () => {
    const { waiter, phone } = await openAlerts(210);

    await phone.pressControl('Mark all read');

    await waitUntilAllRead(waiter);
    await phone.pressControl('Unread');
    expect(await phone.screen.findByText('All read')).toBeOnTheScreen();
  });
});

test('filters the time marks in History by kind', async () => {
  const business = await createTestBusiness({ enabledModules: ['time'] });
  const employee = await business.addEmployee();
  const arrival = buildArrival(business, employee, Date.parse('2026-12-01T09:00+05:00'));
  await business.setDocuments('timeMarks', buildWorkPeriod(arrival, Date.parse('2026-12-01T18:30+05:00')));
  const phone = await launchApp(employee);
  await phone.pressControl('Alerts');
  await phone.pressControl('History');
  await phone.screen.findByText('09:00');

  await phone.pressControl('Departures');

  expect(await phone.screen.findByText(/^\d\d:\d\d$/)).toHaveTextContent('18:30');
});

describe('notification settings', () => {
  test('explains notifications before the system asks', async () => {
    const { phone } = await launchWaiterApp((fakes) => (fakes.push.permissionStatus = 'requestable'));

    await phone.pressControl('Notifications are off');

    expect(await phone.screen.findByText('Let Kezek notify you')).toBeOnTheScreen();
    expect(phone.fakes.push.promptCount).toBe(0);
  });

  test('shows that notifications are on once they are allowed', async () => {
    const { phone } = await launchWaiterApp((fakes) => (fakes.push.permissionStatus = 'requestable'));
    await phone.pressControl('Settings');

    await phone.pressControl('Notifications are off');
    await phone.pressControl('Continue');

    expect(await phone.screen.findByText('Notifications are on')).toBeOnTheScreen();
  });

  test('plays a test alert', async () => {
    const { phone } = await launchWaiterApp();
    await phone.pressControl('Settings');

    await phone.pressControl('Play a test alert');

    expect(phone.fakes.push.alertSoundCount).toBe(1);
  });
});
