import {
  calculateBillSales,
  getBusinessDate,
  SALES_DIMENSIONS,
  type Bill,
  type SalesBreakdown,
  type SalesTotals,
} from '@kezek/domain';
import { FieldValue, type WithFieldValue } from 'firebase-admin/firestore';
import type { BusinessContext } from '../../pipeline/context';

/** Firestore's limit on field transforms for one document in one transaction. */
const MAX_INCREMENT_COUNT = 500;

/** The totals and each entry take two increments: a revenue and a count. */
function countIncrements(sales: SalesTotals): number {
  return 2 * (1 + SALES_DIMENSIONS.flatMap((dimension) => Object.keys(sales[dimension])).length);
}

function buildIncrements(breakdown: SalesBreakdown): WithFieldValue<SalesBreakdown> {
  return Object.fromEntries(
    Object.entries(breakdown).map(([id, { name, revenue, count }]) => [
      id,
      { name, revenue: FieldValue.increment(revenue), count: FieldValue.increment(count) },
    ]),
  );
}

/** Adds `paidBill` to the current business day's sales. It only writes, so it adds no read to a payment. */
export function recordSale(context: BusinessContext, paidBill: Bill): void {
  // In a merge, an empty map replaces the stored one.
  if (paidBill.lines.length === 0) return;

  const { transaction, collections } = context;
  const date = getBusinessDate(context.nowMs, context.business);
  const sales = calculateBillSales(paidBill);

  if (countIncrements(sales) > MAX_INCREMENT_COUNT) {
    transaction.create(collections.salesSummaries.doc(paidBill.id), { id: paidBill.id, date, ...sales });
    return;
  }

  transaction.set(
    collections.salesSummaries.doc(date),
    {
      id: date,
      date,
      revenue: FieldValue.increment(sales.revenue),
      billCount: FieldValue.increment(sales.billCount),
      dishes: buildIncrements(sales.dishes),
      tables: buildIncrements(sales.tables),
      staff: buildIncrements(sales.staff),
    },
    { merge: true },
  );
}
