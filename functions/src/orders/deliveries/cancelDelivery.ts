import type { deliveryAbortSchema } from '@kezek/domain';
import type { z } from 'zod';
import type { BusinessContext } from '../../pipeline/context';
import { abortDelivery } from './abortDelivery';
import { getDeliveryOrder } from './deliveryOrders';

export async function cancelDelivery(
  context: BusinessContext,
  { deliveryId, reason }: z.output<typeof deliveryAbortSchema>,
): Promise<{ deliveryId: string }> {
  await abortDelivery(context, await getDeliveryOrder(context, deliveryId), { status: 'cancelled', reason });
  return { deliveryId };
}
