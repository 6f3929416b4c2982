import {
  formatOrderItems,
  hasPermission,
  isOnShift,
  selectRecipients,
  type Order,
  type OrderItem,
  type StaffProfile,
} from '@kezek/domain';
import { notifyEmployee } from '../common/notifications';
import type { BusinessContext } from '../pipeline/context';

/** Managers may work every station, but are alerted only for one that has no cook on shift. */
function selectStationRecipients(context: BusinessContext, staff: StaffProfile[], stationId: string): StaffProfile[] {
  const cooks = staff.filter(
    (profile) => profile.roles.includes('cook') && [stationId, null].includes(profile.stationId),
  );
  const managers = staff.filter((employee) => hasPermission({ business: context.business, employee }, 'orders.manage'));
  const hasCookOnShift = cooks.some((cook) => isOnShift(context, cook));

  return selectRecipients(context, hasCookOnShift ? cooks : [...new Set([...cooks, ...managers])], null);
}

function groupItemsByRecipient(
  context: BusinessContext,
  staff: StaffProfile[],
  items: OrderItem[],
): Map<string, OrderItem[]> {
  const itemsByEmployeeId = new Map<string, OrderItem[]>();

  for (const item of items) {
    for (const { id } of selectStationRecipients(context, staff, item.stationId)) {
      itemsByEmployeeId.set(id, [...(itemsByEmployeeId.get(id) ?? []), item]);
    }
  }
  return itemsByEmployeeId;
}

/** Writes one notification for each cook, with their dishes. `kitchenStaff` has the permission `orders.cook`. */
export function notifyStationsOfOrder(context: BusinessContext, kitchenStaff: StaffProfile[], order: Order): void {
  for (const [employeeId, items] of groupItemsByRecipient(context, kitchenStaff, order.items)) {
    notifyEmployee(context, employeeId, {
      type: 'orders.sentToStation',
      refId: order.id,
      params: { orderNumber: order.number, tableLabel: order.tableLabel, dishes: formatOrderItems(items) },
    });
  }
}

/** Each of `voidedItems` has the voided quantity as its `qty`. */
export function notifyStationsOfVoid(
  context: BusinessContext,
  kitchenStaff: StaffProfile[],
  { order, voidedItems, reason }: { order: Order; voidedItems: OrderItem[]; reason: string },
): void {
  for (const [employeeId, items] of groupItemsByRecipient(context, kitchenStaff, voidedItems)) {
    notifyEmployee(context, employeeId, {
      type: 'orders.itemsVoided',
      refId: order.id,
      params: { orderNumber: order.number, tableLabel: order.tableLabel, dishes: formatOrderItems(items), reason },
    });
  }
}
