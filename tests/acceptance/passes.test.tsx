import { DAY_MS, HOUR_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { createEveningClock } from '../support/createEveningClock';
import { createPassFixture } from '../support/createPassFixture';
import { launchApp } from '../support/TestPhone';

async function openPasses(guard, configureFakes = undefined) {
  const phone = await launchApp(guard, configureFakes);
  await phone.pressControl('Passes');
  return phone;
}

async function scanPass(guard) {
  const phone = await openPasses(guard);
  await phone.pressControl('Scan a pass');
  await waitFor(() => expect(phone.fakes.scanner.isCameraActive).toBe(true));
  phone.fakes.scanner.scanCode('K7M2-94QX');
  return phone;
}

test('lists a visitor as inside after their entry is recorded', async () => {
  const phone = await scanPass((await createPassFixture()).guard);

  await phone.pressControl('Record entry');
  await phone.screen.findByText(/^Inside since/);
  await phone.pressControl('Back');

  expect(await phone.findControl('Inside 1')).toBeOnTheScreen();
});

test('shows "Inside since 10:02" and no entry button for a visitor who has not left', async () => {
  const { timezone, getTodayInstant } = createEveningClock();
  const { guard } = await createPassFixture({ entries: [{ in: getTodayInstant('10:02'), out: null }] }, { timezone });

  const phone = await scanPass(guard);

  expect(await phone.screen.findByText('Inside since 10:02')).toBeOnTheScreen();
  expect(phone.screen.queryByRole('button', { name: 'Record entry' })).not.toBeOnTheScreen();
});

test('records the exit of a visitor whose pass expired while they were inside', async () => {
  const validFrom = Date.now() - 3 * HOUR_MS;
  const entries = [{ in: validFrom, out: null }];
  const phone = await scanPass((await createPassFixture({ validFrom, validTo: validFrom + HOUR_MS, entries })).guard);
  await phone.screen.findByText('Expired');

  await phone.pressControl('Record exit: Timur Bekov');

  expect(await phone.screen.findByText('Last visit')).toBeOnTheScreen();
});

test('names the day once for a period within it, and both days across midnight', async () => {
  const { timezone, getTodayInstant } = createEveningClock();
  const getYesterdayInstant = (timeOfDay) => getTodayInstant(timeOfDay) - DAY_MS;
  const entries = [{ in: getYesterdayInstant('18:13'), out: getYesterdayInstant('19:41') }];
  const validity = { validFrom: getYesterdayInstant('18:00'), validTo: getTodayInstant('10:00') };

  const phone = await scanPass((await createPassFixture({ ...validity, entries }, { timezone })).guard);

  expect(await phone.screen.findByText('Yesterday, 18:13–19:41')).toBeOnTheScreen();
  expect(phone.screen.getByText('Yesterday, 18:00 – Today, 10:00')).toBeOnTheScreen();
});

test('changes the verdict to Valid when a visit opened from Home is approved', async () => {
  const phone = await launchApp((await createPassFixture({ status: 'pending' })).guard);
  await phone.pressControl(/Visit to approve/);
  await phone.screen.findByText('Awaiting approval');

  await phone.pressControl('Approve: Timur Bekov');

  expect(await phone.screen.findByText('Valid')).toBeOnTheScreen();
});

test('refuses a visit from the list with a reason', async () => {
  const { business, guard, pass } = await createPassFixture({ status: 'pending' });
  const phone = await openPasses(guard);
  await phone.pressControl('To approve 1');

  await phone.pressControl('Refuse: Timur Bekov');
  await phone.pressControl('No ID');
  await phone.pressControl('Refuse the visit');

  await phone.screen.findByText('Nothing to approve');
  expect(await business.getDocument('visitPasses', pass.id)).toMatchObject({
    status: 'refused',
    refusalReason: 'No ID',
  });
});

test('withdraws a Valid verdict when the pass is revoked', async () => {
  const phone = await scanPass((await createPassFixture()).guard);
  await phone.screen.findByText('Valid');

  await phone.pressControl('More actions');
  await phone.pressControl('Revoke the pass');
  await phone.fillField('Reason', 'Meeting cancelled');
  await phone.pressControl('Revoke the pass');

  expect(await phone.screen.findByText('Visit refused')).toBeOnTheScreen();
});

test('shows no verdict offline', async () => {
  const phone = await scanPass((await createPassFixture()).guard);
  await phone.screen.findByText('Valid');

  phone.disconnect();

  expect(await phone.screen.findByText('Not checked')).toBeOnTheScreen();
});

test('checks a typed code when the camera is denied', async () => {
  const { guard } = await createPassFixture();
  const phone = await openPasses(guard, ({ scanner }) => (scanner.permissionStatus = 'denied'));
  await phone.pressControl('Scan a pass');
  await phone.screen.findByText('Camera access is off');

  await phone.fillField('Or type the code', 'zzzz-9999');
  await phone.pressControl('Check code');

  expect(await phone.screen.findByText('Unknown code')).toBeOnTheScreen();
});

test('registers a walk-in visitor with a gallery photo when the camera is denied', async () => {
  const { guard } = await createPassFixture();
  const phone = await openPasses(guard, ({ photos }) => (photos.permissionStatus = 'denied'));
  await phone.pressControl('New visitor');

  await phone.fillField('Visitor’s name', 'Elena Sokolova');
  await phone.pressControl('Gallery');
  await phone.findControl('Photo 1 of 1');
  await phone.pressControl('Record entry');
  await phone.pressControl('Elena Sokolova');

  expect(await phone.screen.findByText('Valid')).toBeOnTheScreen();
  expect(await phone.findControl('Photo 1 of 1')).toBeOnTheScreen();
});

test('keeps the walk-in form when the phone number is incomplete', async () => {
  const phone = await openPasses((await createPassFixture()).guard);
  await phone.pressControl('New visitor');

  await phone.fillField('Visitor’s name', 'Elena Sokolova');
  await phone.fillField('Phone', '555');
  await phone.pressControl('Record entry');

  expect(await phone.screen.findByText('Enter the full phone number')).toBeOnTheScreen();
  expect(phone.screen.getByDisplayValue('Elena Sokolova')).toBeOnTheScreen();
});

test("sends a message in the visit's conversation", async () => {
  const { business, guard, pass } = await createPassFixture();
  const phone = await scanPass(guard);
  await phone.pressControl('Conversation');

  await phone.fillField('Message', 'Use the service gate');
  await phone.pressControl('Send');

  await waitFor(async () =>
    expect(await business.listDocuments('messages')).toMatchObject([{ threadType: 'visit', threadId: pass.id }]),
  );
});
