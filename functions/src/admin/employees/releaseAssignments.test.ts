import { generatePhoneNumber } from '../../../../dev/fixtures/TestBusiness';
import { createAdminFixture, createOneDishFixture } from '../../../../tests/support/adminFixture';

test("lets a colleague take a deactivated waiter's table and collect its whole bill", async () => {
  const { business, admin, dish, tableId } = await createOneDishFixture();
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  const colleague = await business.addEmployee({ roles: ['waiter'] });
  const order = { tableId, lines: [{ dishId: dish.id, qty: 1 }] };
  await waiter.executeCommand('sendOrder', order);

  await admin.executeCommand('deactivateEmployee', { employeeId: waiter.id });
  await colleague.executeCommand('sendOrder', order);
  const table = await business.getDocument('tables', tableId);
  const { billId } = await colleague.executeCommand('openBill', { tableId });
  await colleague.executeCommand('payBill', { billId, method: 'cash', expectedTotal: 300000 });

  expect(table.waiterId).toBe(colleague.id);
  expect(await business.getDocument('bills', billId)).toMatchObject({ status: 'paid', total: 300000 });
});

describe('updateEmployee', () => {
  async function updateWaiterWithWindow(changes) {
    const { business, admin } = await createAdminFixture();
    const { id, name, phone } = await business.addEmployee({ roles: ['waiter', 'queue_operator'] });
    await business.setDocuments('tables', [{ id: 'table', waiterId: id }]);
    await business.setDocuments('windows', [{ id: 'window', operatorId: id }]);
    await business.setDocuments('requests', [{ id: 'request', assigneeId: id, status: 'taken' }]);

    await admin.executeCommand('updateEmployee', { employeeId: id, name, phone, ...changes });

    return {
      hasTable: (await business.getDocument('tables', 'table')).waiterId === id,
      hasWindow: (await business.getDocument('windows', 'window')).operatorId === id,
      hasRequest: (await business.getDocument('requests', 'request')).assigneeId === id,
    };
  }

  test.each([
    [['cook', 'queue_operator'], { hasTable: false, hasWindow: true, hasRequest: true }],
    [['manager'], { hasTable: true, hasWindow: false, hasRequest: true }],
  ])('with the new roles %j, leaves a waiter and queue operator %j', async (roles, expected) => {
    expect(await updateWaiterWithWindow({ roles })).toEqual(expected);
  });

  test('releases work when the phone number changes together with the roles', async () => {
    expect(await updateWaiterWithWindow({ roles: [], phone: generatePhoneNumber() })).toMatchObject({
      hasTable: false,
    });
  });
});

describe('deactivateEmployee', () => {
  const OPEN_RECORDS = [
    ['tables', 'waiterId', {}, {}],
    ['orders', 'waiterId', { isOpen: true }, { isOpen: true }],
    ['orders', 'courierId', { status: 'ready' }, { status: 'ready' }],
    ['calls', 'waiterId', { status: 'queued' }, { status: 'queued' }],
    ['calls', 'assigneeId', { status: 'taken' }, { status: 'queued' }],
    ['deliveries', 'courierId', { status: 'taken' }, { status: 'new' }],
    ['requests', 'assigneeId', { status: 'taken' }, { status: 'new' }],
    ['bookings', 'assigneeId', { status: 'taken' }, { status: 'booked' }],
    ['windows', 'operatorId', {}, {}],
    ['tickets', 'assigneeId', { status: 'serving' }, { status: 'waiting', windowId: null }],
  ].map(([name, field, state, expected], index) => ({ id: `open-${index}`, name, field, state, expected }));

  const PAST_RECORDS = [
    ['orders', 'waiterId', { isOpen: false }],
    ['calls', 'assigneeId', { status: 'done' }],
    ['deliveries', 'courierId', { status: 'picked_up' }],
    ['deliveries', 'courierId', { status: 'delivered' }],
    ['requests', 'assigneeId', { status: 'done' }],
    ['bookings', 'assigneeId', { status: 'completed' }],
    ['tickets', 'assigneeId', { status: 'done' }],
    ['timeMarks', 'employeeId', { kind: 'arrival' }],
  ].map(([name, field, state], index) => ({ id: `past-${index}`, name, field, state }));

  let business;
  let employeeId;

  beforeAll(async () => {
    const fixture = await createAdminFixture();
    business = fixture.business;
    employeeId = (await business.addEmployee()).id;
    for (const { id, name, field, state } of [...OPEN_RECORDS, ...PAST_RECORDS]) {
      await business.setDocuments(name, [{ id, [field]: employeeId, ...state }]);
    }
    for (const date of ['2027-01-07', '2027-01-08', '2027-01-09']) {
      await fixture.admin.executeCommand('saveShift', {
        employeeId,
        date,
        startTime: '09:00',
        endTime: '18:00',
        breakMinutes: 0,
      });
    }

    await fixture.admin.executeCommand(
      'deactivateEmployee',
      { employeeId },
      { nowMs: Date.parse('2027-01-08T12:00+05:00') },
    );
  });

  test.each(OPEN_RECORDS)('clears $field of $name with $state', async ({ id, name, field, expected }) => {
    expect(await business.getDocument(name, id)).toMatchObject({ [field]: null, ...expected });
  });

  test.each(PAST_RECORDS)('keeps $name with $state', async ({ id, name, field, state }) => {
    expect(await business.getDocument(name, id)).toEqual({ id, [field]: employeeId, ...state });
  });

  test('deletes only the shifts that have not started', async () => {
    expect((await business.listDocuments('shifts')).map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-08']);
  });
});
