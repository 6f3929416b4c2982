import { formatOrderItems } from '@kezek/domain';
import { createRestaurantFixture } from '../support/orderFixtures';
import { openOrderEditor, openTable } from '../support/orderNavigation';

async function listOrderedDishes(business) {
  const orders = await business.listDocuments('orders');
  return orders.sort((first, second) => first.number - second.number).map(({ items }) => formatOrderItems(items));
}

/** No reply reaches the phone. The request reaches the server, unless `proxyMode` is `reset`. */
async function pressAndDropReply(phone, controlName, proxyMode = 'dropReplies') {
  await phone.findControl(controlName);
  phone.proxies.functions.setMode(proxyMode);
  await phone.pressControl(controlName);
  await phone.screen.findByText(/^No connection ·/);
  await phone.screen.findByText('The order may not have arrived');
  phone.proxies.functions.setMode('forward');
}

/** The waiter has drafted a soup for table 4, and its guests then pay for their tea. */
async function createStaleDraftFixture() {
  const { business, waiter, sendOrder, payTable } = await createRestaurantFixture();
  await sendOrder('table-4', { tea: 1 });
  const phone = await openOrderEditor(waiter, '4');
  await phone.pressControl('Soup');
  await payTable('table-4');
  return { business, phone };
}

async function restartAndOpenTable(phone) {
  await phone.waitUntilCached('"lastSection":"Orders"');
  await phone.restart();
  await phone.pressControl(/^Table 4,/);
}

test('sends a three-dish order in six taps from Tables', async () => {
  const { business, waiter } = await createRestaurantFixture();

  const phone = await openTable(waiter, '4');
  for (const name of ['New order', 'Soup', 'Lagman', 'Tea', 'Send']) await phone.pressControl(name);

  expect(await phone.screen.findByRole('heading', { name: 'Order 1' })).toBeOnTheScreen();
  expect(await listOrderedDishes(business)).toEqual(['1× Soup, 1× Lagman, 1× Tea']);
});

test.each([
  ['СВЕКЛА', 'Свёкла'],
  ['казы', 'Қазы'],
])('the search "%s" finds %s', async (query, expectedName) => {
  const { waiter } = await createRestaurantFixture();
  const phone = await openOrderEditor(waiter, '4');

  await phone.fillField('Search the menu', query);

  const addButtons = await phone.screen.findAllByRole('button', { name: /^More: / });
  expect(addButtons.map((button) => button.props.accessibilityLabel)).toEqual([`More: ${expectedName}`]);
});

