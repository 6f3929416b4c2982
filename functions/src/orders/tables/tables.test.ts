import { createRestaurantFixture } from '../../../../tests/support/orderFixtures';
import { createGuestCall } from '../../calls/createGuestCall';

const FREE_TABLE = { waiterId: null, mergedIntoId: null, tableSession: null };

/** Table 2 has one order of soup, with an allergy. */
async function createSeatedFixture() {
  const fixture = await createRestaurantFixture();
  const { business, waiter } = fixture;

  return {
    ...fixture,
    order: await fixture.sendOrder('table-2', { soup: 1 }, { guestAllergy: 'nuts' }),
    mergeTables: (tableId, targetTableId) => waiter.executeCommand('mergeTables', { tableId, targetTableId }),
    createCall: () => business.runTransaction((context) => createGuestCall({ ...context, tableId: 'table-2' })),
  };
}

describe('handOverTable', () => {
  test("reassigns the table's orders and calls, and notifies the colleague", async () => {
    const { business, waiter, secondWaiter, order, createCall } = await createSeatedFixture();
    await waiter.executeCommand('takeCall', await createCall());

    await waiter.executeCommand('handOverTable', { tableId: 'table-2', colleagueId: secondWaiter.id });

    expect(await business.getDocument('tables', 'table-2')).toMatchObject({ waiterId: secondWaiter.id });
    expect(await business.getDocument('orders', order.id)).toMatchObject({ waiterId: secondWaiter.id });
    expect(await business.listDocuments('calls')).toMatchObject([{ assigneeId: secondWaiter.id }]);
    expect(await secondWaiter.listNotifications()).toMatchObject([{ type: 'orders.tableHandedOver' }]);
  });

  test.each([
    ['has left', { roles: ['waiter'], isOnShift: false }],
    ['is a cook', { roles: ['cook'] }],
  ])('rejects a colleague who %s', async (_description, details) => {
    const { business, waiter } = await createSeatedFixture();
    const colleague = await business.addEmployee(details);

    const result = waiter.executeCommand('handOverTable', { tableId: 'table-2', colleagueId: colleague.id });

    await expect(result).rejects.toMatchObject({ code: 'colleague_unavailable' });
  });

  test("rejects a colleague's table", async () => {
    const { secondWaiter } = await createSeatedFixture();

    const result = secondWaiter.executeCommand('handOverTable', { tableId: 'table-2', colleagueId: secondWaiter.id });

    await expect(result).rejects.toMatchObject({ code: 'not_assignee' });
  });
});

describe('mergeTables', () => {
  test('forms one group with no cycle from 2 into 3, 3 into 5 and 5 into 2', async () => {
    const { business, mergeTables } = await createSeatedFixture();

    await mergeTables('table-2', 'table-3');
    await mergeTables('table-3', 'table-5');
    await mergeTables('table-5', 'table-2');

    const tables = await business.listDocuments('tables');
    expect(tables.map(({ label, mergedIntoId }) => [label, mergedIntoId])).toEqual([
      ['2', 'table-5'],
      ['3', 'table-5'],
      ['4', null],
      ['5', null],
    ]);
  });

  test('forms no cycle when two tables are merged into each other at once', async () => {
    const { business, mergeTables } = await createSeatedFixture();

    await Promise.all([mergeTables('table-2', 'table-3'), mergeTables('table-3', 'table-2')]);

    expect((await business.listDocuments('tables')).filter(({ mergedIntoId }) => mergedIntoId)).toHaveLength(1);
  });

  test("applies a merged table's allergy to the group's next order", async () => {
    const { mergeTables, sendOrder } = await createSeatedFixture();

    await mergeTables('table-2', 'table-3');

    expect(await sendOrder('table-3', { tea: 1 })).toMatchObject({ guestAllergy: 'nuts' });
  });

  test('cancels an open bill', async () => {
    const { business, waiter, mergeTables } = await createSeatedFixture();
    await waiter.executeCommand('openBill', { tableId: 'table-2' });

    await mergeTables('table-2', 'table-3');

    expect(await business.listDocuments('bills')).toEqual([]);
  });
});

