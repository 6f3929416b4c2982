import { createHash } from 'node:crypto';
import {
  addDays,
  calculateBillSales,
  calculateBillTotal,
  getBusinessDate,
  getIsoWeekday,
  sumSalesTotals,
  type BillLine,
  type SalesSummary,
  type SalesTotals,
} from '@kezek/domain';
import { DEMO_DISHES } from './menu';
import type { SeedContext } from './SeedContext';

const HISTORY_DAY_COUNT = 60;
/** From Monday to Sunday. */
const BILL_COUNTS_BY_WEEKDAY = [22, 25, 27, 31, 46, 52, 38];
/** Null stands for a delivery. */
const TABLE_LABELS = ['4', null, '10', '1', '6', '12', '2', '3', '8', '7', '5', '9', '11', '13', '14', '15'];

/** A number in [0, 1) that depends only on `key`, so that every run seeds the same history. */
function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

/** Earlier items are chosen more often. */
function selectItem<Item>(items: readonly Item[], key: string): Item {
  return items[Math.floor(hashToFraction(key) ** 1.5 * items.length)] as Item;
}

function buildBillSales({ waiter, secondWaiter, allRoles, courier }: SeedContext['staff'], key: string): SalesTotals {
  const tableLabel = selectItem(TABLE_LABELS, `${key}/table`);
  const employee = tableLabel === null ? courier : selectItem([waiter, secondWaiter, allRoles], `${key}/employee`);
  const lineCount = selectItem([3, 2, 4, 5, 6], `${key}/lineCount`);

  const lines = Array.from({ length: lineCount }, (_, index): BillLine => {
    const itemId = `${key}/${index}`;
    const { id: dishId, name, price } = selectItem(DEMO_DISHES, `${itemId}/dish`);
    return {
      orderId: key,
      orderNumber: 1,
      itemId,
      dishId,
      name,
      price,
      qty: selectItem([1, 1, 2, 3], `${itemId}/qty`),
      tableId: tableLabel && `table-${tableLabel}`,
      tableLabel,
      employeeId: employee.id,
      employeeName: employee.name,
    };
  });
  return calculateBillSales({ lines, total: calculateBillTotal(lines) });
}

/** Writes the daily summaries of the `dayCount` days before today, without the bills behind them. */
export async function seedSalesHistory(
  { business, staff, nowMs }: SeedContext,
  dayCount = HISTORY_DAY_COUNT,
): Promise<void> {
  const today = getBusinessDate(nowMs, business.data);

  const summaries = Array.from({ length: dayCount }, (_, dayIndex): SalesSummary => {
    const date = addDays(today, -1 - dayIndex);
    const billCount = (BILL_COUNTS_BY_WEEKDAY[getIsoWeekday(date) - 1] ?? 0) + Math.floor(8 * hashToFraction(date));
    const bills = Array.from({ length: billCount }, (_, billIndex) => buildBillSales(staff, `${date}/${billIndex}`));
    return { id: date, date, ...sumSalesTotals(bills) };
  });
  await business.setDocuments('salesSummaries', summaries);
}
