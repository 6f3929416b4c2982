import { CommandError, getGroupAllergy, MAX_GROUP_TABLE_COUNT, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { loadTableGroup } from './loadTableGroup';
import {
  assertAllergyLength,
  assertBillLineCount,
  countSessionLines,
  deleteOpenBill,
  getOrStartSession,
} from './tableSessions';

/** Points every table in the group of `tableId` at the root of `targetTableId`, so no chain or cycle can form. */
export async function mergeTables(context: CommandContext, input: ParsedInput<'mergeTables'>): Promise<void> {
  const [source, target] = await Promise.all([
    loadTableGroup(context, input.tableId),
    loadTableGroup(context, input.targetTableId),
  ]);
  if (source.root.id === target.root.id) return;

  const tables = [...target.tables, ...source.tables];
  if (tables.length > MAX_GROUP_TABLE_COUNT) {
    throw new CommandError('input_too_large', `The group would have ${tables.length} tables.`, {
      maximum: MAX_GROUP_TABLE_COUNT,
    });
  }
  assertAllergyLength(getGroupAllergy({ root: target.root, tables }));
  assertBillLineCount(countSessionLines(tables));

  const memberIds = tables.filter((table) => table !== target.root).map((table) => table.id);

  deleteOpenBill(context, source);
  deleteOpenBill(context, target);
  for (const table of tables) {
    const isRoot = table === target.root;
    context.transaction.update(context.collections.tables.doc(table.id), {
      mergedIntoId: isRoot ? null : target.root.id,
      waiterId: target.root.waiterId ?? source.root.waiterId ?? context.employee.id,
      tableSession: { ...getOrStartSession(context, table), openBillId: null, mergedTableIds: isRoot ? memberIds : [] },
    });
  }
}
