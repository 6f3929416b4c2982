import { CommandError } from '@kezek/domain';
import fc from 'fast-check';
import { createRestaurantFixture } from '../../../../tests/support/orderFixtures';

const TABLE_IDS = ['table-2', 'table-3', 'table-4', 'table-5'];
const PRICES = { soup: 150_000, lagman: 250_000, tea: 50_000 };
const EXPECTED_REFUSAL_CODES = [
  'bill_empty',
  'bill_paid',
  'status_changed',
  'table_occupied',
  'bill_changed',
  'not_found',
  'order_unconfirmed',
  'too_many_unconfirmed_orders',
];

const tableId = fc.constantFrom(...TABLE_IDS);
const qty = fc.integer({ min: 1, max: 3 });
const quantities = fc.dictionary(fc.constantFrom(...Object.keys(PRICES)), qty, { minKeys: 1 });
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('order'), tableId, quantities }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('guestOrder'), tableId, quantities }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('confirm', 'reject') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('void'), lineIndex: fc.nat(), qty }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('merge', 'move'), tableId, targetTableId: tableId }) },
  {
    weight: 5,
    arbitrary: fc.record({ type: fc.constantFrom('unmerge', 'pay', 'openBill', 'payEarlierBill'), tableId }),
  },
);

function ignoreExpectedRefusal(error) {
  if (!(error instanceof CommandError && EXPECTED_REFUSAL_CODES.includes(error.code))) throw error;
}

function buildExpectedLines(order, qtyByDishId) {
  return order.items.map(({ id, dishId }) => ({
    orderId: order.id,
    itemId: id,
    qty: qtyByDishId[dishId],
    price: PRICES[dishId],
  }));
}

/** Runs `steps`, then confirms every QR order and pays every table. Returns the unvoided lines. */
async function runSteps({ business, waiter, sendOrder, placeGuestOrder, payTable }, steps) {
  const expectedLines = [];
  const unconfirmedOrders = [];
  const openedBills = [];
  const stepHandlers = {
    async order(input) {
      expectedLines.push(...buildExpectedLines(await sendOrder(input.tableId, input.quantities), input.quantities));
    },
    async guestOrder(input) {
      const order = await placeGuestOrder(input.tableId, input.quantities);
      unconfirmedOrders.push({ orderId: order.id, lines: buildExpectedLines(order, input.quantities) });
    },
    async confirm() {
      for (const { orderId, lines } of unconfirmedOrders.splice(0)) {
        await waiter.executeCommand('confirmOrder', { orderId });
        expectedLines.push(...lines);
      }
    },
    async reject() {
      const order = unconfirmedOrders.pop();
      if (order) await waiter.executeCommand('rejectOrder', { orderId: order.orderId });
    },
    async openBill(input) {
      const { billId } = await waiter.executeCommand('openBill', input);
      openedBills.push(await business.getDocument('bills', billId));
    },
    async payEarlierBill() {
      const bill = openedBills.shift();
      if (bill) await waiter.executeCommand('payBill', { billId: bill.id, method: 'cash', expectedTotal: bill.total });
    },
    async void(input) {
      const line = expectedLines[input.lineIndex % expectedLines.length];
      if (!line) return;
      await waiter.executeCommand('voidOrderItem', { ...line, qty: input.qty, reason: 'Mistake' });
      line.qty -= input.qty;
    },
    merge: (input) => waiter.executeCommand('mergeTables', input),
    move: (input) => waiter.executeCommand('moveTable', input),
    unmerge: (input) => waiter.executeCommand('unmergeTables', input),
    pay: (input) => payTable(input.tableId),
  };

  const finalSteps = [{ type: 'confirm' }, ...TABLE_IDS.map((id) => ({ type: 'pay', tableId: id }))];
  for (const { type, ...input } of [...steps, ...finalSteps]) {
    await stepHandlers[type](input).catch(ignoreExpectedRefusal);
  }
  return expectedLines.filter((line) => line.qty > 0);
}

const formatLines = (lines) => lines.map((line) => `${line.itemId} ${line.qty} × ${line.price}`).sort();
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test('each billable line is paid exactly once, and analytics equal the paid bills', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 35 }), async (steps) => {
      const fixture = await createRestaurantFixture();

      const expectedLines = await runSteps(fixture, steps);

      const expectedRevenue = sumValues(expectedLines.map((line) => line.qty * line.price));
      const bills = await fixture.business.listDocuments('bills');
      const summaries = await fixture.business.listDocuments('salesSummaries');
      const tables = await fixture.business.listDocuments('tables');
      expect(tables.filter((table) => table.unconfirmedOrderIds?.length)).toEqual([]);
      expect(bills.filter((bill) => bill.status !== 'paid')).toEqual([]);
      expect(formatLines(bills.flatMap((bill) => bill.lines))).toEqual(formatLines(expectedLines));
      expect(sumValues(bills.map((bill) => bill.total))).toBe(expectedRevenue);
      expect(sumValues(summaries.map((summary) => summary.billCount))).toBe(bills.length);
      expect(sumValues(summaries.map((summary) => summary.revenue))).toBe(expectedRevenue);
      for (const dimension of ['dishes', 'tables', 'staff']) {
        const entries = summaries.flatMap((summary) => Object.values(summary[dimension]));
        expect(sumValues(entries.map((entry) => entry.revenue))).toBe(expectedRevenue);
      }
    }),
    { seed: 20_270_108, numRuns: 12 },
  );
}, 240_000);
