import type { Delivery } from '@kezek/domain';
import type { BusinessContext } from '../../pipeline/context';
import { getDelivery } from './deliveryOrders';

type DeliveryProgress = Pick<Delivery, 'status' | 'isReady' | 'total' | 'courierName' | 'method' | 'reason'>;

export async function getDeliveryProgress(
  context: BusinessContext,
  { deliveryId }: { deliveryId: string },
): Promise<DeliveryProgress> {
  const { status, isReady, total, courierName, method, reason } = await getDelivery(context, deliveryId);
  return { status, isReady, total, courierName, method, reason };
}
