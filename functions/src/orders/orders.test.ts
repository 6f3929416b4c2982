import { buildLines, createRestaurantFixture } from '../../../tests/support/orderFixtures';

describe('sendOrder', () => {
  test('keeps both orders that two waiters send to one table at once', async () => {
    const { business, waiter, secondWaiter } = await createRestaurantFixture();

    await Promise.all([
      waiter.executeCommand('sendOrder', { tableId: 'table-4', lines: buildLines({ tea: 2 }) }),
      secondWaiter.executeCommand('sendOrder', { tableId: 'table-4', lines: buildLines({ soup: 1 }) }),
    ]);

    const orders = await business.listDocuments('orders');
    expect(orders.map(({ items: [{ qty, name }] }) => `${qty} ${name}`).sort()).toEqual(['1 Soup', '2 Tea']);
    expect(orders.map(({ number }) => number).sort()).toEqual([1, 2]);
    expect(orders[0].tableSessionId).toBe(orders[1].tableSessionId);
  });

  test('leaves the table with the waiter who took the first order', async () => {
    const { business, waiter, secondWaiter, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { tea: 1 });

    await secondWaiter.executeCommand('sendOrder', { tableId: 'table-4', lines: buildLines({ soup: 1 }) });

    expect(await business.getDocument('tables', 'table-4')).toMatchObject({ waiterId: waiter.id });
  });

  test.each([{ onStop: true }, { isArchived: true }])('rejects a dish with %j', async (changes) => {
    const { business, sendOrder } = await createRestaurantFixture();
    await business.collections.dishes.doc('soup').update(changes);

    await expect(sendOrder('table-4', { tea: 1, soup: 1 })).rejects.toMatchObject({
      code: 'dish_unavailable',
      params: { dishName: 'Soup' },
    });
  });

  test('rejects an order drafted for a table session that has ended', async () => {
    const { sendOrder, payTable } = await createRestaurantFixture();
    await sendOrder('table-4', { tea: 1 }, { sessionIndex: 0 });
    await payTable('table-4');

    const result = sendOrder('table-4', { soup: 1 }, { sessionIndex: 0 });

    await expect(result).rejects.toMatchObject({ code: 'table_session_ended' });
  });

  test('carries an allergy over to later orders of the table session', async () => {
    const { sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { tea: 1 }, { guestAllergy: 'nuts' });
    await sendOrder('table-4', { tea: 1 }, { guestAllergy: 'milk' });

    expect(await sendOrder('table-4', { soup: 1 })).toMatchObject({ guestAllergy: 'nuts; milk' });
  });

  test("notifies a cook of their own station's dishes only", async () => {
    const { cook, sendOrder } = await createRestaurantFixture();

    await sendOrder('table-4', { soup: 2, tea: 1, lagman: 1 });

    expect(await cook.listNotifications()).toMatchObject([
      { type: 'orders.sentToStation', params: { tableLabel: '4', dishes: '2× Soup, 1× Lagman' } },
    ]);
  });

  test('notifies a manager only of dishes whose station has no cook on shift', async () => {
    const { manager, sendOrder } = await createRestaurantFixture();

    await sendOrder('table-4', { soup: 2, tea: 1 });

    expect(await manager.listNotifications()).toMatchObject([{ params: { dishes: '1× Tea' } }]);
  });

  test('rejects an order that would take the bill past 500 lines', async () => {
    const { business, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { tea: 1 });
    await business.collections.tables.doc('table-4').update({ 'tableSession.lineCount': 499 });

    await expect(sendOrder('table-4', { tea: 1, soup: 1 })).rejects.toMatchObject({ code: 'bill_too_long' });
  });
});

