import type { Order } from '../order';
import { isUnconfirmedOrder, listRemainingItems } from '../orderItems';
import type { BillLine } from './bill';

/** Keeps a bill below Firestore's document size limit. */
export const MAX_BILL_LINE_COUNT = 500;

interface Seller {
  id: string;
  name: string;
}

/** The lines of one order, without voided items, credited to `seller`. */
export function buildOrderBillLines(order: Order, seller: Seller): BillLine[] {
  return listRemainingItems(order).map(({ id, dishId, name, price, qty }) => ({
    orderId: order.id,
    orderNumber: order.number,
    itemId: id,
    dishId,
    name,
    price,
    qty,
    tableId: order.tableId,
    tableLabel: order.tableLabel,
    employeeId: seller.id,
    employeeName: seller.name,
  }));
}

export function isBillableOrder(order: Order): boolean {
  return !order.isPaid && !isUnconfirmedOrder(order) && order.status !== 'cancelled';
}

/**
 * What is left to pay for table `orders`, each line credited to its order's waiter.
 * Deactivating a waiter leaves their open orders with none; those are credited to `fallbackSeller`.
 */
export function buildBillLines(orders: readonly Order[], fallbackSeller: Seller): BillLine[] {
  return orders.filter(isBillableOrder).flatMap((order) => {
    const { waiterId: id, waiterName: name } = order;
    return buildOrderBillLines(order, id && name ? { id, name } : fallbackSeller);
  });
}

export function calculateBillTotal(lines: readonly Pick<BillLine, 'price' | 'qty'>[]): number {
  return lines.reduce((total, line) => total + line.price * line.qty, 0);
}

export function calculateUnpaidTotal(orders: readonly Order[]): number {
  return calculateBillTotal(orders.filter(isBillableOrder).flatMap((order) => order.items));
}
