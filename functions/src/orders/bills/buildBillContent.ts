import { buildBillLines, calculateBillTotal, CommandError, isUnconfirmedOrder, type Bill } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import type { TableGroupWithOrders } from '../tables/loadTableGroup';

type BillContent = Pick<Bill, 'tableIds' | 'tableLabels' | 'orderIds' | 'lines' | 'total'>;

/** Computes what a group owes. Refuses while a QR order is unconfirmed, or if there is nothing to pay. */
export function buildBillContent(context: CommandContext, { root, tables, orders }: TableGroupWithOrders): BillContent {
  const lines = buildBillLines(orders, context.employee);

  if (orders.some(isUnconfirmedOrder)) {
    throw new CommandError('order_unconfirmed', `Table ${root.id} has an order with status "pending_confirm".`);
  }
  if (lines.length === 0) throw new CommandError('bill_empty', `Table ${root.id} has no billable line.`);

  return {
    tableIds: tables.map((table) => table.id),
    tableLabels: tables.map((table) => table.label),
    orderIds: [...new Set(lines.map((line) => line.orderId))],
    lines,
    total: calculateBillTotal(lines),
  };
}
