import { CommandError, type Call, type Order, type Table, type TableGroup } from '@kezek/domain';
import { listOpenCalls } from '../../calls/listOpenCalls';
import { getRequiredDocument, queryDocuments } from '../../database/documents';
import type { BusinessContext } from '../../pipeline/context';

export interface TableGroupWithOrders extends TableGroup {
  /** Open orders, oldest first, including prepaid ones that are not served yet. */
  orders: Order[];
}

export async function getActiveTable(context: BusinessContext, tableId: string): Promise<Table> {
  const table = await getRequiredDocument(context.transaction, context.collections.tables.doc(tableId));

  if (table.isArchived) throw new CommandError('not_found', `Table ${tableId} is archived.`);
  return table;
}

/** Loads the group that `tableId` belongs to, as its root or as a member. */
export async function loadTableGroup(context: BusinessContext, tableId: string): Promise<TableGroup> {
  const [table, members] = await Promise.all([
    getActiveTable(context, tableId),
    queryDocuments(context.transaction, context.collections.tables.where('mergedIntoId', '==', tableId)),
  ]);

  if (table.mergedIntoId) return loadTableGroup(context, table.mergedIntoId);
  return { root: table, tables: [table, ...members] };
}

export function listOpenOrders(context: BusinessContext, tableId: string): Promise<Order[]> {
  const query = context.collections.orders.where('tableId', '==', tableId).where('isOpen', '==', true);
  return queryDocuments(context.transaction, query);
}

/** Takes one round trip for a table that is not merged. */
export async function loadGroupWithOrders(context: BusinessContext, tableId: string): Promise<TableGroupWithOrders> {
  const [group, ownOrders] = await Promise.all([loadTableGroup(context, tableId), listOpenOrders(context, tableId)]);
  const otherTables = group.tables.filter((table) => table.id !== tableId);
  const otherOrders = await Promise.all(otherTables.map((table) => listOpenOrders(context, table.id)));
  const orders = [...ownOrders, ...otherOrders.flat()].sort((first, second) => first.createdAt - second.createdAt);

  return { ...group, orders };
}

export async function listGroupCalls(context: BusinessContext, group: TableGroup): Promise<Call[]> {
  const callsByTable = await Promise.all(group.tables.map((table) => listOpenCalls(context, table.id)));
  return callsByTable.flat();
}
