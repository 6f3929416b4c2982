import { createHash } from 'node:crypto';
import {
  addDays,
  calculateBillSales,
  calculateBillTotal,
  getBusinessDate,
  getBusinessDayBounds,
  getIsoWeekday,
  sumSalesTotals,
  type Bill,
  type BillLine,
  type SalesSummary,
} from '@kezek/domain';
import { saveDailyNumber } from '../../functions/src/database/dailyNumbers';
import { DEMO_DISHES } from './menu';
import type { SeedContext } from './SeedContext';

const PAST_DAY_COUNT = 60;
const TODAY_BILL_COUNT = 14;
const PAYMENT_INTERVAL_MINUTES = 17;
/** From Monday to Sunday. */
const BILL_COUNTS_BY_WEEKDAY = [22, 25, 27, 31, 46, 52, 38];
/** Null stands for a delivery. */
const TABLE_LABELS = ['4', null, '10', '1', '6', '12', '2', '3', '8', '7', '5', '9', '11', '13', '14', '15'];

type UndatedBill = Omit<Bill, 'createdAt' | 'paidAt'>;

/** A number in [0, 1) that depends only on `key`, so that every run seeds the same history. */
function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

/** Earlier items are selected more often. */
function selectItem<Item>(items: readonly Item[], key: string): Item {
  return items[Math.floor(hashToFraction(key) ** 1.5 * items.length)] as Item;
}

function buildPaidBill({ staff }: SeedContext, businessDate: string, orderNumber: number): UndatedBill {
  const id = `${businessDate}-${orderNumber}`;
  const tableLabel = selectItem(TABLE_LABELS, `${id}/table`);
  const tableId = tableLabel && `table-${tableLabel}`;
  const seller = tableId
    ? selectItem([staff.waiter, staff.secondWaiter, staff.allRoles], `${id}/seller`)
    : staff.courier;
  const dishes = new Set(
    Array.from({ length: selectItem([3, 2, 4, 5, 6], id) }, (_, index) => selectItem(DEMO_DISHES, `${id}/${index}`)),
  );

  const lines = [...dishes].map(({ id: dishId, name, price }): BillLine => ({
    orderId: id,
    orderNumber,
    itemId: dishId,
    dishId,
    name,
    price,
    qty: selectItem([1, 1, 2, 3], `${id}/${dishId}`),
    tableId,
    tableLabel,
    employeeId: seller.id,
    employeeName: seller.name,
  }));
  return {
    id,
    tableIds: tableId ? [tableId] : [],
    tableLabels: tableLabel ? [tableLabel] : [],
    orderIds: [id],
    lines,
    total: calculateBillTotal(lines),
    status: 'paid',
    method: selectItem(['card', 'transfer', 'cash'], `${id}/method`),
    paidByName: seller.name,
    businessDate,
  };
}

function buildPaidBills(context: SeedContext, date: string, billCount: number): UndatedBill[] {
  return Array.from({ length: billCount }, (_, index) => buildPaidBill(context, date, index + 1));
}

function buildSummary(date: string, bills: UndatedBill[]): SalesSummary {
  return { id: date, date, ...sumSalesTotals(bills.map(calculateBillSales)) };
}

/** Writes the summaries of the `dayCount` days before today. No screen shows the bills behind them. */
export async function seedPastSales(context: SeedContext, dayCount: number): Promise<void> {
  const today = getBusinessDate(context.nowMs, context.business.data);

  const summaries = Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(today, -1 - dayIndex);
    const billCount = (BILL_COUNTS_BY_WEEKDAY[getIsoWeekday(date) - 1] ?? 0) + Math.floor(8 * hashToFraction(date));
    return buildSummary(date, buildPaidBills(context, date, billCount));
  });
  await context.business.setDocuments('salesSummaries', summaries);
}

async function seedTodaySales(context: SeedContext): Promise<void> {
  const { business, nowMs, getPastInstant } = context;
  const today = getBusinessDate(nowMs, business.data);
  const { startMs } = getBusinessDayBounds(today, business.data);

  const bills = buildPaidBills(context, today, TODAY_BILL_COUNT).map((bill, index) => {
    const paidAt = Math.max(startMs, getPastInstant((TODAY_BILL_COUNT - index) * PAYMENT_INTERVAL_MINUTES));
    return { ...bill, createdAt: paidAt, paidAt };
  });
  await Promise.all([
    business.setDocuments('bills', bills),
    business.setDocuments('salesSummaries', [buildSummary(today, bills)]),
    business.runTransaction((transactionContext) => saveDailyNumber(transactionContext, 'orders', bills.length), nowMs),
  ]);
}

/** Runs before the other order seeds, which continue today's order numbers and summary. */
export async function seedSalesHistory(context: SeedContext): Promise<void> {
  await Promise.all([seedPastSales(context, PAST_DAY_COUNT), seedTodaySales(context)]);
}
