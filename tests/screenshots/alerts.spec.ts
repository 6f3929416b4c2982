import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { addGuestCall } from '../support/guestCalls';
import { test } from '../support/PreviewPhone';

test('alerts and history', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness();
  await phone.signIn(staff.waiter);

  await phone.pressControl(t('alerts.title'));
  await phone.captureScreen('alerts-list');

  await phone.pressControl(t('modules.orders'));
  await phone.captureScreen('alerts-filtered');

  await phone.fillField(t('common.search'), 'qwerty');
  await phone.captureScreen('alerts-no-results');

  await phone.pressControl(t('alerts.history.title'));
  await phone.captureScreen('alerts-history');

  await phone.disconnect();
  await phone.pressControl(t('alerts.history.departure'));
  await phone.captureScreen('alerts-never-loaded');
});

test('permission, banner, loading and empty states', async ({ phone }) => {
  const { t, page } = phone;
  const business = await createTestBusiness({ enabledModules: ['calls'] });
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  await page.goto('/');
  await page.evaluate(() => (window.fakes.push.permissionStatus = 'requestable'));
  await phone.signIn(waiter, { hasAlertBanners: true });
  await phone.captureScreen('alerts-permission-prompt');

  await phone.pressControl(t('alerts.settings.disabled'));
  await phone.captureScreen('alerts-permission-explainer');

  await phone.pressControl(t('alerts.settings.explainerConfirm'));
  await phone.pressControl(t('alerts.title'));
  await phone.captureScreen('alerts-empty');

  await addGuestCall(business, '7');
  await page.getByTestId('alert-banner').waitFor();
  await phone.captureScreen('alerts-banner');

  await page.route('**/Listen/channel*', () => undefined);
  await phone.pressControl(t('modules.calls'));
  await phone.captureScreen('alerts-loading', { isLoading: true });
});
