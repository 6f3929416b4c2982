import { createRestaurantFixture } from '../../../../tests/support/orderFixtures';

/** `soup` identifies the order's first line, which belongs to the cook's station. */
async function createSentOrderFixture(stage = 'new', quantities = { soup: 2 }) {
  const fixture = await createRestaurantFixture();
  const order = await fixture.sendOrder('table-4', quantities);
  await fixture.setItemStages(order.id, { soup: stage });

  return {
    ...fixture,
    order,
    soup: { orderId: order.id, itemId: order.items[0].id },
    getOrder: () => fixture.business.getDocument('orders', order.id),
  };
}

describe('advanceOrderItem', () => {
  test('leaves a New item in Cooking after two commands from New', async () => {
    const { cook, soup, getOrder } = await createSentOrderFixture();

    await cook.executeCommand('advanceOrderItem', { ...soup, fromStage: 'new' });
    await cook.executeCommand('advanceOrderItem', { ...soup, fromStage: 'new' });

    expect((await getOrder()).items).toMatchObject([{ stage: 'cooking' }]);
  });

  test.each([
    [{ soup: 2 }, 'ready'],
    [{ soup: 2, tea: 1 }, 'sent'],
  ])('gives an order of %j the status "%s" once its soup is ready', async (quantities, status) => {
    const { cook, soup, getOrder } = await createSentOrderFixture('cooking', quantities);

    await cook.executeCommand('advanceOrderItem', { ...soup, fromStage: 'cooking' });

    expect(await getOrder()).toMatchObject({ status });
  });

  test("notifies only the order's waiter, once, when two cooks finish a dish at once", async () => {
    const { cook, manager, waiter, secondWaiter, soup } = await createSentOrderFixture('cooking');

    await Promise.all(
      [cook, manager].map((employee) => employee.executeCommand('advanceOrderItem', { ...soup, fromStage: 'cooking' })),
    );

    expect(await waiter.listNotifications()).toMatchObject([
      { type: 'orders.itemReady', params: { tableLabel: '4', dishName: 'Soup', qty: 2 } },
    ]);
    expect(await secondWaiter.listNotifications()).toEqual([]);
  });

  test('keeps both changes when two stations advance one order at once', async () => {
    const { manager, order, getOrder } = await createSentOrderFixture('new', { soup: 1, tea: 1 });

    await Promise.all(
      order.items.map(({ id }) =>
        manager.executeCommand('advanceOrderItem', { orderId: order.id, itemId: id, fromStage: 'new' }),
      ),
    );

    expect((await getOrder()).items).toMatchObject([{ stage: 'cooking' }, { stage: 'cooking' }]);
  });

  test('advances a prepaid dish', async () => {
    const { cook, soup, payTable, getOrder } = await createSentOrderFixture();
    await payTable('table-4');

    await cook.executeCommand('advanceOrderItem', { ...soup, fromStage: 'new' });

    expect(await getOrder()).toMatchObject({ isPaid: true, isOpen: true, items: [{ stage: 'cooking' }] });
  });

  test("rejects another station's item", async () => {
    const { business, soup } = await createSentOrderFixture();
    const bartender = await business.addEmployee({ roles: ['cook'], stationId: 'bar' });

    const result = bartender.executeCommand('advanceOrderItem', { ...soup, fromStage: 'new' });

    await expect(result).rejects.toMatchObject({ code: 'wrong_station' });
  });

  test('rejects an item of an unconfirmed QR order', async () => {
    const { cook, placeGuestOrder } = await createRestaurantFixture();
    const { id, items } = await placeGuestOrder('table-4', { soup: 1 });

    const result = cook.executeCommand('advanceOrderItem', { orderId: id, itemId: items[0].id, fromStage: 'new' });

    await expect(result).rejects.toMatchObject({ code: 'status_changed' });
  });

  test('rejects a fully voided item', async () => {
    const { cook, waiter, soup } = await createSentOrderFixture('new', { soup: 1, tea: 1 });
    await waiter.executeCommand('voidOrderItem', { ...soup, qty: 1, reason: 'Mistake' });

    const result = cook.executeCommand('advanceOrderItem', { ...soup, fromStage: 'new' });

    await expect(result).rejects.toMatchObject({ code: 'status_changed' });
  });
});

describe('revertOrderItem', () => {
  test.each([
    ['cooking', 'new'],
    ['ready', 'cooking'],
  ])('moves an item from %s back to %s', async (fromStage, stage) => {
    const { cook, soup, getOrder } = await createSentOrderFixture(fromStage);

    await cook.executeCommand('revertOrderItem', { ...soup, fromStage });

    expect(await getOrder()).toMatchObject({ status: 'sent', items: [{ stage, readyAt: null }] });
  });

  test('notifies the waiter that a ready dish was recalled', async () => {
    const { cook, waiter, soup } = await createSentOrderFixture('ready');

    await cook.executeCommand('revertOrderItem', { ...soup, fromStage: 'ready' });

    expect(await waiter.listNotifications()).toMatchObject([{ type: 'orders.itemRecalled' }]);
  });

  test('rejects a served item', async () => {
    const { cook, soup } = await createSentOrderFixture('served', { soup: 1, tea: 1 });

    const result = cook.executeCommand('revertOrderItem', { ...soup, fromStage: 'ready' });

    await expect(result).rejects.toMatchObject({ code: 'status_changed' });
  });
});

describe('setDishStop', () => {
  test('keeps who first stopped a dish, and when', async () => {
    const { business, cook, manager } = await createRestaurantFixture();

    await cook.executeCommand('setDishStop', { dishId: 'soup', onStop: true }, { nowMs: 1_800_000_000_000 });
    await manager.executeCommand('setDishStop', { dishId: 'soup', onStop: true });

    expect(await business.getDocument('dishes', 'soup')).toMatchObject({
      onStop: true,
      stoppedByName: 'Yerlan',
      stoppedAt: 1_800_000_000_000,
    });
  });

  test('returns a stopped dish to sale', async () => {
    const { business, cook } = await createRestaurantFixture();
    await cook.executeCommand('setDishStop', { dishId: 'soup', onStop: true });

    await cook.executeCommand('setDishStop', { dishId: 'soup', onStop: false });

    expect(await business.getDocument('dishes', 'soup')).toMatchObject({ onStop: false, stoppedAt: null });
  });

  test('rejects a waiter', async () => {
    const { waiter } = await createRestaurantFixture();

    const result = waiter.executeCommand('setDishStop', { dishId: 'soup', onStop: true });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
