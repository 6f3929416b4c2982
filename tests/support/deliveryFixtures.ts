import { DAY_MS, getTimeOfDay, newDeliverySchema } from '@kezek/domain';
import { cookOrder } from '../../dev/fixtures/cookOrder';
import { createDelivery } from '../../functions/src/orders/deliveries/createDelivery';
import { buildLines, createRestaurantFixture } from './orderFixtures';

/** Totals 3 500 ₸. */
export const DELIVERY_REQUEST = {
  clientName: 'Asel',
  clientPhone: '8 (701) 555-01-41',
  address: 'Dostyk Ave 89',
  coordinates: { lat: 43.2408, lng: 76.9572 },
  lines: buildLines({ soup: 2, tea: 1 }),
};

/** A restaurant with two couriers, in the middle of its business day. */
export async function createCourierFixture() {
  const fixture = await createRestaurantFixture({ dayStartTime: getTimeOfDay(Date.now() - DAY_MS / 2, 'Asia/Almaty') });
  const [courier, secondCourier] = await Promise.all([
    fixture.business.addEmployee({ roles: ['courier'], name: 'Daniyar' }),
    fixture.business.addEmployee({ roles: ['courier'], name: 'Nurlan' }),
  ]);
  return { ...fixture, courier, secondCourier };
}

export async function createNewDeliveryFixture(overrides = {}) {
  const fixture = await createCourierFixture();
  const input = newDeliverySchema.parse({ ...DELIVERY_REQUEST, ...overrides });
  const { deliveryId } = await fixture.business.runTransaction((context) => createDelivery(context, input));
  return { ...fixture, deliveryId, cookDelivery: () => cookOrder(fixture.business, fixture.manager, deliveryId) };
}

export async function createTakenDeliveryFixture(overrides = {}) {
  const fixture = await createNewDeliveryFixture(overrides);
  await fixture.courier.executeCommand('takeDelivery', { deliveryId: fixture.deliveryId });
  return fixture;
}

export async function createPickedUpDeliveryFixture(overrides = {}) {
  const fixture = await createTakenDeliveryFixture(overrides);
  await fixture.cookDelivery();
  await fixture.courier.executeCommand('pickUpDelivery', { deliveryId: fixture.deliveryId });
  return fixture;
}
