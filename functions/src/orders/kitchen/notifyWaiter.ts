import type { KitchenNotificationParams, Order, OrderItem, StaffProfile } from '@kezek/domain';
import { notifyStaff } from '../../common/notifications';
import type { BusinessContext } from '../../pipeline/context';

/** Notifies the order's waiter about one line. A delivery has no waiter. */
export function notifyWaiter(
  context: BusinessContext,
  waiters: StaffProfile[],
  type: keyof KitchenNotificationParams,
  { order, item }: { order: Order; item: OrderItem },
): void {
  const { tableId, tableLabel } = order;
  if (tableId === null) return;

  notifyStaff(
    context,
    { candidates: waiters, assigneeId: order.waiterId },
    { type, refId: order.id, params: { tableId, tableLabel, dishName: item.name, qty: item.qty } },
  );
}
