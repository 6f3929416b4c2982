import { createTestBusiness, generatePhoneNumber } from '../../dev/fixtures/TestBusiness';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { test } from '../support/PreviewPhone';

test('sign-in', async ({ phone }) => {
  const { t, page } = phone;
  const unknownAccount = { phone: generatePhoneNumber(), pin: '1111' };

  await page.goto('/');
  await phone.waitForText(t('auth.title'));
  await phone.captureScreen('sign-in');

  await phone.submitSignIn({ phone: '8 747', pin: '1' });
  await phone.captureScreen('sign-in-invalid');

  for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
    await phone.submitSignIn(unknownAccount);
    await phone.waitForText(t('errors.wrong_credentials'));
  }
  await phone.captureScreen('sign-in-wrong-pin');

  await phone.submitSignIn(unknownAccount);
  await phone.waitForText(t('errors.account_locked'));
  await phone.captureScreen('sign-in-locked');

  await page.context().setOffline(true);
  await phone.submitSignIn({ ...unknownAccount, phone: generatePhoneNumber() });
  await phone.waitForText(t('errors.no_connection'));
  await phone.captureScreen('sign-in-offline');
});

test('home', async ({ phone }) => {
  const { business, staff } = await seedDemoBusiness();
  await phone.signIn(staff.allRoles);
  await phone.getControl(phone.t('common.take')).waitFor();
  await phone.captureScreen('home-nine-modules');

  await business.update({ enabledModules: ['orders', 'calls', 'time', 'checklists'] });
  await phone.getControl(phone.t('modules.tasks')).waitFor({ state: 'detached' });
  await phone.captureScreen('home-four-modules');

  await business.update({ enabledModules: ['calls'] });
  await phone.getControl(phone.t('modules.checklists')).waitFor({ state: 'detached' });
  await phone.captureScreen('home-one-module');

  await phone.disconnect();
  await phone.captureScreen('home-offline');
});

test('home without work, and settings', async ({ phone }) => {
  const { t } = phone;
  const business = await createTestBusiness({ enabledModules: [] });
  const waiter = await business.addEmployee({ roles: ['waiter'], isOnShift: false });
  await phone.signIn(waiter);
  await phone.captureScreen('home-no-modules');

  await business.update({ enabledModules: ['orders', 'calls', 'time', 'checklists', 'requests', 'bookings', 'tasks'] });
  await phone.waitForText(t('calls.idle'));
  await phone.captureScreen('home-idle');

  await phone.pressControl(t('settings.title'));
  await phone.captureScreen('settings');

  await phone.pressControl(t('settings.signOut'));
  await phone.captureScreen('settings-sign-out');

  await business.collections.employees.doc(waiter.id).update({ sessionVersion: 2 });
  await phone.waitForText(t('errors.session_ended'));
  await phone.captureScreen('sign-in-session-ended');
});

test('render error', async ({ phone }) => {
  const business = await createTestBusiness({ enabledModules: ['calls'] });
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  await phone.signIn(waiter);

  await business.collections.employees.doc(waiter.id).update({ name: null });
  await phone.waitForText(phone.t('common.crash.text'));
  await phone.captureScreen('crash');
});
