import type { Order, OrderItem } from './order';

export const MAX_UNCONFIRMED_ORDER_COUNT = 3;

/** The response of the guest route `POST /orders`. */
export interface GuestOrderReceipt {
  orderToken: string;
  number: number;
}

/** The response of the guest route `GET /orders/:orderToken`. */
export interface GuestOrderProgress extends Pick<Order, 'number' | 'status' | 'isPaid' | 'createdAt'> {
  items: Pick<OrderItem, 'name' | 'qty' | 'price' | 'stage'>[];
  total: number;
}
