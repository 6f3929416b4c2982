import {
  CommandError,
  listUnconfirmedOrderIds,
  type Call,
  type Order,
  type Table,
  type TableGroup,
} from '@kezek/domain';
import { listOpenCalls } from '../../calls/listOpenCalls';
import { getRequiredDocument, queryDocuments } from '../../database/documents';
import { getDocumentsByIds } from '../../database/getDocumentsByIds';
import type { BusinessContext } from '../../pipeline/context';
import { listSessionOrderIds } from './tableSessions';

export interface TableGroupWithOrders extends TableGroup {
  /** The orders of `listUnpaidOrderIds`. */
  orders: Order[];
}

export async function getActiveTable(context: BusinessContext, tableId: string): Promise<Table> {
  const table = await getRequiredDocument(context.transaction, context.collections.tables.doc(tableId));

  if (table.isArchived) throw new CommandError('not_found', `Table ${tableId} is archived.`);
  return table;
}

/** Loads the group that `tableId` belongs to, as its root or as a member. A table that is not merged costs one read. */
export async function loadTableGroup(context: BusinessContext, tableId: string): Promise<TableGroup> {
  const table = await getActiveTable(context, tableId);
  if (table.mergedIntoId) return loadTableGroup(context, table.mergedIntoId);

  const memberIds = table.tableSession?.mergedTableIds ?? [];
  const members = await getDocumentsByIds(context.transaction, context.collections.tables, memberIds);
  return { root: table, tables: [table, ...members] };
}

/** The orders of the current sessions, cancelled ones included, and the unconfirmed QR orders. */
export function listUnpaidOrderIds(tables: Table[]): string[] {
  return [...listSessionOrderIds(tables), ...listUnconfirmedOrderIds(tables)];
}

export async function loadGroupWithOrders(context: BusinessContext, tableId: string): Promise<TableGroupWithOrders> {
  const { transaction, collections } = context;
  const group = await loadTableGroup(context, tableId);
  return {
    ...group,
    orders: await getDocumentsByIds(transaction, collections.orders, listUnpaidOrderIds(group.tables)),
  };
}

/** Includes prepaid orders that are not served yet, which belong to no current session. */
export function listGroupOpenOrders(context: BusinessContext, { tables }: TableGroup): Promise<Order[]> {
  const tableIds = tables.map((table) => table.id);
  const query = context.collections.orders.where('tableId', 'in', tableIds).where('isOpen', '==', true);
  return queryDocuments(context.transaction, query);
}

export async function listGroupCalls(context: BusinessContext, group: TableGroup): Promise<Call[]> {
  const callsByTable = await Promise.all(group.tables.map((table) => listOpenCalls(context, table.id)));
  return callsByTable.flat();
}
