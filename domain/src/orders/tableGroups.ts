import type { Call } from '../calls';
import { compareNames } from '../core';
import { combineAllergyNotes } from './combineAllergyNotes';
import type { Order } from './order';
import { isUnconfirmedOrder } from './orderItems';
import type { Table } from './table';

export const MAX_GROUP_TABLE_COUNT = 20;

export type TableStatus = 'awaiting' | 'call' | 'bill' | 'occupied' | 'free';

/** Tables that share one bill. A table that is not merged is a group of one. */
export interface TableGroup {
  root: Table;
  /** Includes the root. */
  tables: Table[];
}

/** A group with its open orders, oldest first, and its open calls. */
export interface TableGroupState extends TableGroup {
  orders: Order[];
  calls: Call[];
}

/** Returns one entry for each root table, in label order. */
export function buildTableGroups(tables: Table[], openOrders: Order[], openCalls: Call[]): TableGroupState[] {
  const groups = tables
    .filter((table) => table.mergedIntoId === null)
    .sort((first, second) => compareNames(first.label, second.label))
    .map((root): TableGroupState => ({ root, tables: [], orders: [], calls: [] }));
  const groupsByRootId = new Map(groups.map((group) => [group.root.id, group]));
  const groupsByTableId = new Map<string | null, TableGroupState | undefined>(
    tables.map((table) => [table.id, groupsByRootId.get(table.mergedIntoId ?? table.id)]),
  );

  for (const table of tables) groupsByTableId.get(table.id)?.tables.push(table);
  for (const order of openOrders) groupsByTableId.get(order.tableId)?.orders.push(order);
  for (const call of openCalls) groupsByTableId.get(call.tableId)?.calls.push(call);
  return groups;
}

export function getTableStatus({ root, orders, calls }: TableGroupState): TableStatus {
  if (orders.some(isUnconfirmedOrder)) return 'awaiting';
  if (calls.length > 0) return 'call';
  if (root.tableSession?.openBillId) return 'bill';
  return root.tableSession ? 'occupied' : 'free';
}

/** True from the guests' first order, confirmed or not, until payment. */
export function isGroupSeated({ root, orders }: Pick<TableGroupState, 'root' | 'orders'>): boolean {
  return root.tableSession !== null || orders.some(isUnconfirmedOrder);
}

export function countSeatedTables(groups: TableGroupState[]): { seatedCount: number; tableCount: number } {
  return {
    seatedCount: groups.filter(isGroupSeated).flatMap((group) => group.tables).length,
    tableCount: groups.flatMap((group) => group.tables).length,
  };
}

/** `2+3` */
export function joinTableLabels(labels: readonly string[]): string {
  return [...labels].sort(compareNames).join('+');
}

export function getGroupLabel({ tables }: TableGroup): string {
  return joinTableLabels(tables.map((table) => table.label));
}

export function getGroupAllergy({ tables }: TableGroup): string | null {
  return combineAllergyNotes(tables.map((table) => table.tableSession?.guestAllergy));
}