test("shows the allergy from the table's earlier order in the editor", async () => {
  const { waiter, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-4', { tea: 1 }, { guestAllergy: 'nuts' });

  const phone = await openOrderEditor(waiter, '4');

  await phone.findControl('More: Soup');
  expect(phone.screen.getByText('Guest allergy: nuts')).toBeOnTheScreen();
});

test('restores an unsent order with its notes after a restart', async () => {
  const { business, waiter } = await createRestaurantFixture();
  const phone = await openOrderEditor(waiter, '4');
  for (const name of ['Soup', 'Soup', 'Review · 2', 'Note: Soup']) await phone.pressControl(name);
  await phone.fillField('Note: Soup', 'No salt');
  await phone.fillField('Guest allergy', ' nuts ');

  await restartAndOpenTable(phone);
  await phone.pressControl('Unsent order');
  await phone.pressControl('Send');

  await phone.screen.findByText('Sent to the kitchen');
  expect(await business.listDocuments('orders')).toMatchObject([
    { guestAllergy: 'nuts', items: [{ name: 'Soup', qty: 2, note: 'No salt' }] },
  ]);
});

test('creates one order when the reply to Send is lost and the waiter taps Retry', async () => {
  const { business, waiter } = await createRestaurantFixture();
  const phone = await openOrderEditor(waiter, '4');
  await phone.pressControl('Soup');
  await pressAndDropReply(phone, 'Send');
  expect(await listOrderedDishes(business)).toEqual(['1× Soup']);

  await phone.pressControl('Retry');

  await phone.screen.findByText('Sent to the kitchen');
  expect(await listOrderedDishes(business)).toEqual(['1× Soup']);
});

test('creates one order and one notification from three sends, one of them after a restart', async () => {
  const { business, waiter, cook } = await createRestaurantFixture();
  const phone = await openOrderEditor(waiter, '4');
  await phone.pressControl('Soup');
  await pressAndDropReply(phone, 'Send');
  await pressAndDropReply(phone, 'Retry');

  await restartAndOpenTable(phone);
  await phone.pressControl('The order may not have arrived');
  await phone.pressControl('Retry');

  await phone.screen.findByText('Sent to the kitchen');
  expect(await listOrderedDishes(business)).toEqual(['1× Soup']);
  expect(await cook.listNotifications()).toHaveLength(1);
});

test('settles the first order before a dish that is added after a lost reply', async () => {
  const { business, waiter } = await createRestaurantFixture();
  const phone = await openOrderEditor(waiter, '4');
  await phone.pressControl('Soup');
  await pressAndDropReply(phone, 'Send');

  await phone.pressControl('Tea');
  await phone.screen.findByText('The first order is in the kitchen. Now send what you added.');
  await phone.pressControl('Send');

  await phone.screen.findByText('Sent to the kitchen');
  expect(await listOrderedDishes(business)).toEqual(['1× Soup', '1× Tea']);
});

test('creates one order when a Retry after a lost reply fails authorization', async () => {
  const { business, waiter } = await createRestaurantFixture();
  const employeeRef = business.collections.employees.doc(waiter.id);
  const phone = await openOrderEditor(waiter, '4');
  await phone.pressControl('Soup');
  await pressAndDropReply(phone, 'Send');
  await phone.findControl('Retry');
  phone.proxies.firestore.setMode('blackhole');
  await employeeRef.update({ roles: [] });
  await phone.pressControl('Retry');
  await phone.screen.findByText('Your role does not allow this');
  await employeeRef.update({ roles: ['waiter'] });
  phone.proxies.firestore.setMode('forward');

  await phone.pressControl(/^(Retry|Send)$/);

  await phone.screen.findByText('Sent to the kitchen');
  expect(await listOrderedDishes(business)).toEqual(['1× Soup']);
});

test('does not deliver a Send that never arrived to the next guests', async () => {
  const { business, waiter, sendOrder, payTable } = await createRestaurantFixture();
  const phone = await openOrderEditor(waiter, '4');
  await phone.pressControl('Soup');
  await pressAndDropReply(phone, 'Send', 'reset');
  await sendOrder('table-4', { tea: 1 });
  await payTable('table-4');

  await phone.pressControl('Retry');

  await phone.screen.findByText('Not sent: the table was freed after you started this order');
  expect(await listOrderedDishes(business)).toEqual(['1× Tea']);
});

test("leaves the earlier guests' unsent order out of the next guests' order", async () => {
  const { business, phone } = await createStaleDraftFixture();

  for (const name of ['Start again', 'Lagman', 'Send']) await phone.pressControl(name);

  await phone.screen.findByText('Sent to the kitchen');
  expect(await listOrderedDishes(business)).toEqual(['1× Tea', '1× Lagman']);
});

test('sends an order drafted before a prepayment once the waiter keeps it', async () => {
  const { business, phone } = await createStaleDraftFixture();

  for (const name of ['Keep', 'Send']) await phone.pressControl(name);

  await phone.screen.findByText('Sent to the kitchen');
  expect(await listOrderedDishes(business)).toEqual(['1× Tea', '1× Soup']);
});

test('keeps the draft editable when the server refuses it', async () => {
  const { business, waiter } = await createRestaurantFixture();
  const phone = await openOrderEditor(waiter, '4');
  for (const name of ['Soup', 'Review · 1']) await phone.pressControl(name);
  await phone.fillField('Guest allergy', 'a'.repeat(201));
  await phone.pressControl('Send');
  await phone.screen.findByText('That is too much: the limit is 200');

  await phone.fillField('Guest allergy', 'nuts');
  await phone.pressControl('Send');

  await phone.screen.findByText('Sent to the kitchen');
  expect(await listOrderedDishes(business)).toEqual(['1× Soup']);
});

test('flags a dish stopped before its QR order is confirmed, and confirms once it is removed', async () => {
  const { business, waiter, placeGuestOrder } = await createRestaurantFixture();
  await placeGuestOrder('table-4', { soup: 1, tea: 2 });
  const phone = await openTable(waiter, '4');

  await business.collections.dishes.doc('soup').update({ onStop: true });
  await phone.screen.findByText('Stopped');
  expect(phone.screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  for (const name of ['Edit', 'Remove: Soup', 'Confirm']) await phone.pressControl(name);

  await phone.screen.findByText('Sent to the kitchen');
  expect(await business.listDocuments('orders')).toMatchObject([{ status: 'sent', items: [{ name: 'Tea', qty: 2 }] }]);
});

test('keeps an allergy added to a QR order when the waiter leaves the editor before confirming', async () => {
  const { business, waiter, placeGuestOrder } = await createRestaurantFixture();
  await placeGuestOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');
  await phone.pressControl('Edit');
  await phone.fillField('Guest allergy', 'nuts');

  await phone.pressControl('Back');
  await phone.screen.findByText('Finish your changes');
  for (const name of ['Unsent changes to order 1', 'Confirm']) await phone.pressControl(name);

  await phone.screen.findByText('Sent to the kitchen');
  expect(await business.listDocuments('orders')).toMatchObject([{ status: 'sent', guestAllergy: 'nuts' }]);
});

test('confirms a QR order from its table after the editor is left unchanged', async () => {
  const { waiter, placeGuestOrder } = await createRestaurantFixture();
  await placeGuestOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');

  for (const name of ['Edit', 'Back', 'Confirm']) await phone.pressControl(name);

  expect(await phone.screen.findByText('Sent to the kitchen')).toBeOnTheScreen();
});

test('disables Confirm in the editor once a colleague has answered the QR order', async () => {
  const { waiter, secondWaiter, placeGuestOrder } = await createRestaurantFixture();
  const order = await placeGuestOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');
  await phone.pressControl('Edit');

  await secondWaiter.executeCommand('confirmOrder', { orderId: order.id });

  expect(await phone.screen.findByText('A colleague has answered it')).toBeDisabled();
});
