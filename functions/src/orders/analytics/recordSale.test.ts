import { createRestaurantFixture } from '../../../../tests/support/orderFixtures';
import { recordSale } from './recordSale';

test.each([
  ['2027-03-06T01:30:00+05:00', '2027-03-05'],
  ['2027-03-06T05:00:00+05:00', '2027-03-06'],
])('counts a bill paid at %s under %s when the day starts at 05:00', async (paidAt, date) => {
  const { business, sendOrder, payTable } = await createRestaurantFixture({ dayStartTime: '05:00' });
  await sendOrder('table-4', { soup: 1 });

  await payTable('table-4', Date.parse(paidAt));

  expect(await business.listDocuments('salesSummaries')).toMatchObject([{ date, revenue: 150_000 }]);
});

test("adds simultaneous payments to one day's summary", async () => {
  const { business, sendOrder, payTable } = await createRestaurantFixture();
  const paidAt = Date.parse('2027-03-05T20:00:00+05:00');
  await sendOrder('table-2', { soup: 2, tea: 1 });
  await sendOrder('table-3', { soup: 1 });

  await Promise.all([payTable('table-2', paidAt), payTable('table-3', paidAt)]);

  expect(await business.getDocument('salesSummaries', '2027-03-05')).toMatchObject({
    revenue: 500_000,
    billCount: 2,
    dishes: { soup: { name: 'Soup', revenue: 450_000, count: 3 }, tea: { revenue: 50_000, count: 1 } },
    tables: { 'table-2': { name: '2', revenue: 350_000, count: 1 }, 'table-3': { revenue: 150_000, count: 1 } },
  });
});

test("credits the order's waiter when a manager takes the payment", async () => {
  const { business, waiter, manager, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-4', { soup: 1, tea: 1 });
  const { billId } = await manager.executeCommand('openBill', { tableId: 'table-4' });

  await manager.executeCommand('payBill', { billId, method: 'cash', expectedTotal: 200_000 });

  const [summary] = await business.listDocuments('salesSummaries');
  expect(summary.staff).toEqual({ [waiter.id]: { name: 'Aigerim', revenue: 200_000, count: 1 } });
});

// With one table and one waiter, 247 dishes take exactly 500 increments.
test.each([
  [247, '2027-03-05'],
  [248, 'banquet'],
])('records a bill of %i different dishes in the summary "%s"', async (dishCount, id) => {
  const { business } = await createRestaurantFixture();
  const line = { name: 'Dish', price: 100, qty: 1, tableId: 'table-4', employeeId: 'waiter', employeeName: 'Aigerim' };
  const lines = Array.from({ length: dishCount }, (_, index) => ({ ...line, dishId: `dish-${index}` }));
  const bill = { id: 'banquet', lines, total: 100 * dishCount };

  await business.runTransaction(async (context) => recordSale(context, bill), Date.parse('2027-03-05T20:00:00+05:00'));

  expect(await business.listDocuments('salesSummaries')).toMatchObject([
    { id, date: '2027-03-05', billCount: 1, dishes: { 'dish-246': { revenue: 100, count: 1 } } },
  ]);
});