describe('unmergeTables', () => {
  test('gives each table its own bill again', async () => {
    const { waiter, mergeTables, sendOrder, payTable } = await createSeatedFixture();
    await sendOrder('table-3', { lagman: 1 });
    await mergeTables('table-2', 'table-3');

    await waiter.executeCommand('unmergeTables', { tableId: 'table-3' });

    expect([(await payTable('table-2')).total, (await payTable('table-3')).total]).toEqual([150_000, 250_000]);
  });

  test("keeps the group's allergy on every table that stays occupied", async () => {
    const { waiter, mergeTables, sendOrder } = await createSeatedFixture();
    await sendOrder('table-3', { lagman: 1 });
    await mergeTables('table-3', 'table-2');

    await waiter.executeCommand('unmergeTables', { tableId: 'table-2' });

    expect(await sendOrder('table-3', { tea: 1 })).toMatchObject({ guestAllergy: 'nuts' });
  });

  test('frees a table that has no order', async () => {
    const { business, waiter, mergeTables } = await createSeatedFixture();
    await mergeTables('table-3', 'table-2');

    await waiter.executeCommand('unmergeTables', { tableId: 'table-2' });

    expect(await business.getDocument('tables', 'table-3')).toMatchObject(FREE_TABLE);
  });
});

describe('moveTable', () => {
  test('moves the session, its orders and its call to a free table', async () => {
    const { business, waiter, order, createCall } = await createSeatedFixture();
    await createCall();

    await waiter.executeCommand('moveTable', { tableId: 'table-2', targetTableId: 'table-5' });

    expect(await business.getDocument('tables', 'table-2')).toMatchObject(FREE_TABLE);
    expect(await business.getDocument('tables', 'table-5')).toMatchObject({ tableSession: { guestAllergy: 'nuts' } });
    expect(await business.getDocument('orders', order.id)).toMatchObject({ tableId: 'table-5', tableLabel: '5' });
    expect(await business.listDocuments('calls')).toMatchObject([{ tableLabel: '5' }]);
  });

  test('moves an unconfirmed QR order, which then blocks the bill of the target table', async () => {
    const { waiter, placeGuestOrder, payTable } = await createSeatedFixture();
    await placeGuestOrder('table-2', { tea: 1 });

    await waiter.executeCommand('moveTable', { tableId: 'table-2', targetTableId: 'table-5' });

    await expect(payTable('table-5')).rejects.toMatchObject({ code: 'order_unconfirmed' });
    await expect(payTable('table-2')).rejects.toMatchObject({ code: 'bill_empty' });
  });

  test.each(['sendOrder', 'placeGuestOrder'])('rejects a table that is seated by %s', async (methodName) => {
    const fixture = await createSeatedFixture();
    await fixture[methodName]('table-5', { tea: 1 });

    const result = fixture.waiter.executeCommand('moveTable', { tableId: 'table-2', targetTableId: 'table-5' });

    await expect(result).rejects.toMatchObject({ code: 'table_occupied' });
  });
});

describe('releaseTable', () => {
  test('frees a table whose dishes are all voided', async () => {
    const { business, waiter, order } = await createSeatedFixture();
    await waiter.executeCommand('voidOrderItem', {
      orderId: order.id,
      itemId: order.items[0].id,
      qty: 1,
      reason: 'Left',
    });

    await waiter.executeCommand('releaseTable', { tableId: 'table-2' });

    expect(await business.getDocument('tables', 'table-2')).toMatchObject(FREE_TABLE);
  });

  test('rejects a table with an unpaid dish', async () => {
    const { waiter } = await createSeatedFixture();

    const result = waiter.executeCommand('releaseTable', { tableId: 'table-2' });

    await expect(result).rejects.toMatchObject({ code: 'table_occupied' });
  });
});

describe('closeTable', () => {
  const input = { tableId: 'table-2', reason: 'Guests left' };

  test('frees the table and records who closed it and why', async () => {
    const { business, manager, order } = await createSeatedFixture();

    await manager.executeCommand('closeTable', input);

    expect(await business.getDocument('tables', 'table-2')).toMatchObject(FREE_TABLE);
    expect(await business.getDocument('orders', order.id)).toMatchObject({
      isOpen: false,
      items: [{ voids: [{ reason: 'Guests left', employeeName: 'Saule' }] }],
    });
  });

  test('cancels an unconfirmed QR order', async () => {
    const { business, manager, placeGuestOrder } = await createSeatedFixture();
    const guestOrder = await placeGuestOrder('table-2', { tea: 1 });

    await manager.executeCommand('closeTable', input);

    expect(await business.getDocument('orders', guestOrder.id)).toMatchObject({ status: 'cancelled' });
    expect(await business.getDocument('tables', 'table-2')).toMatchObject({ unconfirmedOrderIds: [] });
  });

  test('records no revenue', async () => {
    const { business, manager } = await createSeatedFixture();
    await manager.executeCommand('openBill', { tableId: 'table-2' });

    await manager.executeCommand('closeTable', input);

    expect(await business.listDocuments('bills')).toEqual([]);
    expect(await business.listDocuments('salesSummaries')).toEqual([]);
  });

  test('rejects a waiter', async () => {
    const { waiter } = await createSeatedFixture();

    await expect(waiter.executeCommand('closeTable', input)).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
