import { CommandError } from '@kezek/domain';
import fc from 'fast-check';
import { createRestaurantFixture } from '../../../../tests/support/orderFixtures';

const TABLE_IDS = ['table-2', 'table-3', 'table-4', 'table-5'];
const PRICES = { soup: 150_000, lagman: 250_000, tea: 50_000 };
const EXPECTED_REFUSAL_CODES = ['bill_empty', 'bill_paid', 'status_changed', 'table_occupied'];

const tableId = fc.constantFrom(...TABLE_IDS);
const qty = fc.integer({ min: 1, max: 3 });
const quantities = fc.dictionary(fc.constantFrom(...Object.keys(PRICES)), qty, { minKeys: 1 });
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('order'), tableId, quantities }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('void'), lineIndex: fc.nat(), qty }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('merge', 'move'), tableId, targetTableId: tableId }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('unmerge', 'pay'), tableId }) },
);

function ignoreExpectedRefusal(error) {
  if (!(error instanceof CommandError && EXPECTED_REFUSAL_CODES.includes(error.code))) throw error;
}

/** Runs `steps`, then pays every table. Returns the lines that were ordered, less the accepted voids. */
async function runSteps({ waiter, sendOrder, payTable }, steps) {
  const expectedLines = [];
  const stepHandlers = {
    async order(input) {
      const order = await sendOrder(input.tableId, input.quantities);
      for (const { id: itemId, dishId } of order.items) {
        expectedLines.push({ orderId: order.id, itemId, dishId, qty: input.quantities[dishId], price: PRICES[dishId] });
      }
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

  for (const { type, ...input } of [...steps, ...TABLE_IDS.map((id) => ({ type: 'pay', tableId: id }))]) {
    await stepHandlers[type](input).catch(ignoreExpectedRefusal);
  }
  return expectedLines.filter((line) => line.qty > 0);
}

const formatLines = (lines) => lines.map((line) => `${line.itemId} ${line.qty} × ${line.price}`).sort();
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test('each billable line is paid exactly once, and analytics equal the paid bills', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
      const fixture = await createRestaurantFixture();

      const expectedLines = await runSteps(fixture, steps);

      const expectedRevenue = sumValues(expectedLines.map((line) => line.qty * line.price));
      const bills = await fixture.business.listDocuments('bills');
      const summaries = await fixture.business.listDocuments('salesSummaries');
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
