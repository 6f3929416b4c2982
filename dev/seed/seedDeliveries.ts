import { newDeliverySchema } from '@kezek/domain';
import { createDelivery } from '../../functions/src/orders/deliveries/createDelivery';
import { cookOrder } from '../fixtures/cookOrder';
import { DELIVERY_REQUESTS } from './deliveryRequests';
import type { SeedContext } from './SeedContext';

/** One delivery is on the way, one waits for a courier, and one has just reached the kitchen. */
export async function seedDeliveries({ business, staff, getPastInstant }: SeedContext): Promise<void> {
  async function addDelivery(request: unknown, minutesAgo: number): Promise<string> {
    const receipt = await business.runTransaction(
      (context) => createDelivery(context, newDeliverySchema.parse(request)),
      getPastInstant(minutesAgo),
    );
    return receipt.deliveryId;
  }

  const deliveryId = await addDelivery(DELIVERY_REQUESTS.dostyk, 34);
  const readyDeliveryId = await addDelivery(DELIVERY_REQUESTS.kabanbay, 21);
  await staff.courier.executeCommand('takeDelivery', { deliveryId }, { nowMs: getPastInstant(32) });
  await Promise.all([
    cookOrder(business, staff.manager, deliveryId, getPastInstant(12)),
    cookOrder(business, staff.manager, readyDeliveryId, getPastInstant(3)),
    addDelivery(DELIVERY_REQUESTS.abay, 1),
  ]);
  await staff.courier.executeCommand('pickUpDelivery', { deliveryId }, { nowMs: getPastInstant(9) });

  const earlierNotifications = await business.collections.notifications
    .where('refId', 'in', [deliveryId, readyDeliveryId])
    .get();
  await business.setDocuments(
    'notifications',
    earlierNotifications.docs.map((document) => ({ ...document.data(), read: true })),
  );
}
