import {
  buildBillLines,
  calculateBillTotal,
  CommandError,
  isUnconfirmedOrder,
  type Bill,
  type Order,
  type Table,
} from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';

type BillContent = Pick<Bill, 'tableIds' | 'tableLabels' | 'orderIds' | 'lines' | 'total'>;

/** Computes what `tables` owe. Refuses while a QR order is unconfirmed, or if there is nothing to pay. */
export function buildBillContent(
  context: CommandContext,
  { tables, orders }: { tables: Table[]; orders: Order[] },
): BillContent {
  const tableIds = tables.map((table) => table.id);
  const sortedOrders = [...orders].sort((first, second) => first.createdAt - second.createdAt);
  const lines = buildBillLines(sortedOrders, context.employee);

  if (orders.some(isUnconfirmedOrder)) {
    throw new CommandError(
      'order_unconfirmed',
      `Tables ${tableIds.join(', ')} have an order with status "pending_confirm".`,
    );
  }
  if (lines.length === 0) throw new CommandError('bill_empty', `Tables ${tableIds.join(', ')} have no billable line.`);

  return {
    tableIds,
    tableLabels: tables.map((table) => table.label),
    orderIds: [...new Set(lines.map((line) => line.orderId))],
    lines,
    total: calculateBillTotal(lines),
  };
}
