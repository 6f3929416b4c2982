import { CommandError, deriveOrderState, type OrderItem, type ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus } from '../../common/assignments';
import type { CommandContext } from '../../pipeline/context';
import { getDeliveryOrder, updateDelivery } from './deliveryOrders';

/** The dishes count as served from here on, so the kitchen can no longer recall them. */
export async function pickUpDelivery(context: CommandContext, input: ParsedInput<'pickUpDelivery'>): Promise<void> {
  const { delivery, order } = await getDeliveryOrder(context, input.deliveryId);

  assertStatus(delivery, ['taken']);
  assertAssigneeOrManager(context, delivery.courierId);
  if (order.status !== 'ready') {
    throw new CommandError('delivery_not_ready', `Order ${order.id} has status "${order.status}", expected "ready".`);
  }

  const items = order.items.map((item): OrderItem => ({ ...item, stage: 'served' }));
  context.transaction.set(context.collections.orders.doc(order.id), deriveOrderState({ ...order, items }));
  updateDelivery(context, delivery.id, { status: 'picked_up' });
}
