import { DAY_MS } from '@kezek/domain';
import { act, waitFor } from '@testing-library/react-native';
import { buildSite, createSitesFixture } from '../support/siteFixtures';
import { launchApp } from '../support/TestPhone';

const SITES = [buildSite('Hall'), buildSite('Warehouse', 900)];

function listGeofenceIds({ fakes }) {
  return fakes.geofences.registeredGeofences.map(({ id }) => id);
}

function listReminderTexts({ fakes }, entryMs) {
  return fakes.geofences.registeredGeofences
    .flatMap(({ periods }) => periods.filter(({ startMs, endMs }) => startMs <= entryMs && entryMs < endMs))
    .map(({ message }) => `${message.title}. ${message.body}`);
}

async function openReminderExplainer(employee, configureFakes?) {
  const phone = await launchApp(employee, configureFakes);
  await phone.pressControl('Settings');
  await phone.pressControl('Remind me at the site');
  await phone.screen.findByText('Location in the background');
  return phone;
}

async function createRemindersFixture(sites) {
  const fixture = await createSitesFixture(sites);
  const phone = await openReminderExplainer(fixture.inspector);
  await phone.pressControl('Continue');
  await waitFor(() => expect(listGeofenceIds(phone)).not.toEqual([]));
  return { ...fixture, phone };
}

test("registers the 20 nearest of 25 sites, then none when the business's flag goes off", async () => {
  const sites = Array.from({ length: 25 }, (_, index) => buildSite(`${25 - index}`, index * 500));
  const { business, phone } = await createRemindersFixture(sites);
  await waitFor(() =>
    expect(listGeofenceIds(phone).join(' ')).toBe('25 24 23 22 21 20 19 18 17 16 15 14 13 12 11 10 9 8 7 6'),
  );

  await business.update({ siteRemindersAllowed: false });

  await waitFor(() => expect(listGeofenceIds(phone)).toEqual([]));
});

test("removes today's reminder for a site when its run is sent", async () => {
  const { phone, sendRun } = await createRemindersFixture(SITES);

  await sendRun('hall');

  await waitFor(() =>
    expect(listReminderTexts(phone, Date.now())).toEqual(['You are near Warehouse. Not sent yet: Closing the hall']),
  );
});

test("keeps tomorrow's reminder after today's run is sent and the app is closed", async () => {
  const { phone, sendRun } = await createRemindersFixture([SITES[0]]);
  await sendRun('hall');
  await waitFor(() => expect(listReminderTexts(phone, Date.now())).toEqual([]));

  await phone.kill();

  expect(listReminderTexts(phone, Date.now() + DAY_MS)).toEqual(['You are near Hall. Not sent yet: Closing the hall']);
});

test('keeps the geofences when the app starts offline with an expired cache', async () => {
  const { phone } = await createRemindersFixture([SITES[0]]);
  const { storage } = phone.fakes;
  phone.disconnect();
  await phone.kill();
  for (const key of await storage.getAllKeys()) if (key.endsWith('/cache')) await storage.removeItem(key);

  phone.launch();

  await phone.pressControl('Settings');
  await phone.findControl('Remind me at the site');
  expect(listGeofenceIds(phone)).toEqual(['hall']);
});

test.each([
  ['the toggle is switched off', (phone) => phone.pressControl('Remind me at the site')],
  ['the employee signs out', (phone) => phone.signOut()],
  [
    'background permission is revoked',
    ({ fakes }) => {
      act(() => fakes.device.setForeground(false));
      fakes.geofences.permissionStatus = 'denied';
      fakes.device.setForeground(true);
    },
  ],
])('removes all geofences when %s', async (_description, disableReminders) => {
  const { phone } = await createRemindersFixture(SITES);

  await disableReminders(phone);

  await waitFor(() => expect(listGeofenceIds(phone)).toEqual([]));
});

test('shows no system prompt when the explainer is dismissed', async () => {
  const phone = await openReminderExplainer((await createSitesFixture(SITES)).inspector);

  await phone.pressControl('Not now');

  expect(phone.fakes.geofences.promptCount).toBe(0);
  expect(await phone.findControl('Remind me at the site')).not.toBeChecked();
});
