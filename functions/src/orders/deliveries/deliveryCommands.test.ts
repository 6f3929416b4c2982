import {
  createNewDeliveryFixture,
  createPickedUpDeliveryFixture,
  createTakenDeliveryFixture,
} from '../../../../tests/support/deliveryFixtures';

describe('assigning a delivery', () => {
  test('accepts one of two simultaneous takeDelivery commands', async () => {
    const { courier, secondCourier, deliveryId } = await createNewDeliveryFixture();

    const results = await Promise.allSettled(
      [courier, secondCourier].map((employee) => employee.executeCommand('takeDelivery', { deliveryId })),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_taken']);
  });

  test('lets a colleague take a returned delivery', async () => {
    const { business, courier, secondCourier, deliveryId } = await createTakenDeliveryFixture();
    await courier.executeCommand('returnDelivery', { deliveryId });

    await secondCourier.executeCommand('takeDelivery', { deliveryId });

    expect(await business.getDocument('deliveries', deliveryId)).toMatchObject({ courierName: 'Nurlan' });
  });

  test('moves the order with a handed-over delivery', async () => {
    const { business, courier, secondCourier, deliveryId } = await createPickedUpDeliveryFixture();

    await courier.executeCommand('handOverDelivery', { deliveryId, colleagueId: secondCourier.id });

    expect(await business.getDocument('orders', deliveryId)).toMatchObject({ courierId: secondCourier.id });
    expect(await business.getDocument('deliveries', deliveryId)).toMatchObject({ status: 'picked_up' });
  });

  test('lets a manager assign an unclaimed delivery', async () => {
    const { business, manager, courier, deliveryId } = await createNewDeliveryFixture();

    await manager.executeCommand('handOverDelivery', { deliveryId, colleagueId: courier.id });

    expect(await business.getDocument('deliveries', deliveryId)).toMatchObject({ status: 'taken' });
    expect((await courier.listNotifications()).at(-1)).toMatchObject({ type: 'orders.deliveryHandedOver' });
  });

  test('rejects a handover to a cook', async () => {
    const { courier, cook, deliveryId } = await createTakenDeliveryFixture();

    const result = courier.executeCommand('handOverDelivery', { deliveryId, colleagueId: cook.id });

    await expect(result).rejects.toMatchObject({ code: 'colleague_unavailable' });
  });

  test.each([
    ['returnDelivery', {}, createTakenDeliveryFixture],
    ['pickUpDelivery', {}, createTakenDeliveryFixture],
    ['failDelivery', { reason: 'No answer' }, createTakenDeliveryFixture],
    ['completeDelivery', { method: 'cash' }, createPickedUpDeliveryFixture],
  ])("rejects %s on a colleague's delivery", async (name, input, createFixture) => {
    const { secondCourier, deliveryId } = await createFixture();

    const result = secondCourier.executeCommand(name, { deliveryId, ...input });

    await expect(result).rejects.toMatchObject({ code: 'not_assignee' });
  });
});

describe('picking up', () => {
  test('notifies only its courier, once, when the last dish is ready', async () => {
    const { business, courier, cookDelivery } = await createTakenDeliveryFixture();

    await cookDelivery();

    const notifications = await business.listDocuments('notifications');
    expect(notifications.filter(({ type }) => type.endsWith('Ready'))).toMatchObject([
      { type: 'orders.deliveryReady', employeeId: courier.id },
    ]);
  });

  test('clears isReady when the kitchen recalls a dish', async () => {
    const { business, cook, deliveryId, cookDelivery } = await createTakenDeliveryFixture();
    await cookDelivery();
    const { items } = await business.getDocument('orders', deliveryId);

    await cook.executeCommand('revertOrderItem', { orderId: deliveryId, itemId: items[0].id, fromStage: 'ready' });

    expect(await business.getDocument('deliveries', deliveryId)).toMatchObject({ isReady: false });
  });

  test('rejects pickUpDelivery while a dish is not ready', async () => {
    const { courier, deliveryId } = await createTakenDeliveryFixture();

    const result = courier.executeCommand('pickUpDelivery', { deliveryId });

    await expect(result).rejects.toMatchObject({ code: 'delivery_not_ready' });
  });
});

describe('completeDelivery', () => {
  test('writes a paid bill and closes the order', async () => {
    const { business, courier, deliveryId } = await createPickedUpDeliveryFixture();

    await courier.executeCommand('completeDelivery', { deliveryId, method: 'cash' });

    expect(await business.listDocuments('bills')).toMatchObject([{ status: 'paid', method: 'cash', total: 350_000 }]);
    expect(await business.getDocument('orders', deliveryId)).toMatchObject({ isPaid: true, isOpen: false });
  });

  test('credits the courier when a manager records the payment', async () => {
    const { business, manager, courier, deliveryId } = await createPickedUpDeliveryFixture();

    await manager.executeCommand('completeDelivery', { deliveryId, method: 'card' });

    const [summary] = await business.listDocuments('salesSummaries');
    expect(summary.staff).toEqual({ [courier.id]: { name: 'Daniyar', revenue: 350_000, count: 1 } });
  });

  test('records one sale when two phones complete it at once', async () => {
    const { business, manager, courier, deliveryId } = await createPickedUpDeliveryFixture();

    await Promise.allSettled([
      courier.executeCommand('completeDelivery', { deliveryId, method: 'cash' }),
      manager.executeCommand('completeDelivery', { deliveryId, method: 'card' }),
    ]);

    expect(await business.listDocuments('salesSummaries')).toMatchObject([{ billCount: 1, revenue: 350_000 }]);
  });
});

describe('failDelivery', () => {
  test('cancels the order and records no sale', async () => {
    const { business, courier, deliveryId } = await createPickedUpDeliveryFixture();

    await courier.executeCommand('failDelivery', { deliveryId, reason: 'No answer' });

    expect(await business.getDocument('orders', deliveryId)).toMatchObject({ status: 'cancelled', isOpen: false });
    expect(await business.listDocuments('salesSummaries')).toEqual([]);
  });

  test('notifies the manager with the reason', async () => {
    const { manager, courier, deliveryId } = await createPickedUpDeliveryFixture();

    await courier.executeCommand('failDelivery', { deliveryId, reason: 'No answer' });

    expect((await manager.listNotifications()).at(-1)).toMatchObject({
      type: 'orders.deliveryAborted',
      params: { reason: 'No answer' },
    });
  });
});
