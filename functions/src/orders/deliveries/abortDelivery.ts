import {
  applyItemVoid,
  deriveOrderState,
  hasPermission,
  OPEN_DELIVERY_STATUSES,
  selectRecipients,
} from '@kezek/domain';
import { assertStatus } from '../../common/assignments';
import { listStaffWithPermission, notifyEmployee } from '../../common/notifications';
import type { BusinessContext } from '../../pipeline/context';
import { notifyStationsOfVoid } from '../notifyStations';
import { updateDelivery, type DeliveryOrder } from './deliveryOrders';

/** The `employeeId` of a void that the platform made. */
const PLATFORM_ACTOR_ID = 'platform';

interface AbortDetails {
  status: 'failed' | 'cancelled';
  reason: string;
}

/** Closes a delivery with no payment: voids its lines, and notifies the stations, the courier and the managers. */
export async function abortDelivery(
  context: BusinessContext,
  { delivery, order }: DeliveryOrder,
  { status, reason }: AbortDetails,
): Promise<void> {
  const { business, nowMs } = context;
  const kitchenStaff = await listStaffWithPermission(context, 'orders.cook');

  assertStatus(delivery, OPEN_DELIVERY_STATUSES);

  const actor = context.employee ?? { id: PLATFORM_ACTOR_ID, name: business.name };
  const items = order.items.map((item) =>
    applyItemVoid(item, { qty: item.qty, reason, employeeId: actor.id, employeeName: actor.name, at: nowMs }),
  );
  context.transaction.set(context.collections.orders.doc(order.id), deriveOrderState({ ...order, items }));
  updateDelivery(context, delivery.id, { status, reason, closedAt: nowMs });

  const voidedItems = order.items.filter((item) => item.stage !== 'served');
  notifyStationsOfVoid(context, kitchenStaff, { order, voidedItems, reason });

  const managers = kitchenStaff.filter((employee) => hasPermission({ business, employee }, 'orders.manage'));
  const recipientIds = new Set(selectRecipients(context, managers, null).map(({ id }) => id));
  if (delivery.courierId) recipientIds.add(delivery.courierId);
  for (const employeeId of recipientIds) {
    notifyEmployee(context, employeeId, {
      type: 'orders.deliveryAborted',
      refId: delivery.id,
      params: { orderNumber: delivery.orderNumber, reason },
    });
  }
}
