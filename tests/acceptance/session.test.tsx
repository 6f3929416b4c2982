import { waitFor } from '@testing-library/react-native';
import { firestore } from '../../dev/fixtures/emulatorFirestore';
import { createTestBusiness, generatePhoneNumber } from '../../dev/fixtures/TestBusiness';
import { getCredentialRef } from '../../functions/src/auth/credentials';
import { reserveSignInAttempt } from '../../functions/src/auth/signInAttempts';
import { launchApp, launchSignedOutApp } from '../support/TestPhone';

async function createWaiterFixture(details = {}) {
  const business = await createTestBusiness({ enabledModules: ['calls'] });
  return { business, waiter: await business.addEmployee({ roles: ['waiter'], ...details }) };
}

describe('sign-in', () => {
  test('signs in +77470000001 when it is typed as 8 (747) 000-00-01', async () => {
    await getCredentialRef(firestore, '+77470000001').delete();
    await createWaiterFixture({ phone: '+77470000001' });
    const phone = await launchSignedOutApp();

    await phone.submitSignIn({ phone: '8 (747) 000-00-01', pin: '0042' });

    expect(await phone.screen.findByText('Hello, Aigerim')).toBeOnTheScreen();
  });

  test('names an incomplete phone number and a short PIN beside their fields', async () => {
    const phone = await launchSignedOutApp();

    await phone.submitSignIn({ phone: '8 747', pin: '42' });

    const errors = await phone.screen.findAllByRole('alert');
    expect(errors.map((error) => error.props.children)).toEqual([
      'Enter the full phone number',
      'A PIN has 4 to 6 digits',
    ]);
  });

  test('shows "Wrong phone or PIN" for an unknown number', async () => {
    const phone = await launchSignedOutApp();

    await phone.submitSignIn({ phone: generatePhoneNumber(), pin: '0042' });

    expect(await phone.screen.findByText('Wrong phone or PIN')).toBeOnTheScreen();
  });

  test('disables Sign in with a countdown during a lockout', async () => {
    const { waiter } = await createWaiterFixture();
    for (let index = 0; index < 5; index += 1) await reserveSignInAttempt(firestore, waiter.phone, Date.now());
    const phone = await launchSignedOutApp();

    await phone.submitSignIn(waiter);

    expect(await phone.screen.findByRole('button', { name: /Try again in 4:\d\d/ })).toBeDisabled();
  });

  test('signs in on Retry after "No connection"', async () => {
    const { waiter } = await createWaiterFixture();
    const phone = await launchSignedOutApp();
    phone.disconnect();
    await phone.submitSignIn(waiter);
    await phone.screen.findByText('No connection');

    phone.reconnect();
    await phone.pressControl('Retry');

    expect(await phone.screen.findByText('Hello, Aigerim')).toBeOnTheScreen();
  });

  test('times out with Retry when the server does not answer', async () => {
    const phone = await launchSignedOutApp();
    phone.proxies.functions.setMode('blackhole');

    await phone.submitSignIn({ phone: generatePhoneNumber(), pin: '0042' });

    await phone.screen.findByText('The server is taking too long', {}, { timeout: 40_000 });
    expect(await phone.findControl('Retry')).toBeEnabled();
  });

  test('switches language before sign-in', async () => {
    const phone = await launchSignedOutApp();

    await phone.pressControl('Қазақша');

    expect(await phone.screen.findByText('Қош келдіңіз')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  test('still receives live data after a restart', async () => {
    const { business, waiter } = await createWaiterFixture();
    const phone = await launchApp(waiter);

    await phone.restart();
    await business.update({ name: 'Shai' });

    expect(await phone.screen.findByText('Waiter · Shai')).toBeOnTheScreen();
  });

  test("applies the employee's language on another phone", async () => {
    const { business, waiter } = await createWaiterFixture();
    const firstPhone = await launchApp(waiter);
    await firstPhone.pressControl('Settings');
    await firstPhone.pressControl('Русский');
    await waitFor(async () =>
      expect(await business.getDocument('preferences', waiter.id)).toMatchObject({ locale: 'ru' }),
    );

    const secondPhone = await launchApp(waiter);

    expect(await secondPhone.findControl('Главная')).toBeOnTheScreen();
  });

  test('keeps the chosen appearance after a restart', async () => {
    const phone = await launchApp((await createWaiterFixture()).waiter);
    await phone.pressControl('Settings');
    await phone.pressControl('Dark');

    await phone.restart();
    await phone.pressControl('Settings');

    expect(await phone.findControl('Dark')).toBeSelected();
  });

  test.each([
    ['role is changed', { roles: ['cook'], sessionVersion: 2 }],
    ['PIN is reset', { sessionVersion: 2 }],
    ['account is deactivated', { isActive: false, sessionVersion: 2 }],
  ])("ends with an explanation when the employee's %s", async (_description, changes) => {
    const { business, waiter } = await createWaiterFixture();
    const phone = await launchApp(waiter);

    await business.collections.employees.doc(waiter.id).update(changes);

    expect(await phone.screen.findByText('Your role, PIN or account was changed. Sign in again.')).toBeOnTheScreen();
  });

  test('offers a restart when a screen fails to render', async () => {
    const { business, waiter } = await createWaiterFixture();
    const phone = await launchApp(waiter);
    await phone.screen.findByText('All quiet');
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

    await business.collections.employees.doc(waiter.id).update({ name: null });

    expect(await phone.findControl('Restart')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('the last section', () => {
  async function openCallsAndKillApp() {
    const { business, waiter } = await createWaiterFixture();
    const phone = await launchApp(waiter);
    await phone.pressControl('Calls');
    await phone.waitUntilCached('"lastSection":"Calls"');
    await phone.kill();
    return { business, phone };
  }

  test('reopens after a restart, with no network', async () => {
    const { phone } = await openCallsAndKillApp();

    phone.disconnect();
    phone.launch();

    expect(await phone.screen.findByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
  });

  test('gives way to Home when its module has been switched off', async () => {
    const { business, phone } = await openCallsAndKillApp();
    await business.update({ enabledModules: [] });

    phone.launch();

    expect(await phone.screen.findByText('No modules for your role yet')).toBeOnTheScreen();
  });
});
