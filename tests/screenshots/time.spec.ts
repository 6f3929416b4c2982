import { DAY_MS, HOUR_MS } from '@kezek/domain';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { addOpenArrival, buildShift } from '../../dev/fixtures/timeRecords';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { SEEDED_CHECK_POINT_CODE } from '../../dev/seed/seedTime';
import { test } from '../support/PreviewPhone';

test('arrival', async ({ phone }) => {
  const { t, page } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['time'] });
  await phone.signIn(staff.housekeeper);
  await phone.waitForText(t('time.arrivalDue'));
  await phone.captureScreen('time-home-not-arrived');

  await phone.pressControl(t('time.mark.arrival'));
  await phone.captureScreen('time-not-arrived');

  await page.evaluate(
    (position) => window.fakes.location.setReading({ position }),
    createPosition(RESTAURANT_SITE, 300),
  );
  await phone.captureScreen('time-outside');

  await page.evaluate(() => window.fakes.location.setReading({ failure: 'timeout' }));
  await phone.captureScreen('time-no-signal');

  await phone.pressControl(t('time.scanPoint'));
  await phone.fillField(t('scanner.codeLabel'), 'ABCD-2345');
  await phone.pressControl(t('time.mark.arrival'));
  await phone.waitForText(t('errors.unknown_check_point'));
  await phone.captureScreen('time-unknown-code');

  await page.evaluate((code) => window.fakes.scanner.scanCode(code), SEEDED_CHECK_POINT_CODE);
  await phone.waitForText(t('time.marked.arrival'));
  await phone.captureScreen('time-marked');
});

test('departure', async ({ phone }) => {
  const { t } = phone;
  const { business, staff, nowMs } = await seedDemoBusiness({ seededModules: ['time'] });
  const arrivedAt = nowMs - 9.5 * HOUR_MS;
  const shift = buildShift(business, staff.admin, arrivedAt, arrivedAt + 8 * HOUR_MS);
  await addOpenArrival(business, staff.admin, arrivedAt, [shift]);
  await Promise.all(['4', '8'].map((label) => business.addTable(label, { waiterId: staff.admin.id })));
  await phone.signIn(staff.admin);
  await phone.waitForText(t('time.reminder.title'));
  await phone.captureScreen('time-home-overtime');

  await phone.pressControl(t('modules.time'));
  await phone.captureScreen('time-overtime');

  await phone.pressControl(t('time.mark.departure'));
  await phone.captureScreen('time-handover');

  await phone.pressControl(t('common.close'));
  await phone.pressControl(t('time.missedDeparture.action'));
  await phone.captureScreen('time-missed-departure');

  await phone.pressControl(t('common.close'));
  await phone.disconnect();
  await phone.captureScreen('time-offline');
});

test('an earlier incomplete day', async ({ phone }) => {
  const { t } = phone;
  const { business, staff, nowMs } = await seedDemoBusiness({ seededModules: ['time'] });
  await addOpenArrival(business, staff.admin, nowMs - DAY_MS);
  await phone.signIn(staff.admin);

  await phone.pressControl(t('modules.time'));
  await phone.waitForText(t('time.incompleteTitle'));
  await phone.captureScreen('time-earlier-incomplete');
});

test('team time', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['time'] });
  await phone.signIn(staff.manager);
  await phone.waitForText(t('time.statuses.on_shift'));
  await phone.captureScreen('time-home-on-shift');

  await phone.pressControl(t('modules.time'));
  await phone.captureScreen('time-on-shift');

  await phone.pressControl(t('time.team.title'));
  await phone.captureScreen('time-team');

  await phone.pressControl(t('time.team.filters.incomplete'));
  await phone.pressControl(staff.courier.name);
  await phone.captureScreen('time-incomplete-day');

  await phone.pressControl(t('time.editor.add'));
  await phone.pressControl(t('time.editor.notMarked'));
  await phone.captureScreen('time-add-mark');

  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('time.addedBy', { name: staff.manager.name }));
  await phone.captureScreen('time-corrected-day');

  await phone.pressControl(t('common.back'));
  await phone.captureScreen('time-team-empty');
});
