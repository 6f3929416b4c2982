import { CommandError, isBillableOrder, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { loadGroupWithOrders } from './loadTableGroup';
import { deleteOpenBill, endGroupSessions } from './tableSessions';

/** Frees a table that has nothing to pay, for example after every dish was voided. */
export async function releaseTable(context: CommandContext, input: ParsedInput<'releaseTable'>): Promise<void> {
  const group = await loadGroupWithOrders(context, input.tableId);

  if (group.orders.some(isBillableOrder)) {
    throw new CommandError('table_occupied', `Table ${input.tableId} has unpaid orders.`);
  }

  deleteOpenBill(context, group);
  endGroupSessions(context, group);
}
