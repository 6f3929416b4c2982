import type { ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus } from '../../common/assignments';
import { listStaffWithPermission, notifyStaff } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { assignCourier, getDelivery } from './deliveryOrders';

export async function returnDelivery(context: CommandContext, input: ParsedInput<'returnDelivery'>): Promise<void> {
  const [delivery, couriers] = await Promise.all([
    getDelivery(context, input.deliveryId),
    listStaffWithPermission(context, 'orders.deliver'),
  ]);

  assertStatus(delivery, ['taken']);
  assertAssigneeOrManager(context, delivery.courierId);

  assignCourier(context, delivery.id, null, 'new');
  notifyStaff(
    context,
    { candidates: couriers, assigneeId: null },
    {
      type: 'orders.deliveryReturned',
      refId: delivery.id,
      params: { orderNumber: delivery.orderNumber, colleagueName: context.employee.name },
    },
  );
}
