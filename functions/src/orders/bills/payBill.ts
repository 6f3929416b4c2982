import {
  CommandError,
  deriveOrderState,
  getBusinessDate,
  isBillableOrder,
  type Bill,
  type ParsedInput,
} from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { recordSale } from '../analytics/recordSale';
import { loadGroupWithOrders } from '../tables/loadTableGroup';
import { endGroupSessions } from '../tables/tableSessions';
import { buildBillContent } from './buildBillContent';
import { getOpenBill } from './getOpenBill';

/** `expectedTotal` is the amount that the waiter saw; the payment is refused if the orders add up to another. */
export async function payBill(context: CommandContext, input: ParsedInput<'payBill'>): Promise<void> {
  const { transaction, collections, nowMs } = context;
  const { bill, tableId } = await getOpenBill(context, input.billId);
  const group = await loadGroupWithOrders(context, tableId);
  const content = buildBillContent(context, group);

  if (content.total !== input.expectedTotal) {
    throw new CommandError(
      'bill_changed',
      `Bill ${bill.id} totals ${content.total}, expected ${input.expectedTotal}.`,
      {
        total: content.total,
      },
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
  for (const order of group.orders.filter(isBillableOrder)) {
    transaction.set(collections.orders.doc(order.id), deriveOrderState({ ...order, isPaid: true }));
  }
  endGroupSessions(context, group);
  recordSale(context, paidBill);
}
