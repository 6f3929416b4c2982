import { httpApi } from '../../../../tests/support/httpApi';
import { buildLines, createRestaurantFixture } from '../../../../tests/support/orderFixtures';

async function createGuestFixture(tableId = 'table-4') {
  const fixture = await createRestaurantFixture();
  const ordersPath = `${await fixture.business.createGuestPath(tableId)}/orders`;
  const postOrder = (lines = buildLines({ soup: 2 })) => httpApi.post(ordersPath).send({ lines });
  return { ...fixture, ordersPath, postOrder };
}

async function createUnconfirmedOrderFixture() {
  const fixture = await createRestaurantFixture();
  const order = await fixture.placeGuestOrder('table-4', { soup: 2, tea: 1 }, { guestAllergy: 'nuts' });
  return { ...fixture, orderId: order.id };
}

describe('POST /orders', () => {
  test("stores an unconfirmed order at the server's prices", async () => {
    const { business, postOrder } = await createGuestFixture();

    await postOrder([{ dishId: 'soup', qty: 2, price: 1 }]);

    expect(await business.listDocuments('orders')).toMatchObject([
      { source: 'qr', status: 'pending_confirm', tableLabel: '4', items: [{ name: 'Soup', qty: 2, price: 150_000 }] },
    ]);
  });

  test('notifies the waiters and not the kitchen', async () => {
    const { waiter, cook, postOrder } = await createGuestFixture();

    await postOrder();

    expect(await waiter.listNotifications()).toMatchObject([{ type: 'orders.guestOrdered', params: { dishCount: 2 } }]);
    expect(await cook.listNotifications()).toEqual([]);
  });

  test("rejects a table's fourth unconfirmed order", async () => {
    const { postOrder } = await createGuestFixture();
    for (let index = 0; index < 3; index += 1) await postOrder().expect(200);

    expect(await postOrder()).toMatchObject({ status: 409, body: { error: { code: 'too_many_unconfirmed_orders' } } });
  });

  test("rejects the business's own token", async () => {
    const { postOrder } = await createGuestFixture(null);

    expect((await postOrder()).body).toMatchObject({ error: { code: 'table_required' } });
  });

  test.each([
    [{}, 400],
    [{ soup: 0 }, 400],
    [{ soup: 1.5 }, 400],
    [{ soup: 100 }, 413],
    [{ unknown: 1 }, 404],
  ])('answers the quantities %j with status %i', async (quantities, expectedStatus) => {
    const { postOrder } = await createGuestFixture();

    expect((await postOrder(buildLines(quantities))).status).toBe(expectedStatus);
  });
});

describe('GET /orders/:orderToken', () => {
  test('returns the progress of a confirmed order', async () => {
    const { waiter, ordersPath, postOrder, setItemStages } = await createGuestFixture();
    const { orderToken } = (await postOrder()).body;
    await waiter.executeCommand('confirmOrder', { orderId: orderToken });
    await setItemStages(orderToken, { soup: 'cooking' });

    const { body } = await httpApi.get(`${ordersPath}/${orderToken}`);

    expect(body).toMatchObject({ status: 'sent', total: 300_000, items: [{ name: 'Soup', stage: 'cooking' }] });
  });

  test('does not return an order that a waiter took', async () => {
    const { ordersPath, sendOrder } = await createGuestFixture();
    const order = await sendOrder('table-4', { tea: 1 });

    expect((await httpApi.get(`${ordersPath}/${order.id}`)).status).toBe(404);
  });
});

describe('confirmOrder', () => {
  test('gives the table to the waiter who confirms its first order', async () => {
    const { business, secondWaiter, orderId } = await createUnconfirmedOrderFixture();

    await secondWaiter.executeCommand('confirmOrder', { orderId });

    expect(await business.getDocument('tables', 'table-4')).toMatchObject({
      waiterId: secondWaiter.id,
      tableSession: { guestAllergy: 'nuts' },
    });
  });

  test('rejects an order that a colleague already confirmed', async () => {
    const { waiter, secondWaiter, orderId } = await createUnconfirmedOrderFixture();
    await secondWaiter.executeCommand('confirmOrder', { orderId });

    await expect(waiter.executeCommand('confirmOrder', { orderId })).rejects.toMatchObject({ code: 'already_taken' });
  });

  test('rejects an order whose dish was stopped after it was placed', async () => {
    const { business, waiter, orderId } = await createUnconfirmedOrderFixture();
    await business.collections.dishes.doc('soup').update({ onStop: true });

    await expect(waiter.executeCommand('confirmOrder', { orderId })).rejects.toMatchObject({
      code: 'dish_unavailable',
    });
  });

  test('keeps the ordered price of an edited line', async () => {
    const { business, waiter, orderId } = await createUnconfirmedOrderFixture();
    await business.collections.dishes.doc('soup').update({ price: 180_000 });

    await waiter.executeCommand('confirmOrder', {
      orderId,
      editedContent: { lines: buildLines({ soup: 1, kazy: 1 }) },
    });

    expect((await business.getDocument('orders', orderId)).items).toMatchObject([
      { dishId: 'soup', qty: 1, price: 150_000 },
      { dishId: 'kazy', qty: 1, price: 300_000 },
    ]);
  });
});

test('a rejected order leaves no allergy on the table', async () => {
  const { business, waiter, sendOrder, orderId } = await createUnconfirmedOrderFixture();

  await waiter.executeCommand('rejectOrder', { orderId });

  expect(await business.getDocument('orders', orderId)).toMatchObject({ status: 'cancelled', isOpen: false });
  expect(await sendOrder('table-4', { tea: 1 })).toMatchObject({ guestAllergy: null });
});
