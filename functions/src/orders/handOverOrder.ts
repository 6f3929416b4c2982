import { CommandError, type ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, getHandoverTarget } from '../common/assignments';
import { notifyEmployee } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';
import { getTableOrder } from './getTableOrder';

export async function handOverOrder(context: CommandContext, input: ParsedInput<'handOverOrder'>): Promise<void> {
  const [order, colleague] = await Promise.all([
    getTableOrder(context, input.orderId),
    getHandoverTarget(context, input.colleagueId, 'orders.serve'),
  ]);

  if (!order.isOpen) throw new CommandError('status_changed', `Order ${order.id} is closed.`);
  assertAssigneeOrManager(context, order.waiterId);

  const { id, tableId, tableLabel, number: orderNumber } = order;
  context.transaction.update(context.collections.orders.doc(id), {
    waiterId: colleague.id,
    waiterName: colleague.name,
  });
  notifyEmployee(context, colleague.id, {
    type: 'orders.orderHandedOver',
    refId: id,
    params: { tableId, tableLabel, orderNumber, colleagueName: context.employee.name },
  });
}
