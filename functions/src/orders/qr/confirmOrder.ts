import type { Order, OrderItem, ParsedInput } from '@kezek/domain';
import { listStaffWithPermission } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { buildOrderItems } from '../buildOrderItems';
import { getTableOrder } from '../getTableOrder';
import { sendToKitchen } from '../sendToKitchen';
import { loadTableGroup } from '../tables/loadTableGroup';
import { assertUnconfirmed } from './assertUnconfirmed';

/** A dish that the guest ordered keeps the price that they saw. */
function restoreOrderedPrices(items: OrderItem[], order: Order): OrderItem[] {
  const pricesByDishId = new Map(order.items.map((item) => [item.dishId, item.price]));
  return items.map((item) => ({ ...item, price: pricesByDishId.get(item.dishId) ?? item.price }));
}

export async function confirmOrder(context: CommandContext, input: ParsedInput<'confirmOrder'>): Promise<void> {
  const [order, kitchenStaff] = await Promise.all([
    getTableOrder(context, input.orderId),
    listStaffWithPermission(context, 'orders.cook'),
  ]);
  assertUnconfirmed(order);

  // An unedited order is checked against the menu too, because a dish may have been stopped since.
  const { lines, guestAllergy, comment } = input.editedContent ?? { ...order, lines: order.items };
  const [group, menuItems] = await Promise.all([
    loadTableGroup(context, order.tableId),
    buildOrderItems(context, lines),
  ]);
  const items = input.editedContent ? restoreOrderedPrices(menuItems, order) : order.items;

  sendToKitchen(context, { ...order, items, guestAllergy, comment }, group, kitchenStaff);
}
