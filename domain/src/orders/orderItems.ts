import type { Dish } from './menu';
import type { Order, OrderItem, OrderItemVoid } from './order';

/** The items that are not fully voided. */
export function listRemainingItems(order: Order): OrderItem[] {
  return order.items.filter((item) => item.qty > 0);
}

export function listReadyItems(order: Order): OrderItem[] {
  return listRemainingItems(order).filter((item) => item.stage === 'ready');
}

/** When the longest-waiting ready dish was finished; null if none is waiting. */
export function getFirstReadyAt(order: Order): number | null {
  const instants = listReadyItems(order).map((item) => item.readyAt ?? order.createdAt);
  return instants.length > 0 ? Math.min(...instants) : null;
}

/** The unfinished items whose dish is one of `stoppedDishes`. */
export function listStoppedItems(order: Order, stoppedDishes: readonly Dish[]): OrderItem[] {
  return listRemainingItems(order).filter(
    ({ stage, dishId }) => (stage === 'new' || stage === 'cooking') && stoppedDishes.some(({ id }) => id === dishId),
  );
}

export function sumQuantities(lines: readonly { qty: number }[]): number {
  return lines.reduce((sum, line) => sum + line.qty, 0);
}

/** `2× Lagman, 1× Plov` */
export function formatOrderItems(items: readonly Pick<OrderItem, 'name' | 'qty'>[]): string {
  return items.map(({ qty, name }) => `${qty}× ${name}`).join(', ');
}

export function applyItemVoid(item: OrderItem, itemVoid: OrderItemVoid): OrderItem {
  return { ...item, qty: item.qty - itemVoid.qty, voids: [...item.voids, itemVoid] };
}

export function isUnconfirmedOrder(order: Order): boolean {
  return order.status === 'pending_confirm';
}
