import {
  createCourierFixture,
  createPickedUpDeliveryFixture,
  createTakenDeliveryFixture,
  DELIVERY_REQUEST,
} from '../../../../tests/support/deliveryFixtures';
import { createPlatformClient, httpApi } from '../../../../tests/support/httpApi';

async function createPlatformFixture(createFixture = createCourierFixture) {
  const fixture = await createFixture();
  return { ...fixture, platform: await createPlatformClient(fixture.business) };
}

describe('POST /deliveries', () => {
  test('prices the order from the menu and normalizes the phone number', async () => {
    const { business, platform } = await createPlatformFixture();

    const { body } = await platform.post('/deliveries', DELIVERY_REQUEST);

    expect(await business.getDocument('deliveries', body.deliveryId)).toMatchObject({
      status: 'new',
      total: 350_000,
      clientPhone: '+77015550141',
    });
  });

  test("keeps the client's details out of the order that cooks read", async () => {
    const { business, platform } = await createPlatformFixture();

    const { body } = await platform.post('/deliveries', DELIVERY_REQUEST);

    expect(JSON.stringify(await business.getDocument('orders', body.deliveryId))).not.toMatch(/Dostyk|7015550141/);
  });

  test('notifies the station and the couriers', async () => {
    const { cook, courier, platform } = await createPlatformFixture();

    await platform.post('/deliveries', DELIVERY_REQUEST);

    expect(await cook.listNotifications()).toMatchObject([{ type: 'orders.sentToStation' }]);
    expect(await courier.listNotifications()).toMatchObject([{ type: 'orders.deliveryCreated' }]);
  });

  test('creates one delivery for a repeated Idempotency-Key', async () => {
    const { business, platform } = await createPlatformFixture();

    await platform.post('/deliveries', DELIVERY_REQUEST, 'order-1');
    await platform.post('/deliveries', DELIVERY_REQUEST, 'order-1');

    expect(await business.listDocuments('deliveries')).toHaveLength(1);
  });

  test('rejects a request with no API key', async () => {
    const response = await httpApi.post('/api/v1/deliveries').send(DELIVERY_REQUEST);

    expect(response.status).toBe(401);
  });

  test('rejects a stopped dish', async () => {
    const { cook, platform } = await createPlatformFixture();
    await cook.executeCommand('setDishStop', { dishId: 'soup', onStop: true });

    const response = await platform.post('/deliveries', DELIVERY_REQUEST);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'dish_unavailable' } } });
  });

  test.each([
    [{ clientPhone: '555' }, 'invalid_phone'],
    [{ address: '  ' }, 'invalid_input'],
    [{ coordinates: { lat: 43 } }, 'invalid_input'],
    [{ lines: [] }, 'invalid_input'],
    [{ lines: [{ dishId: 'pizza', qty: 1 }] }, 'not_found'],
  ])('rejects %j with %s', async (overrides, code) => {
    const { platform } = await createPlatformFixture();

    const { body } = await platform.post('/deliveries', { ...DELIVERY_REQUEST, ...overrides });

    expect(body.error.code).toBe(code);
  });
});

describe('POST /deliveries/:deliveryId/cancel', () => {
  test('notifies the cook and the courier', async () => {
    const { cook, courier, deliveryId, platform } = await createPlatformFixture(createTakenDeliveryFixture);

    await platform.post(`/deliveries/${deliveryId}/cancel`, { reason: 'Ordered twice' });

    expect((await cook.listNotifications()).at(-1)).toMatchObject({ type: 'orders.itemsVoided' });
    expect((await courier.listNotifications()).at(-1)).toMatchObject({ params: { reason: 'Ordered twice' } });
  });

  test('rejects a delivered order', async () => {
    const { courier, deliveryId, platform } = await createPlatformFixture(createPickedUpDeliveryFixture);
    await courier.executeCommand('completeDelivery', { deliveryId, method: 'cash' });

    const { body } = await platform.post(`/deliveries/${deliveryId}/cancel`, { reason: 'Ordered twice' });

    expect(body.error.code).toBe('status_changed');
  });
});

test('GET /deliveries/:deliveryId reports the status and the courier', async () => {
  const { deliveryId, platform } = await createPlatformFixture(createPickedUpDeliveryFixture);

  const { body } = await platform.get(`/deliveries/${deliveryId}`);

  expect(body).toMatchObject({ status: 'picked_up', courierName: 'Daniyar' });
});

test('GET /dishes omits an archived dish', async () => {
  const { business, platform } = await createPlatformFixture();
  await business.collections.dishes.doc('soup').update({ isArchived: true });

  const { body } = await platform.get('/dishes');

  expect(body.dishes.map(({ id }) => id).sort()).toEqual(['beetroot', 'kazy', 'lagman', 'tea']);
});
