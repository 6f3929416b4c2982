/** Runs from the guests' first order until it is paid or closed. */
export interface TableSession {
  id: string;
  startedAt: number;
  guestAllergy: string | null;
  openBillId: string | null;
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
