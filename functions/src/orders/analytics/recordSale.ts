import { calculateBillSales, getBusinessDate, type Bill, type SalesBreakdown } from '@kezek/domain';
import { FieldValue, type WithFieldValue } from 'firebase-admin/firestore';
import type { BusinessContext } from '../../pipeline/context';

function buildIncrements(breakdown: SalesBreakdown): WithFieldValue<SalesBreakdown> {
  return Object.fromEntries(
    Object.entries(breakdown).map(([id, { name, revenue, count }]) => [
      id,
      { name, revenue: FieldValue.increment(revenue), count: FieldValue.increment(count) },
    ]),
  );
}

/** Adds `paidBill` to the current business day's summary. It only writes, so it adds no read to a payment. */
export function recordSale(context: BusinessContext, paidBill: Bill): void {
  // In a merge, an empty map replaces the stored one.
  if (paidBill.lines.length === 0) return;

  const date = getBusinessDate(context.nowMs, context.business);
  const sales = calculateBillSales(paidBill);

  context.transaction.set(
    context.collections.salesSummaries.doc(date),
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
