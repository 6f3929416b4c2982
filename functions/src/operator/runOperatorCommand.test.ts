import { firestore } from '../../../dev/fixtures/emulatorFirestore';
import { generatePhoneNumber } from '../../../dev/fixtures/TestBusiness';
import { createAdminFixture, requestSignIn } from '../../../tests/support/adminFixture';
import { getBusinessRef } from '../database/collections';
import { getTaskServiceConnectionRef } from '../tasks/taskServiceConnection';
import { runOperatorCommand } from './runOperatorCommand';

function runCommand(name, options = {}) {
  const args = Object.entries(options).flatMap(([option, value]) => (value ? [`--${option}`, value] : []));
  return runOperatorCommand([name, ...args], () => firestore);
}

function createBusiness(overrides) {
  return runCommand('create', {
    name: 'Navat',
    timezone: 'Asia/Almaty',
    currency: 'kzt',
    country: 'kz',
    modules: 'Orders, calls',
    'admin-name': 'Arman',
    'admin-phone': generatePhoneNumber(),
    ...overrides,
  });
}

function parseLogin(output) {
  const [, phone, pin] = /phone: (\S+)\n.*: (\d{6})$/.exec(output);
  return { phone, pin };
}

async function fetchBusiness(businessId) {
  return (await getBusinessRef(firestore, businessId).get()).data();
}

describe('create', () => {
  test('prints a login for a business with the given settings', async () => {
    const { businessId } = await requestSignIn(parseLogin(await createBusiness()));

    expect(await fetchBusiness(businessId)).toMatchObject({
      name: 'Navat',
      timezone: 'Asia/Almaty',
      currency: 'KZT',
      country: 'KZ',
      enabledModules: ['orders', 'calls'],
    });
  });

  test.each([
    [{ timezone: 'Almaty' }, '--timezone: Expected an IANA time zone'],
    [{ currency: 'tenge' }, '--currency: '],
    [{ country: 'Kazakhstan' }, '--country: Expected a two-letter'],
    [{ modules: 'orders,kitchen' }, '--modules: '],
    [{ 'admin-name': undefined }, '--admin-name: The option is required.'],
    [{ 'admin-phone': '123' }, '"123" is not a phone number'],
  ])('names the cause when it refuses %j', async (overrides, expectedMessage) => {
    await expect(createBusiness(overrides)).rejects.toThrow(expectedMessage);
  });

  test('creates nothing when the phone number is in use', async () => {
    const { admin } = await createAdminFixture();

    await expect(createBusiness({ name: admin.id, 'admin-phone': admin.phone })).rejects.toMatchObject({
      code: 'phone_in_use',
    });

    expect(await runCommand('list')).not.toContain(admin.id);
  });
});

test('set-modules replaces the modules that list shows', async () => {
  const { business } = await createAdminFixture();

  await runCommand('set-modules', { business: business.id, modules: 'time,queue' });

  expect((await runCommand('list')).split('\n')).toContain(`${business.id}\tDastarkhan\ttime,queue`);
});

describe('reset-admin-pin', () => {
  test('prints a PIN that signs the admin in', async () => {
    const { business, admin } = await createAdminFixture();

    const output = await runCommand('reset-admin-pin', { business: business.id, 'admin-phone': admin.phone });

    expect(await requestSignIn(parseLogin(output))).toMatchObject({ employeeId: admin.id });
  });

  test('refuses an employee who is not an admin', async () => {
    const { business } = await createAdminFixture();
    const { phone } = await business.addEmployee({ roles: ['manager'] });

    await expect(runCommand('reset-admin-pin', { business: business.id, 'admin-phone': phone })).rejects.toThrow(
      'has no active admin',
    );
  });
});

describe('connect-task-service', () => {
  const connection = { url: 'https://redmine.example', project: 'hotel' };

  afterEach(() => {
    delete process.env.TASK_SERVICE_API_KEY;
  });

  test('stores the connection with the key from the environment', async () => {
    const { business } = await createAdminFixture();
    process.env.TASK_SERVICE_API_KEY = 'abc123';

    await runCommand('connect-task-service', { business: business.id, ...connection, 'finished-status': '5' });

    expect((await getTaskServiceConnectionRef(firestore, business.id).get()).data()).toMatchObject({
      baseUrl: 'https://redmine.example',
      projectId: 'hotel',
      apiKey: 'abc123',
      finishedStatusId: 5,
    });
  });

  test('names the missing environment variable', async () => {
    await expect(runCommand('connect-task-service', { business: 'any', ...connection })).rejects.toThrow(
      'TASK_SERVICE_API_KEY is missing',
    );
  });
});
