import { OPEN_DELIVERY_STATUSES, type ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus, getHandoverTarget } from '../../common/assignments';
import { notifyEmployee } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { assignCourier, getDelivery } from './deliveryOrders';

/** A manager may also hand over an unclaimed delivery, which assigns it. */
export async function handOverDelivery(context: CommandContext, input: ParsedInput<'handOverDelivery'>): Promise<void> {
  const [delivery, colleague] = await Promise.all([
    getDelivery(context, input.deliveryId),
    getHandoverTarget(context, input.colleagueId, 'orders.deliver'),
  ]);

  assertStatus(delivery, OPEN_DELIVERY_STATUSES);
  assertAssigneeOrManager(context, delivery.courierId);

  assignCourier(context, delivery.id, colleague, delivery.status === 'new' ? 'taken' : delivery.status);
  notifyEmployee(context, colleague.id, {
    type: 'orders.deliveryHandedOver',
    refId: delivery.id,
    params: { orderNumber: delivery.orderNumber, colleagueName: context.employee.name },
  });
}
