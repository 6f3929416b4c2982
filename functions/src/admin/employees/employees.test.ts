import { generatePhoneNumber } from '../../../../dev/fixtures/TestBusiness';
import { createAdminFixture, requestSignIn } from '../../../../tests/support/adminFixture';

async function createWaiterFixture() {
  const { business, admin } = await createAdminFixture();
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  return { business, admin, waiter };
}

function updateEmployee(admin, { id, name, phone, roles }, changes) {
  return admin.executeCommand('updateEmployee', { employeeId: id, name, phone, roles, ...changes });
}

async function hasSessionEnded(employee) {
  const error = await employee.executeCommand('takeCall', { callId: 'missing' }).catch((reason) => reason);
  return error.code === 'session_ended';
}

describe('createEmployee', () => {
  test('returns a PIN that signs the employee in', async () => {
    const { admin } = await createAdminFixture();
    const phone = generatePhoneNumber();

    const { employeeId, pin } = await admin.executeCommand('createEmployee', {
      name: 'Marat',
      phone,
      roles: ['waiter'],
    });

    expect(await requestSignIn({ phone, pin })).toMatchObject({ employeeId });
  });

  test("refuses a colleague's number in another spelling", async () => {
    const { admin, waiter } = await createWaiterFixture();
    const phone = waiter.phone.replace(/^\+7(...)(...)(..)/, '8 ($1) $2-$3-');

    const result = admin.executeCommand('createEmployee', { name: 'Marat', phone, roles: [] });

    await expect(result).rejects.toMatchObject({ code: 'phone_in_use', params: { phone: waiter.phone } });
  });
});

describe('updateEmployee', () => {
  test.each([
    [{ roles: ['manager'] }, true],
    [{ name: 'Aigerim Ospanova' }, false],
  ])('after the change %j, the session has ended: %s', async (changes, expected) => {
    const { admin, waiter } = await createWaiterFixture();

    await updateEmployee(admin, waiter, changes);

    expect(await hasSessionEnded(waiter)).toBe(expected);
  });

  test('shows the new name and roles to colleagues', async () => {
    const { business, admin, waiter } = await createWaiterFixture();

    await updateEmployee(admin, waiter, { name: 'Saule', roles: ['manager'] });

    expect(await business.getDocument('staffProfiles', waiter.id)).toMatchObject({ name: 'Saule', roles: ['manager'] });
  });

  test('moves the PIN from the old phone number to the new one', async () => {
    const { admin, waiter } = await createWaiterFixture();
    const phone = generatePhoneNumber();

    await updateEmployee(admin, waiter, { phone });

    expect(await requestSignIn({ phone, pin: waiter.pin })).toMatchObject({ employeeId: waiter.id });
    await expect(requestSignIn(waiter)).rejects.toMatchObject({ code: 'wrong_credentials' });
  });

  test("refuses another account's phone number", async () => {
    const { admin, waiter } = await createWaiterFixture();

    await expect(updateEmployee(admin, waiter, { phone: admin.phone })).rejects.toMatchObject({ code: 'phone_in_use' });
  });
});

describe('resetEmployeePin', () => {
  test('invalidates the old PIN and its sessions', async () => {
    const { admin, waiter } = await createWaiterFixture();

    await admin.executeCommand('resetEmployeePin', { employeeId: waiter.id });

    await expect(requestSignIn(waiter)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect(await hasSessionEnded(waiter)).toBe(true);
  });

  test('lifts a lockout', async () => {
    const { admin, waiter } = await createWaiterFixture();
    for (const pin of ['1111', '2222', '3333', '4444', '5555'])
      await requestSignIn({ ...waiter, pin }).catch(() => null);

    const { pin } = await admin.executeCommand('resetEmployeePin', { employeeId: waiter.id });

    expect(await requestSignIn({ ...waiter, pin })).toMatchObject({ employeeId: waiter.id });
  });
});

test('stores no PIN, key or code in an idempotency record', async () => {
  const { business, admin, waiter } = await createWaiterFixture();

  await admin.executeCommand('createEmployee', { name: 'Marat', phone: generatePhoneNumber(), roles: [] });
  await admin.executeCommand('resetEmployeePin', { employeeId: waiter.id });
  for (const name of ['replaceApiKey', 'ensureGuestCodes', 'getCheckPointCodes']) await admin.executeCommand(name, {});

  expect(await business.listDocuments('idempotencyRecords')).toEqual([]);
});

describe('the last admin', () => {
  test('cannot be deactivated', async () => {
    const { admin } = await createAdminFixture();

    await expect(admin.executeCommand('deactivateEmployee', { employeeId: admin.id })).rejects.toMatchObject({
      code: 'last_admin',
    });
  });

  test('cannot lose the role', async () => {
    const { admin } = await createAdminFixture();

    await expect(updateEmployee(admin, admin, { roles: ['manager'] })).rejects.toMatchObject({ code: 'last_admin' });
  });

  test('remains when two admins deactivate each other at once', async () => {
    const { business, admin } = await createAdminFixture();
    const secondAdmin = await business.addEmployee({ roles: ['admin'] });

    await Promise.allSettled([
      admin.executeCommand('deactivateEmployee', { employeeId: secondAdmin.id }),
      secondAdmin.executeCommand('deactivateEmployee', { employeeId: admin.id }),
    ]);

    expect((await business.listDocuments('employees')).filter(({ isActive }) => isActive)).toHaveLength(1);
  });
});

describe('a deactivated employee', () => {
  async function createDeactivatedFixture() {
    const fixture = await createWaiterFixture();
    await fixture.admin.executeCommand('deactivateEmployee', { employeeId: fixture.waiter.id });
    return fixture;
  }

  test('is signed out', async () => {
    const { waiter } = await createDeactivatedFixture();

    expect(await hasSessionEnded(waiter)).toBe(true);
  });

  test('cannot sign in', async () => {
    const { waiter } = await createDeactivatedFixture();

    await expect(requestSignIn(waiter)).rejects.toMatchObject({ code: 'wrong_credentials' });
  });

  test('signs in with a new PIN once reactivated', async () => {
    const { admin, waiter } = await createDeactivatedFixture();

    const { pin } = await admin.executeCommand('reactivateEmployee', { employeeId: waiter.id });

    expect(await requestSignIn({ ...waiter, pin })).toMatchObject({ employeeId: waiter.id });
  });

  test('cannot be reactivated after a new account took the phone number', async () => {
    const { admin, waiter } = await createDeactivatedFixture();
    await admin.executeCommand('createEmployee', { name: 'Marat', phone: waiter.phone, roles: [] });

    const result = admin.executeCommand('reactivateEmployee', { employeeId: waiter.id });

    await expect(result).rejects.toMatchObject({ code: 'phone_in_use' });
  });
});
