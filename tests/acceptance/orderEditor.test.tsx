import { formatOrderItems } from '@kezek/domain';
import { createRestaurantFixture } from '../support/orderFixtures';
import { openOrderEditor, openTable } from '../support/orderNavigation';

async function listOrderedDishes(business) {
  const orders = await business.listDocuments('orders');
  return orders.sort((first, second) => first.number - second.number).map(({ items }) => formatOrderItems(items));
}

/** The request reaches the server, and its reply does not reach the phone. */
async function pressAndDropReply(phone, controlName) {
  await phone.findControl(controlName);
  phone.proxies.functions.setMode('dropReplies');
  await phone.pressControl(controlName);
  await phone.screen.findByText(/^No connection ·/);
  await phone.screen.findByText('The order may not have arrived');
  phone.proxies.functions.setMode('forward');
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
