import type { Order } from '@kezek/domain';
import { listStaffWithPermission, notifyStaff } from '../../common/notifications';
import type { BusinessContext } from '../../pipeline/context';
import { updateDelivery } from './deliveryOrders';

/** Call it when the kitchen changes `order.status`. A courier collects all dishes at once, so only the last notifies. */
export async function updateDeliveryReadiness(context: BusinessContext, order: Order): Promise<void> {
  const isReady = order.status === 'ready';

  updateDelivery(context, order.id, { isReady });
  if (!isReady) return;

  notifyStaff(
    context,
    { candidates: await listStaffWithPermission(context, 'orders.deliver'), assigneeId: order.courierId },
    { type: 'orders.deliveryReady', refId: order.id, params: { orderNumber: order.number } },
  );
}
