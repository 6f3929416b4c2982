/** Runs from the guests' first confirmed order, or from a merge, until it is paid or closed. */
export interface TableSession {
  id: string;
  startedAt: number;
  guestAllergy: string | null;
  /** Set only on the root table of a group. */
  openBillId: string | null;
  /** On the root table, the other tables of its group; otherwise empty. */
  mergedTableIds: string[];
  /** The orders sent so far, cancelled ones included, so that a bill needs no query. */
  orderIds: string[];
  /** The order lines sent so far, voided ones included. Bounds the size of the bill. */
  lineCount: number;
}

export interface Table {
  id: string;
  label: string;
  waiterId: string | null;
  /** The root table of the group; a root has null. */
  mergedIntoId: string | null;
  tableSession: TableSession | null;
  /** How many sessions have ended at this table. Read it with `getSessionIndex`. */
  sessionIndex?: number;
  /** The QR orders that wait for a waiter. Absent until the table's first. */
  unconfirmedOrderIds?: string[];
  isArchived: boolean;
}

/** Identifies the table's current session or, if the table is free, its next. */
export function getSessionIndex(table: Table): number {
  return table.sessionIndex ?? 0;
}

export function listUnconfirmedOrderIds(tables: Table[]): string[] {
  return tables.flatMap((table) => table.unconfirmedOrderIds ?? []);
}
