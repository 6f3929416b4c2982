import { DAY_MS, HOUR_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { addCheckPoint, addOpenArrival, buildShift } from '../../dev/fixtures/timeRecords';
import { createEveningClock } from '../support/createEveningClock';
import { createTimeFixture } from '../support/createTimeFixture';
import { addGuestCall } from '../support/guestCalls';
import { launchApp } from '../support/TestPhone';

/** The waiter arrived at 13:40 for a 13:00–22:00 shift. */
async function createOnShiftFixture(overrides = {}) {
  const { timezone, getTodayInstant } = createEveningClock();
  const { business, employee } = await createTimeFixture({ timezone, ...overrides });
  const shift = buildShift(business, employee, getTodayInstant('13:00'), getTodayInstant('22:00'));
  await addOpenArrival(business, employee, getTodayInstant('13:40'), [shift]);
  return { business, employee, shift, getTodayInstant };
}

async function openTimeTab(employee, configureFakes = undefined) {
  const phone = await launchApp(employee, configureFakes);
  await phone.pressControl('Time');
  await phone.screen.findByText('Worked today');
  return phone;
}

async function openTeamTime(business) {
  const phone = await openTimeTab(await business.addEmployee({ roles: ['manager'], name: 'Saule' }));
  await phone.pressControl('Team time');
  return phone;
}

describe('marking', () => {
  test('marks an arrival in two taps from Home', async () => {
    const { employee } = await createTimeFixture();
    const phone = await launchApp(employee);

    await phone.pressControl('Mark arrival');
    await phone.screen.findByText('You are at Dastarkhan');
    await phone.pressControl('Mark arrival');

    expect(await phone.screen.findByText('Arrival marked')).toBeOnTheScreen();
  });

  test('explains location use before the system prompt, then marks', async () => {
    const { employee } = await createTimeFixture();
    const phone = await openTimeTab(employee, ({ location }) => (location.permissionStatus = 'requestable'));
    await phone.screen.findByText('Location is not allowed yet');

    await phone.pressControl('Mark arrival');
    await phone.screen.findByText('How Kezek uses your location');
    expect(phone.fakes.location.promptCount).toBe(0);
    await phone.pressControl('Continue');

    expect(await phone.screen.findByText('Arrival marked')).toBeOnTheScreen();
  });

  test.each([
    ['The location is simulated', { mocked: true }],
    ['The GPS signal is too weak', { accuracy: null }],
    ['300 m from Dastarkhan', createPosition(RESTAURANT_SITE, 300)],
  ])('offers only the QR code with "%s"', async (expectedText, overrides) => {
    const { employee } = await createTimeFixture();
    const position = { ...createPosition(RESTAURANT_SITE), ...overrides };

    const phone = await openTimeTab(employee, ({ location }) => location.setReading({ position }));

    expect(await phone.screen.findByText(expectedText)).toBeOnTheScreen();
    expect(phone.screen.getByRole('button', { name: 'Mark arrival' })).toBeDisabled();
    expect(phone.screen.getByRole('button', { name: 'Scan point QR' })).toBeEnabled();
  });

  test('marks one arrival for a code scanned three times, with location denied', async () => {
    const { business, employee } = await createTimeFixture();
    const code = await addCheckPoint(business);
    const phone = await openTimeTab(employee, ({ location }) => (location.permissionStatus = 'denied'));
    await phone.pressControl('Scan point QR');
    await waitFor(() => expect(phone.fakes.scanner.isCameraActive).toBe(true));

    [1, 2, 3].forEach(() => phone.fakes.scanner.scanCode(code));

    await phone.screen.findByText('Arrival marked');
    expect(await business.listDocuments('timeMarks')).toMatchObject([{ kind: 'arrival', method: 'qr' }]);
  });

  test("offers an arrival when yesterday's is still open after 24 h", async () => {
    const { business, employee } = await createTimeFixture();
    await addOpenArrival(business, employee, Date.now() - DAY_MS);

    const phone = await openTimeTab(employee);

    expect(await phone.findControl('Mark arrival')).toBeOnTheScreen();
  });

  test("flags yesterday's incomplete arrival and opens its day", async () => {
    const { business, employee } = await createTimeFixture({ timezone: createEveningClock().timezone });
    await addOpenArrival(business, employee, Date.now() - DAY_MS);
    const phone = await openTimeTab(employee);

    await phone.pressControl(/Departure not marked/);

    expect(await phone.screen.findByText('These hours count once a manager adds it.')).toBeOnTheScreen();
  });

  test('offers a new arrival after "I forgot to mark departure"', async () => {
    const phone = await openTimeTab((await createOnShiftFixture()).employee);

    await phone.pressControl('I forgot to mark departure');
    await phone.pressControl('Tell a manager');

    expect(await phone.findControl('Mark arrival')).toBeOnTheScreen();
    expect(phone.screen.getByText('Departure not marked')).toBeOnTheScreen();
  });

  test('hands over a table and a call before the departure', async () => {
    const { business, employee } = await createOnShiftFixture({ enabledModules: ['time', 'orders', 'calls'] });
    const colleague = await business.addEmployee({ roles: ['waiter'], name: 'Marat Ospanov' });
    const tableSession = { id: 'session', startedAt: Date.now(), guestAllergy: null, openBillId: null };
    await business.addTable('4', { waiterId: employee.id, tableSession });
    await employee.executeCommand('takeCall', await addGuestCall(business, '7'));
    const phone = await openTimeTab(employee);
    await phone.waitUntilCached('table-4');
    await phone.waitUntilCached('taken');

    await phone.pressControl('Mark departure');
    for (const title of ['Table 4', 'Call from table 7']) {
      await phone.pressControl(`Hand over: ${title}`);
      await phone.pressControl(/Marat Ospanov/);
      await waitFor(() => expect(phone.screen.queryByText('Colleagues on shift')).not.toBeOnTheScreen());
    }
    await phone.screen.findByText('Everything is handed over');
    await phone.pressControl('Mark departure');

    expect(await phone.screen.findByText('Departure marked')).toBeOnTheScreen();
    expect(await business.getDocument('tables', 'table-4')).toMatchObject({ waiterId: colleague.id });
    expect(await business.listDocuments('calls')).toMatchObject([{ assigneeId: colleague.id }]);
  });
});

describe('shift effects', () => {
  test.each([
    ['departure', (phone) => phone.pressControl('Mark departure')],
    ['sign-out', (phone) => phone.signOut()],
  ])('cancels the reminder at %s', async (_description, endShift) => {
    const phone = await openTimeTab((await createOnShiftFixture()).employee);
    await waitFor(() => expect(phone.fakes.push.scheduledMessages.size).toBe(1));

    await endShift(phone);

    await waitFor(() => expect(phone.fakes.push.scheduledMessages.size).toBe(0));
  });

  test('moves the reminder with the shift', async () => {
    const { business, employee, shift, getTodayInstant } = await createOnShiftFixture();
    const { scheduledMessages } = (await launchApp(employee)).fakes.push;
    await waitFor(() => expect(scheduledMessages.size).toBe(1));

    await business.setDocuments('shifts', [{ ...shift, plannedEnd: getTodayInstant('23:00') }]);

    await waitFor(() =>
      expect(scheduledMessages.get('departure-reminder').dueAt).toBeGreaterThan(getTodayInstant('23:09')),
    );
  });

  test('shows the reminder on Home when the app opens after it was due', async () => {
    const { business, employee, shift, getTodayInstant } = await createOnShiftFixture();
    await business.setDocuments('shifts', [{ ...shift, plannedEnd: getTodayInstant('18:00') }]);

    const phone = await launchApp(employee);

    expect(await phone.screen.findByText('Your shift ended at 18:00')).toBeOnTheScreen();
  });

  test('holds the wake lock until departure when keepScreenOn is set', async () => {
    const { business, employee } = await createOnShiftFixture();
    await business.collections.preferences.doc(employee.id).set({ keepScreenOn: true });
    const phone = await openTimeTab(employee);
    await waitFor(() => expect(phone.fakes.device.wakeLockCount).toBe(1));

    await phone.pressControl('Mark departure');

    await waitFor(() => expect(phone.fakes.device.wakeLockCount).toBe(0));
  });
});

describe('team time', () => {
  test('keeps the original time visible after a late arrival is corrected', async () => {
    const phone = await openTeamTime((await createOnShiftFixture()).business);
    await phone.pressControl('Late 1');
    await phone.pressControl(/40 min late/);

    await phone.pressControl('Correct: Arrival 13:40');
    await phone.pressControl('Time: 13:40');
    await phone.fillField('HH:mm', '13:00');
    await phone.pressControl('Marked late');
    await phone.pressControl('Save');

    expect(await phone.findControl('Correct: Arrival 13:00')).toBeOnTheScreen();
    expect(phone.screen.getByText('Original: 13:40 · corrected by Saule')).toBeOnTheScreen();
  });

  test('counts an incomplete day once its departure is added', async () => {
    const { business, employee } = await createTimeFixture();
    const arrivedAt = Date.now() - 10 * DAY_MS;
    await addOpenArrival(business, employee, arrivedAt, [
      buildShift(business, employee, arrivedAt, arrivedAt + 6 * HOUR_MS),
    ]);
    const phone = await openTeamTime(business);
    await phone.pressControl('Incomplete 1');
    await phone.pressControl(/Aigerim Sadykova/);
    await phone.screen.findByText('Departure not marked');

    await phone.pressControl('Add a mark');
    await phone.pressControl('Forgot to mark');
    await phone.pressControl('Save');

    expect(await phone.screen.findByText('6 h')).toBeOnTheScreen();
  });
});

test('opens the site map from Time when Checklists is off', async () => {
  const phone = await openTimeTab((await createTimeFixture()).employee);

  await phone.pressControl('Site map');

  expect(await phone.screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
});
