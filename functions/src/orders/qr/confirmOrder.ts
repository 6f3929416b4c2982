import type { Order, OrderItem, ParsedInput, TableGroup } from '@kezek/domain';
import { listStaffWithPermission } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { buildOrderItems } from '../buildOrderItems';
import { getTableOrder, type TableOrder } from '../getTableOrder';
import { sendToKitchen } from '../sendToKitchen';
import { loadTableGroup } from '../tables/loadTableGroup';
import { removeUnconfirmedOrderId } from '../tables/unconfirmedOrderIds';
import { assertUnconfirmed } from './assertUnconfirmed';

/** A dish that the guest ordered keeps the price that they saw. */
function restoreOrderedPrices(items: OrderItem[], order: Order): OrderItem[] {
  const pricesByDishId = new Map(order.items.map((item) => [item.dishId, item.price]));
  return items.map((item) => ({ ...item, price: pricesByDishId.get(item.dishId) ?? item.price }));
}

/** Loads the order, with the waiter's edits applied, and its table group. */
async function loadOrderToConfirm(
  context: CommandContext,
  { orderId, editedContent }: ParsedInput<'confirmOrder'>,
): Promise<{ order: TableOrder; group: TableGroup }> {
  const order = await getTableOrder(context, orderId);
  assertUnconfirmed(order);

  // An unedited order is checked against the menu too, because a dish may have been stopped since.
  const { lines, guestAllergy, comment } = editedContent ?? { ...order, lines: order.items };
  const [group, menuItems] = await Promise.all([
    loadTableGroup(context, order.tableId),
    buildOrderItems(context, lines),
  ]);
  const items = editedContent ? restoreOrderedPrices(menuItems, order) : order.items;

  return { order: { ...order, items, guestAllergy, comment }, group };
}

export async function confirmOrder(context: CommandContext, input: ParsedInput<'confirmOrder'>): Promise<void> {
  const [{ order, group }, kitchenStaff] = await Promise.all([
    loadOrderToConfirm(context, input),
    listStaffWithPermission(context, 'orders.cook'),
  ]);

  sendToKitchen(context, order, group, kitchenStaff);
  removeUnconfirmedOrderId(context, order.tableId, order.id);
}
