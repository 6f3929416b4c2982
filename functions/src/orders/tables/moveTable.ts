import {
  CommandError,
  getGroupAllergy,
  isBillableOrder,
  isGroupSeated,
  listUnconfirmedOrderIds,
  type ParsedInput,
} from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { listGroupCalls, listGroupOpenOrders, loadGroupWithOrders, loadTableGroup } from './loadTableGroup';
import { countSessionLines, deleteOpenBill, endGroupSessions, listSessionOrderIds } from './tableSessions';
import { clearUnconfirmedOrderIds } from './unconfirmedOrderIds';

/** Moves the session, open orders and call of a table or group to one free table. */
export async function moveTable(context: CommandContext, input: ParsedInput<'moveTable'>): Promise<void> {
  const { transaction, collections } = context;
  const [source, target] = await Promise.all([
    loadTableGroup(context, input.tableId),
    loadGroupWithOrders(context, input.targetTableId),
  ]);
  const [orders, [sourceCall], [targetCall]] = await Promise.all([
    listGroupOpenOrders(context, source),
    listGroupCalls(context, source),
    listGroupCalls(context, target),
  ]);

  if (isGroupSeated(target)) throw new CommandError('table_occupied', `Table ${input.targetTableId} is not free.`);
  if (!source.root.tableSession && orders.length === 0) {
    throw new CommandError('status_changed', `Table ${input.tableId} has no tableSession and no open order.`);
  }

  const destination = { tableId: target.root.id, tableLabel: target.root.label };
  const tableSession = source.root.tableSession && {
    ...source.root.tableSession,
    guestAllergy: getGroupAllergy(source),
    openBillId: null,
    mergedTableIds: [],
    orderIds: listSessionOrderIds(source.tables),
    lineCount: countSessionLines(source.tables),
  };

  deleteOpenBill(context, source);
  endGroupSessions(context, source);
  clearUnconfirmedOrderIds(context, source);
  transaction.update(collections.tables.doc(target.root.id), {
    waiterId: source.root.waiterId,
    tableSession,
    unconfirmedOrderIds: listUnconfirmedOrderIds(source.tables),
  });
  for (const order of orders) {
    const tableSessionId = tableSession && isBillableOrder(order) ? tableSession.id : order.tableSessionId;
    transaction.update(collections.orders.doc(order.id), { ...destination, tableSessionId });
  }
  // A table has at most one open call.
  if (sourceCall && !targetCall) transaction.update(collections.calls.doc(sourceCall.id), destination);
}
