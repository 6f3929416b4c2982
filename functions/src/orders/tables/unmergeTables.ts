import { CommandError, getGroupAllergy, isBillableOrder, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { loadGroupWithOrders } from './loadTableGroup';
import { deleteOpenBill, endTableSession } from './tableSessions';

/** Each table keeps the orders that were placed at it; one with nothing to pay becomes free. */
export async function unmergeTables(context: CommandContext, input: ParsedInput<'unmergeTables'>): Promise<void> {
  const group = await loadGroupWithOrders(context, input.tableId);

  if (group.tables.length === 1) throw new CommandError('status_changed', `Table ${input.tableId} is not merged.`);

  // A note given for the group does not say at which table the guest sits.
  const guestAllergy = getGroupAllergy(group);

  deleteOpenBill(context, group);
  for (const table of group.tables) {
    const { id, tableSession } = table;

    if (tableSession && group.orders.some((order) => order.tableId === id && isBillableOrder(order))) {
      context.transaction.update(context.collections.tables.doc(id), {
        mergedIntoId: null,
        tableSession: { ...tableSession, guestAllergy, openBillId: null, mergedTableIds: [] },
      });
    } else {
      endTableSession(context, table);
    }
  }
}
