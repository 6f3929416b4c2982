import {
  CommandError,
  deriveOrderState,
  getBusinessDate,
  isBillableOrder,
  type Bill,
  type Order,
  type ParsedInput,
  type Table,
} from '@kezek/domain';
import { getDocumentsByIds } from '../../database/getDocumentsByIds';
import type { CommandContext } from '../../pipeline/context';
import { recordSale } from '../analytics/recordSale';
import { listUnpaidOrderIds } from '../tables/loadTableGroup';
import { endTableSession } from '../tables/tableSessions';
import { buildBillContent } from './buildBillContent';
import { getOpenBill } from './getOpenBill';

/** A change to a group deletes its open bill, so `tableIds` is current. Only orders added since need a second read. */
async function loadBilledTables(
  { transaction, collections }: CommandContext,
  { tableIds, orderIds }: Bill,
): Promise<{ tables: Table[]; orders: Order[] }> {
  const [tables, billedOrders] = await Promise.all([
    getDocumentsByIds(transaction, collections.tables, tableIds),
    getDocumentsByIds(transaction, collections.orders, orderIds),
  ]);
  const otherOrderIds = listUnpaidOrderIds(tables).filter((orderId) => !orderIds.includes(orderId));
  const otherOrders = await getDocumentsByIds(transaction, collections.orders, otherOrderIds);

  return { tables, orders: [...billedOrders, ...otherOrders] };
}

/** `expectedTotal` is the amount that the waiter saw; the payment is refused if the orders add up to another. */
export async function payBill(context: CommandContext, input: ParsedInput<'payBill'>): Promise<void> {
  const { transaction, collections, nowMs } = context;
  const { bill } = await getOpenBill(context, input.billId);
  const { tables, orders } = await loadBilledTables(context, bill);
  const content = buildBillContent(context, { tables, orders });

  if (content.total !== input.expectedTotal) {
    throw new CommandError(
      'bill_changed',
      `Bill ${bill.id} totals ${content.total}, expected ${input.expectedTotal}.`,
      { total: content.total },
    );
  }

  const paidBill = {
    ...bill,
    ...content,
    status: 'paid',
    method: input.method,
    paidAt: nowMs,
    paidByName: context.employee.name,
    businessDate: getBusinessDate(nowMs, context.business),
  } satisfies Bill;

  transaction.set(collections.bills.doc(bill.id), paidBill);
  for (const order of orders.filter(isBillableOrder)) {
    transaction.set(collections.orders.doc(order.id), deriveOrderState({ ...order, isPaid: true }));
  }
  for (const table of tables) endTableSession(context, table);
  recordSale(context, paidBill);
}
