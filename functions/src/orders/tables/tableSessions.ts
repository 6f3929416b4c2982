import {
  CommandError,
  getSessionIndex,
  MAX_BILL_LINE_COUNT,
  MAX_TEXT_LENGTH,
  type Table,
  type TableGroup,
  type TableSession,
} from '@kezek/domain';
import type { BusinessContext } from '../../pipeline/context';

/** Returns the session of `table`, or a new, unsaved one if the table is free. */
export function getOrStartSession(context: BusinessContext, table: Table): TableSession {
  return (
    table.tableSession ?? {
      id: context.collections.tables.doc().id,
      startedAt: context.nowMs,
      guestAllergy: null,
      openBillId: null,
      mergedTableIds: [],
      orderIds: [],
      lineCount: 0,
    }
  );
}

export function listSessionOrderIds(tables: Table[]): string[] {
  return tables.flatMap((table) => table.tableSession?.orderIds ?? []);
}

export function countSessionLines(tables: Table[]): number {
  return tables.reduce((sum, table) => sum + (table.tableSession?.lineCount ?? 0), 0);
}

export function assertBillLineCount(lineCount: number): void {
  if (lineCount > MAX_BILL_LINE_COUNT) {
    throw new CommandError('bill_too_long', `The bill would have ${lineCount} lines, above ${MAX_BILL_LINE_COUNT}.`, {
      maximum: MAX_BILL_LINE_COUNT,
    });
  }
}

/** Notes accumulate over a session and are copied to each of its orders. */
export function assertAllergyLength(combinedAllergy: string | null): void {
  if (combinedAllergy && combinedAllergy.length > MAX_TEXT_LENGTH) {
    throw new CommandError('input_too_large', `guestAllergy would have ${combinedAllergy.length} characters.`, {
      field: 'guestAllergy',
      maximum: MAX_TEXT_LENGTH,
    });
  }
}

/** The caller clears `openBillId`, in its own write to the root table. */
export function deleteOpenBill(context: BusinessContext, { root }: TableGroup): void {
  const billId = root.tableSession?.openBillId;
  if (billId) context.transaction.delete(context.collections.bills.doc(billId));
}

export function endTableSession(context: BusinessContext, table: Table): void {
  if (!table.tableSession) return;

  context.transaction.update(context.collections.tables.doc(table.id), {
    waiterId: null,
    mergedIntoId: null,
    tableSession: null,
    sessionIndex: getSessionIndex(table) + 1,
  });
}

/** Frees and unmerges every table of the group. */
export function endGroupSessions(context: BusinessContext, { tables }: TableGroup): void {
  for (const table of tables) endTableSession(context, table);
}