describe('serveOrderItems', () => {
  async function createReadySoupFixture() {
    const fixture = await createRestaurantFixture();
    const order = await fixture.sendOrder('table-4', { soup: 1, lagman: 1 });
    await fixture.setItemStages(order.id, { soup: 'ready' });
    return { ...fixture, selection: { orderId: order.id, itemIds: order.items.map(({ id }) => id) } };
  }

  test('serves a ready dish before the rest of its order', async () => {
    const { business, waiter, selection } = await createReadySoupFixture();

    await waiter.executeCommand('serveOrderItems', selection);

    expect(await business.getDocument('orders', selection.orderId)).toMatchObject({
      status: 'sent',
      items: [{ stage: 'served' }, { stage: 'new' }],
    });
  });

  test('rejects dishes that a colleague already served', async () => {
    const { waiter, secondWaiter, selection } = await createReadySoupFixture();
    await secondWaiter.executeCommand('serveOrderItems', selection);

    await expect(waiter.executeCommand('serveOrderItems', selection)).rejects.toMatchObject({ code: 'status_changed' });
  });

  test('can be undone', async () => {
    const { business, waiter, selection } = await createReadySoupFixture();
    await waiter.executeCommand('serveOrderItems', selection);

    await waiter.executeCommand('undoServeOrderItems', selection);

    expect((await business.getDocument('orders', selection.orderId)).items[0].stage).toBe('ready');
  });
});

describe('voidOrderItem', () => {
  async function createSoupOrderFixture(stage = 'new') {
    const fixture = await createRestaurantFixture();
    const order = await fixture.sendOrder('table-4', { soup: 3 });
    await fixture.setItemStages(order.id, { soup: stage });
    return { ...fixture, input: { orderId: order.id, itemId: order.items[0].id, qty: 1, reason: 'Mistake' } };
  }

  test('records who voided part of a line and why', async () => {
    const { business, waiter, input } = await createSoupOrderFixture();

    await waiter.executeCommand('voidOrderItem', input);

    expect((await business.getDocument('orders', input.orderId)).items).toMatchObject([
      { qty: 2, voids: [{ qty: 1, reason: 'Mistake', employeeName: 'Aigerim' }] },
    ]);
  });

  test('cancels an order whose last dish is voided', async () => {
    const { business, waiter, input } = await createSoupOrderFixture();

    await waiter.executeCommand('voidOrderItem', { ...input, qty: 3 });

    expect(await business.getDocument('orders', input.orderId)).toMatchObject({ status: 'cancelled', isOpen: false });
  });

  test('rejects a waiter who voids a cooking dish', async () => {
    const { waiter, input } = await createSoupOrderFixture('cooking');

    await expect(waiter.executeCommand('voidOrderItem', input)).rejects.toMatchObject({ code: 'void_needs_manager' });
  });

  test('notifies the cook when a manager voids a cooking dish', async () => {
    const { manager, cook, input } = await createSoupOrderFixture('cooking');

    await manager.executeCommand('voidOrderItem', input);

    expect((await cook.listNotifications()).at(-1)).toMatchObject({
      type: 'orders.itemsVoided',
      params: { dishes: '1× Soup', reason: 'Mistake' },
    });
  });

  test.each([
    [{ qty: 4 }, 'status_changed'],
    [{ reason: '  ' }, 'invalid_input'],
    [{ itemId: 'unknown' }, 'not_found'],
  ])('rejects %j with %s', async (changes, code) => {
    const { waiter, input } = await createSoupOrderFixture();

    await expect(waiter.executeCommand('voidOrderItem', { ...input, ...changes })).rejects.toMatchObject({ code });
  });

  test('rejects a dish that is paid for', async () => {
    const { manager, payTable, input } = await createSoupOrderFixture();
    await payTable('table-4');

    await expect(manager.executeCommand('voidOrderItem', input)).rejects.toMatchObject({ code: 'bill_paid' });
  });
});

describe('handOverOrder', () => {
  test('credits the order to the colleague and leaves the table with its waiter', async () => {
    const { business, waiter, secondWaiter, sendOrder, payTable } = await createRestaurantFixture();
    const order = await sendOrder('table-4', { soup: 1 });

    await waiter.executeCommand('handOverOrder', { orderId: order.id, colleagueId: secondWaiter.id });

    expect(await business.getDocument('tables', 'table-4')).toMatchObject({ waiterId: waiter.id });
    expect((await payTable('table-4')).lines).toMatchObject([{ employeeId: secondWaiter.id, employeeName: 'Marat' }]);
  });

  test("rejects a colleague's order", async () => {
    const { secondWaiter, sendOrder } = await createRestaurantFixture();
    const order = await sendOrder('table-4', { soup: 1 });

    const result = secondWaiter.executeCommand('handOverOrder', { orderId: order.id, colleagueId: secondWaiter.id });

    await expect(result).rejects.toMatchObject({ code: 'not_assignee' });
  });
});
