import type { Allergen } from './menu';

export type OrderStatus = 'pending_confirm' | 'sent' | 'ready' | 'served' | 'cancelled';
export type OrderItemStage = 'new' | 'cooking' | 'ready' | 'served';

export interface OrderItemVoid {
  qty: number;
  reason: string;
  employeeId: string;
  employeeName: string;
  at: number;
}

/** Holds the dish's name, price and allergens as ordered, so that a menu edit never reprices a bill. */
export interface OrderItem {
  id: string;
  dishId: string;
  name: string;
  price: number;
  allergens: Allergen[];
  stationId: string;
  /** The quantity that remains after voids; 0 for a fully voided line. */
  qty: number;
  note: string | null;
  stage: OrderItemStage;
  readyAt: number | null;
  voids: OrderItemVoid[];
}

export interface Order {
  id: string;
  /** Restarts each business day. */
  number: number;
  source: 'qr' | 'staff' | 'delivery';
  status: OrderStatus;
  tableId: string | null;
  tableLabel: string | null;
  /** Null for a delivery, and for a QR order until it is confirmed. */
  tableSessionId: string | null;
  /** True until the order is cancelled, or is both paid and served. Bounds the live queries. */
  isOpen: boolean;
  isPaid: boolean;
  waiterId: string | null;
  /** Set once a waiter has taken or confirmed the order, for its bill lines. */
  waiterName?: string;
  courierId: string | null;
  items: OrderItem[];
  guestAllergy: string | null;
  comment: string | null;
  createdAt: number;
  /** When the order reached the kitchen. */
  sentAt: number | null;
}

/** Returns a confirmed order with `status` and `isOpen` derived from its items and `isPaid`. */
export function deriveOrderState(order: Order): Order {
  const status = getConfirmedOrderStatus(order.items);
  const isClosed = status === 'cancelled' || (status === 'served' && order.isPaid);
  return { ...order, status, isOpen: !isClosed };
}

function getConfirmedOrderStatus(items: OrderItem[]): OrderStatus {
  const stages = items.filter((item) => item.qty > 0).map((item) => item.stage);

  if (stages.length === 0) return 'cancelled';
  if (stages.every((stage) => stage === 'served')) return 'served';
  if (stages.every((stage) => stage === 'ready' || stage === 'served')) return 'ready';
  return 'sent';
}
