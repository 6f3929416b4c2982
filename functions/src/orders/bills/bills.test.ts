import { buildLines, createRestaurantFixture } from '../../../../tests/support/orderFixtures';

/** Table 4 has an open bill of 4 000 tenge. */
async function createOpenBillFixture() {
  const fixture = await createRestaurantFixture();
  const order = await fixture.sendOrder('table-4', { soup: 1, lagman: 1 }, { guestAllergy: 'nuts' });
  const { billId } = await fixture.waiter.executeCommand('openBill', { tableId: 'table-4' });
  return { ...fixture, order, billId, payment: { billId, method: 'card', expectedTotal: 400_000 } };
}

test('keeps 2 × 1 500 at 3 000 after the menu price becomes 1 800', async () => {
  const { business, sendOrder, payTable } = await createRestaurantFixture();
  await sendOrder('table-4', { soup: 2 });

  await business.collections.dishes.doc('soup').update({ price: 180_000 });

  expect(await payTable('table-4')).toMatchObject({ total: 300_000 });
});

test('leaves a voided line out of the total', async () => {
  const { waiter, order, payTable } = await createOpenBillFixture();

  await waiter.executeCommand('voidOrderItem', {
    orderId: order.id,
    itemId: order.items[0].id,
    qty: 1,
    reason: 'Cold',
  });

  expect(await payTable('table-4')).toMatchObject({ total: 250_000, lines: [{ name: 'Lagman' }] });
});

test('keeps one open bill for a table', async () => {
  const { secondWaiter, billId } = await createOpenBillFixture();

  expect(await secondWaiter.executeCommand('openBill', { tableId: 'table-4' })).toEqual({ billId });
});

test('rejects a bill for a table with nothing to pay', async () => {
  const { waiter } = await createRestaurantFixture();

  await expect(waiter.executeCommand('openBill', { tableId: 'table-4' })).rejects.toMatchObject({ code: 'bill_empty' });
});

test('rejects payment while a QR order is unconfirmed', async () => {
  const { waiter, placeGuestOrder, payment } = await createOpenBillFixture();
  await placeGuestOrder('table-4', { tea: 1 });

  await expect(waiter.executeCommand('payBill', payment)).rejects.toMatchObject({ code: 'order_unconfirmed' });
});

test.each([
  ['confirmOrder', 450_000],
  ['rejectOrder', 400_000],
])('accepts payment once %s has settled the QR order', async (commandName, expectedTotal) => {
  const { waiter, placeGuestOrder, payTable } = await createOpenBillFixture();
  const guestOrder = await placeGuestOrder('table-4', { tea: 1 });

  await waiter.executeCommand(commandName, { orderId: guestOrder.id });

  expect(await payTable('table-4')).toMatchObject({ status: 'paid', total: expectedTotal });
});

test('bills an order that is sent at the same time as the payment exactly once', async () => {
  const { business, secondWaiter, sendOrder, payTable, payment } = await createOpenBillFixture();

  await Promise.allSettled([secondWaiter.executeCommand('payBill', payment), sendOrder('table-4', { tea: 1 })]);
  await payTable('table-4');

  const paidLines = (await business.listDocuments('bills')).flatMap(({ lines }) => lines);
  expect(paidLines.map(({ name }) => name).sort()).toEqual(['Lagman', 'Soup', 'Tea']);
});

test('accepts one payment when card and cash are sent at once', async () => {
  const { business, waiter, secondWaiter, payment } = await createOpenBillFixture();

  const results = await Promise.allSettled([
    waiter.executeCommand('payBill', payment),
    secondWaiter.executeCommand('payBill', { ...payment, method: 'cash' }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'bill_paid' } }]);
  expect(await business.listDocuments('salesSummaries')).toMatchObject([{ revenue: 400_000, billCount: 1 }]);
});

test('rejects payment of 4 000 after a colleague adds 500', async () => {
  const { waiter, secondWaiter, payment } = await createOpenBillFixture();
  await secondWaiter.executeCommand('sendOrder', { tableId: 'table-4', lines: buildLines({ tea: 1 }) });

  const result = waiter.executeCommand('payBill', payment);

  await expect(result).rejects.toMatchObject({ code: 'bill_changed', params: { total: 450_000 } });
});

test('starts a new bill with no earlier order or allergy for the next guests', async () => {
  const { waiter, sendOrder, payTable, payment } = await createOpenBillFixture();
  await waiter.executeCommand('payBill', payment);

  const nextOrder = await sendOrder('table-4', { tea: 1 });

  expect(nextOrder.guestAllergy).toBeNull();
  expect(await payTable('table-4')).toMatchObject({ total: 50_000, orderIds: [nextOrder.id] });
});

test('keeps a prepaid order open until it is served', async () => {
  const { business, waiter, order, setItemStages, payment } = await createOpenBillFixture();
  await waiter.executeCommand('payBill', payment);
  expect(await business.getDocument('orders', order.id)).toMatchObject({ isPaid: true, isOpen: true, status: 'sent' });
  await setItemStages(order.id, { soup: 'ready', lagman: 'ready' });

  await waiter.executeCommand('serveOrderItems', { orderId: order.id, itemIds: order.items.map(({ id }) => id) });

  expect(await business.getDocument('orders', order.id)).toMatchObject({ isOpen: false, status: 'served' });
});

test('leaves the table occupied when its bill is cancelled', async () => {
  const { business, waiter, billId } = await createOpenBillFixture();

  await waiter.executeCommand('cancelBill', { billId });

  expect(await business.listDocuments('bills')).toEqual([]);
  expect(await business.getDocument('tables', 'table-4')).toMatchObject({ tableSession: { openBillId: null } });
});

test('rejects cancelling a paid bill', async () => {
  const { waiter, billId, payment } = await createOpenBillFixture();
  await waiter.executeCommand('payBill', payment);

  await expect(waiter.executeCommand('cancelBill', { billId })).rejects.toMatchObject({ code: 'bill_paid' });
});

test('counts a bill paid at 01:30 in the previous day when the day starts at 05:00', async () => {
  const { business, sendOrder, payTable } = await createRestaurantFixture({ dayStartTime: '05:00' });
  await sendOrder('table-4', { soup: 1 });

  const bill = await payTable('table-4', Date.parse('2027-01-09T01:30:00+05:00'));

  expect(bill.businessDate).toBe('2027-01-08');
  expect(await business.listDocuments('salesSummaries')).toMatchObject([{ date: '2027-01-08', revenue: 150_000 }]);
});
