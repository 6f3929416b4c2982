/** Runs from the guests' first confirmed order, or from a merge, until it is paid or closed. */
export interface TableSession {
  id: string;
  startedAt: number;
  guestAllergy: string | null;
  /** Set only on the root table of a group. */
  openBillId: string | null;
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
  isArchived: boolean;
}
