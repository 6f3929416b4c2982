import { CommandError, type Order } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export interface TableOrder extends Order {
  tableId: string;
  tableLabel: string;
}

/** Loads an order for a waiter's command, which never applies to a delivery. */
export async function getTableOrder(context: BusinessContext, orderId: string): Promise<TableOrder> {
  const order = await getRequiredDocument(context.transaction, context.collections.orders.doc(orderId));
  const { tableId, tableLabel } = order;

  if (tableId === null || tableLabel === null) {
    throw new CommandError('table_required', `Order ${order.id} has source "${order.source}" and no table.`);
  }
  return { ...order, tableId, tableLabel };
}
