import type { Bill, BillLine } from '../bills/bill';

export const SALES_DIMENSIONS = ['dishes', 'tables', 'staff'] as const;
export type SalesDimension = (typeof SALES_DIMENSIONS)[number];

/** The key under which `tables` counts deliveries. No table id begins with an underscore. */
export const DELIVERY_SALES_KEY = '_delivery';

export interface SalesEntry {
  /** The name or label at the latest sale, so that it outlives the dish, table or employee. */
  name: string;
  revenue: number;
  /** Portions for a dish; bills for a table or an employee. */
  count: number;
}

/** Keyed by the id of the dish, table or employee. */
export type SalesBreakdown = Record<string, SalesEntry>;

interface BillTotals {
  revenue: number;
  billCount: number;
}

export type SalesTotals = BillTotals & Record<SalesDimension, SalesBreakdown>;

/** The paid bills of one business day, with `date` as its id; or one very long bill of that day, with the bill's id. */
export interface SalesSummary extends SalesTotals {
  id: string;
  date: string;
}

type KeyedSalesEntry = [id: string, entry: SalesEntry];

/** Adds up the entries that share an id; the last one supplies the name. */
function sumEntries(entries: KeyedSalesEntry[]): SalesBreakdown {
  const entriesById = new Map<string, SalesEntry>();

  for (const [id, { name, revenue, count }] of entries) {
    const previous = entriesById.get(id) ?? { revenue: 0, count: 0 };
    entriesById.set(id, { name, revenue: previous.revenue + revenue, count: previous.count + count });
  }
  return Object.fromEntries(entriesById);
}

function groupLines(lines: BillLine[], getKey: (line: BillLine) => [id: string, name: string]): SalesBreakdown {
  return sumEntries(
    lines.map((line) => {
      const [id, name] = getKey(line);
      return [id, { name, revenue: line.price * line.qty, count: line.qty }];
    }),
  );
}

function countAsOneBill(breakdown: SalesBreakdown): SalesBreakdown {
  return Object.fromEntries(Object.entries(breakdown).map(([id, entry]) => [id, { ...entry, count: 1 }]));
}

export function calculateBillSales({ lines, total }: Pick<Bill, 'lines' | 'total'>): SalesTotals {
  return {
    revenue: total,
    billCount: 1,
    dishes: groupLines(lines, (line) => [line.dishId, line.name]),
    tables: countAsOneBill(groupLines(lines, (line) => [line.tableId ?? DELIVERY_SALES_KEY, line.tableLabel ?? ''])),
    staff: countAsOneBill(groupLines(lines, (line) => [line.employeeId, line.employeeName])),
  };
}

export function sumBillTotals(totals: readonly BillTotals[]): BillTotals {
  return {
    revenue: totals.reduce((sum, { revenue }) => sum + revenue, 0),
    billCount: totals.reduce((sum, { billCount }) => sum + billCount, 0),
  };
}

/** Pass `totals` oldest first, so that each entry takes its latest name. */
export function sumSalesTotals(totals: readonly SalesTotals[]): SalesTotals {
  const sumDimension = (dimension: SalesDimension): SalesBreakdown =>
    sumEntries(totals.flatMap((total) => Object.entries(total[dimension])));

  return {
    ...sumBillTotals(totals),
    dishes: sumDimension('dishes'),
    tables: sumDimension('tables'),
    staff: sumDimension('staff'),
  };
}
