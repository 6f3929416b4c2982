import { calculateUnpaidTotal } from './bills/billLines';
import { listReadyItems, sumQuantities } from './orderItems';
import { getGroupLabel, getTableStatus, type TableGroupState, type TableStatus } from './tableGroups';

export const TABLE_FILTERS = ['all', 'assigned', 'attention'] as const;
export type TableFilter = (typeof TABLE_FILTERS)[number];

/** What the tables grid shows for one group. Every field is a primitive, so an unchanged tile is not re-rendered. */
export interface TableSummary {
  /** The root table's id. */
  id: string;
  label: string;
  status: TableStatus;
  orderCount: number;
  readyDishCount: number;
  hasCall: boolean;
  unpaidTotal: number;
  /** The employee holds the table or one of its orders. */
  isAssigned: boolean;
}

export function summarizeTableGroup(group: TableGroupState, employeeId: string): TableSummary {
  const { root, orders, calls } = group;

  return {
    id: root.id,
    label: getGroupLabel(group),
    status: getTableStatus(group),
    orderCount: orders.length,
    readyDishCount: sumQuantities(orders.flatMap(listReadyItems)),
    hasCall: calls.length > 0,
    unpaidTotal: calculateUnpaidTotal(orders),
    isAssigned: [root, ...orders].some(({ waiterId }) => waiterId === employeeId),
  };
}

export function filterTableSummaries(summaries: TableSummary[], filter: TableFilter): TableSummary[] {
  if (filter === 'all') return summaries;
  if (filter === 'assigned') return summaries.filter((summary) => summary.isAssigned);
  return summaries.filter(({ status, readyDishCount }) => readyDishCount > 0 || !['occupied', 'free'].includes(status));
}
