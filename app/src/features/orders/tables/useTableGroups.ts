import { buildTableGroups, type TableGroupState } from '@kezek/domain';
import { useMemo } from 'react';
import { combineQueries } from '../../../data/queries/combineQueries';
import type { LiveQuery } from '../../../data/queries/useLiveQuery';
import { useOpenCalls } from '../../../data/useOpenCalls';
import { useTables } from '../../../data/useTables';
import { useOpenOrders } from '../useOpenOrders';

export function useTableGroups(): LiveQuery<TableGroupState[]> {
  const tablesQuery = useTables();
  const ordersQuery = useOpenOrders();
  // Calls never load where that module is off, so the groups do not wait for them.
  const calls = useOpenCalls().data;

  return useMemo(
    () => combineQueries([tablesQuery, ordersQuery], (tables, orders) => buildTableGroups(tables, orders, calls ?? [])),
    [tablesQuery, ordersQuery, calls],
  );
}

/** The group that contains `tableId`; `data` is null if there is no such table. */
export function useTableGroup(tableId: string | undefined): LiveQuery<TableGroupState | null> {
  return combineQueries(
    [useTableGroups()],
    (groups) => groups.find((group) => group.tables.some((table) => table.id === tableId)) ?? null,
  );
}
