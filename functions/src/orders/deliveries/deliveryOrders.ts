import type { Delivery, DeliveryStatus, Order } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { BusinessContext } from '../../pipeline/context';

export interface DeliveryOrder {
  delivery: Delivery;
  order: Order;
}

export function getDelivery(context: BusinessContext, deliveryId: string): Promise<Delivery> {
  return getRequiredDocument(context.transaction, context.collections.deliveries.doc(deliveryId));
}

export async function getDeliveryOrder(context: BusinessContext, deliveryId: string): Promise<DeliveryOrder> {
  const [delivery, order] = await Promise.all([
    getDelivery(context, deliveryId),
    getRequiredDocument(context.transaction, context.collections.orders.doc(deliveryId)),
  ]);
  return { delivery, order };
}

/** Writes both documents, because the security rules read `courierId` from each. */
export function assignCourier(
  { transaction, collections }: BusinessContext,
  deliveryId: string,
  courier: { id: string; name: string } | null,
  status: DeliveryStatus,
): void {
  const courierId = courier?.id ?? null;

  transaction.update(collections.deliveries.doc(deliveryId), { status, courierId, courierName: courier?.name ?? null });
  transaction.update(collections.orders.doc(deliveryId), { courierId });
}

export function updateDelivery(context: BusinessContext, deliveryId: string, changes: Partial<Delivery>): void {
  context.transaction.update(context.collections.deliveries.doc(deliveryId), changes);
}
