import { DAY_MS, getTimeOfDay } from '@kezek/domain';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { test } from '../support/PreviewPhone';

async function openBookings(phone, seededModules = ['bookings']) {
  const { business, staff, nowMs } = await seedDemoBusiness({ seededModules });
  // Keeps the seeded hours within one business day, whenever the test runs.
  await business.update({ dayStartTime: getTimeOfDay(nowMs - DAY_MS / 2, business.data.timezone) });
  await phone.signIn(staff.waiter);
  await phone.pressControl(phone.t('modules.bookings'));
}

test('booking schedule and details', async ({ phone }) => {
  const { t } = phone;
  await openBookings(phone);
  await phone.captureScreen('bookings-schedule');

  await phone.pressControl('Aliya Nurgali');
  await phone.waitForText('ten minutes late');
  await phone.captureScreen('bookings-detail');
  await phone.pressControl(t('common.back'));
  await phone.pressControl('Elena Kim');
  await phone.pressControl(t('bookings.complete'));
  await phone.captureScreen('bookings-complete');
  await phone.pressControl(t('common.close'));
  await phone.pressControl(t('common.moreActions'));
  await phone.captureScreen('bookings-actions');
  await phone.pressControl(t('bookings.cancel'));
  await phone.waitForText(t('bookings.cancelReason'));
  await phone.captureScreen('bookings-cancel');
  await phone.pressControl(t('common.close'));
  await phone.pressControl(t('common.back'));

  await phone.pressControl(t('bookings.chooseDate'));
  await phone.captureScreen('bookings-date');
  await phone.pressControl(t('common.done'));
  await phone.pressControl(t('bookings.newBooking'));
  await phone.captureScreen('bookings-form');
});

test('booking passes', async ({ phone }) => {
  const { t } = phone;
  await openBookings(phone);
  await phone.pressControl(t('bookings.pass.scan'));

  async function submitCode(code, expectedText) {
    await phone.fillField(t('scanner.codeLabel'), code);
    await phone.pressControl(t('bookings.pass.submit'));
    await phone.waitForText(expectedText);
  }

  await submitCode('ZZZZ-ZZZZ', t('errors.unknown_booking_code'));
  await phone.captureScreen('bookings-pass-unknown');

  const codesByVerdict = { accepted: 'B7K294QX', wrong_day: 'T9MR4W6Y', used: 'H8RW3X5M', cancelled: 'C3NX6Z8P' };
  for (const [verdict, code] of Object.entries(codesByVerdict)) {
    await submitCode(code, t(`bookings.pass.verdicts.${verdict}`));
    await phone.captureScreen(`bookings-pass-${verdict.replace('_', '-')}`);
    await phone.pressControl(t('bookings.pass.scanNext'));
  }
});

test('client chats', async ({ phone, page }) => {
  const { t } = phone;
  await openBookings(phone);
  await phone.pressControl(t('bookings.tabs.clients'));
  await phone.captureScreen('bookings-clients');

  await phone.pressControl('Zarina Akhmet');
  await phone.fillField(t('conversations.message'), 'Sent. Our manager is on +7 747 000 00 05.');
  await phone.pressControl(t('common.send'));
  await page.getByText(t('conversations.sending')).waitFor({ state: 'hidden' });
  await phone.captureScreen('conversations-chat');

  await phone.pressControl(t('conversations.attachPhoto'));
  await phone.pressControl(t('photos.camera'));
  await phone.captureScreen('conversations-photo');

  await page.route('**/executeCommand', (route) => route.abort());
  await phone.pressControl(t('common.send'));
  await phone.waitForText(t('conversations.notSent'));
  await phone.captureScreen('conversations-failed');
  await phone.disconnect();
  await phone.captureScreen('conversations-offline');
  await phone.pressControl(t('common.back'));
  await phone.captureScreen('bookings-clients-not-sent');
});

test('bookings of a new business', async ({ phone }) => {
  await openBookings(phone, []);
  await phone.captureScreen('bookings-empty');
  await phone.pressControl(phone.t('bookings.tabs.clients'));
  await phone.captureScreen('bookings-clients-empty');
});
