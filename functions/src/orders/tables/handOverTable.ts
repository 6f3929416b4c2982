import { CommandError, getGroupLabel, type ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, getHandoverTarget } from '../../common/assignments';
import { notifyEmployee } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { listGroupCalls, listGroupOpenOrders, loadTableGroup } from './loadTableGroup';

/** Hands over the table's whole group, with its open orders and calls. */
export async function handOverTable(context: CommandContext, input: ParsedInput<'handOverTable'>): Promise<void> {
  const { transaction, collections } = context;
  const [group, { id: waiterId, name: waiterName }] = await Promise.all([
    loadTableGroup(context, input.tableId),
    getHandoverTarget(context, input.colleagueId, 'orders.serve'),
  ]);
  const [orders, calls] = await Promise.all([listGroupOpenOrders(context, group), listGroupCalls(context, group)]);
  const { root } = group;

  if (!root.tableSession) throw new CommandError('status_changed', `Table ${root.id} has no tableSession.`);
  assertAssigneeOrManager(context, root.waiterId);

  for (const table of group.tables) transaction.update(collections.tables.doc(table.id), { waiterId });
  for (const order of orders) transaction.update(collections.orders.doc(order.id), { waiterId, waiterName });
  for (const call of calls) {
    const assigneeId = call.status === 'taken' ? waiterId : null;
    transaction.update(collections.calls.doc(call.id), { waiterId, assigneeId });
  }
  notifyEmployee(context, waiterId, {
    type: 'orders.tableHandedOver',
    refId: root.id,
    params: { tableId: root.id, tableLabel: getGroupLabel(group), colleagueName: context.employee.name },
  });
}
