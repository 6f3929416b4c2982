import type { Coordinates } from '../../core';
import type { PaymentMethod } from '../bills/bill';

/** Staff mark a delivery `failed`; only the platform makes it `cancelled`. */
export type DeliveryStatus = 'new' | 'taken' | 'picked_up' | 'delivered' | 'failed' | 'cancelled';

export const OPEN_DELIVERY_STATUSES: DeliveryStatus[] = ['new', 'taken', 'picked_up'];

/** The part of a delivery order that only couriers and managers may read. Its id is the order's. */
export interface Delivery {
  id: string;
  orderNumber: number;
  status: DeliveryStatus;
  /** True once the kitchen has finished every dish, so that the list needs no order documents. */
  isReady: boolean;
  total: number;
  clientName: string | null;
  clientPhone: string;
  address: string;
  coordinates: Coordinates | null;
  courierId: string | null;
  courierName: string | null;
  createdAt: number;
  closedAt: number | null;
  method: PaymentMethod | null;
  /** Why it failed or was cancelled. */
  reason: string | null;
}

export interface DeliveryNotificationParams {
  'orders.deliveryCreated': { orderNumber: number; dishCount: number; total: number };
  'orders.deliveryReady': { orderNumber: number };
  'orders.deliveryHandedOver': { orderNumber: number; colleagueName: string };
  'orders.deliveryReturned': { orderNumber: number; colleagueName: string };
  'orders.deliveryAborted': { orderNumber: number; reason: string };
}

export type DeliveryStage = 'cooking' | 'ready' | Exclude<DeliveryStatus, 'new' | 'taken'>;

/** Where the food is, whether or not a courier has taken the delivery. */
export function getDeliveryStage({ status, isReady }: Delivery): DeliveryStage {
  if (status !== 'new' && status !== 'taken') return status;
  return isReady ? 'ready' : 'cooking';
}

/** The employee's own deliveries, then unclaimed ones, then colleagues'; each part oldest first. */
export function sortDeliveries(deliveries: readonly Delivery[], employeeId: string): Delivery[] {
  function getRank({ courierId }: Delivery): number {
    if (courierId === employeeId) return 0;
    return courierId === null ? 1 : 2;
  }

  return [...deliveries].sort(
    (first, second) => getRank(first) - getRank(second) || first.createdAt - second.createdAt,
  );
}

/** The amount that the couriers of `deliveries` received in cash. */
export function sumCollectedCash(deliveries: readonly Delivery[]): number {
  return deliveries.filter(({ method }) => method === 'cash').reduce((sum, { total }) => sum + total, 0);
}
