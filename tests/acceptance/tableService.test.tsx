import { MINUTE_MS } from '@kezek/domain';
import { createRestaurantFixture } from '../support/orderFixtures';
import { openTable } from '../support/orderNavigation';
import { launchApp } from '../support/TestPhone';

/** The waiter is on the bill of table 4, for 4 000 tenge, with Card chosen. */
async function openBillScreen() {
  const fixture = await createRestaurantFixture();
  await fixture.sendOrder('table-4', { soup: 1, lagman: 1 });
  const phone = await openTable(fixture.secondWaiter, '4');
  await phone.pressControl('Bill · 4 000 ₸');
  await phone.pressControl('Card');
  return { ...fixture, phone };
}

test('serves a ready dish from Home before the rest of its order', async () => {
  const { business, waiter, sendOrder, setItemStages } = await createRestaurantFixture();
  const order = await sendOrder('table-4', { soup: 2, lagman: 1 });
  await setItemStages(order.id, { soup: 'ready' });
  const phone = await launchApp(waiter);

  await phone.pressControl('Served: Table 4');

  await phone.screen.findByText('Served: 2× Soup');
  expect((await business.getDocument('orders', order.id)).items).toMatchObject([{ stage: 'served' }, { stage: 'new' }]);
});

test("lists a colleague's QR order on Home only after it has waited a minute", async () => {
  const { secondWaiter, sendOrder, placeGuestOrder } = await createRestaurantFixture();
  await sendOrder('table-2', { tea: 1 });
  await sendOrder('table-3', { tea: 1 });
  await placeGuestOrder('table-2', { soup: 1 }, {}, Date.now() - MINUTE_MS);
  // Dated ahead, so that it is under a minute old however slow the launch is.
  await placeGuestOrder('table-3', { soup: 1 }, {}, Date.now() + MINUTE_MS);

  const { screen } = await launchApp(secondWaiter);

  expect(await screen.findByText('QR order, table 2')).toBeOnTheScreen();
  expect(screen.queryByText('QR order, table 3')).not.toBeOnTheScreen();
});

test('takes a voided portion off the bill and shows who voided it and why', async () => {
  const { waiter, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-4', { soup: 2 });
  const phone = await openTable(waiter, '4');

  for (const name of ['Soup', 'Void: Soup', 'Fewer: Soup', 'Entered by mistake', 'Void · 1 500 ₸']) {
    await phone.pressControl(name);
  }

  expect(await phone.screen.findByText('1× voided by Aigerim: Entered by mistake')).toBeOnTheScreen();
  expect(await phone.findControl('Bill · 1 500 ₸')).toBeOnTheScreen();
});

test('does not offer a cook or a colleague who has left for a handover', async () => {
  const { business, waiter, sendOrder } = await createRestaurantFixture();
  await business.addEmployee({ roles: ['waiter'], name: 'Timur', isOnShift: false });
  await sendOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');

  await phone.pressControl('More actions');
  await phone.pressControl('Hand over the table');

  const names = await phone.screen.findAllByText(/^(Aigerim|Marat|Saule|Timur|Yerlan)$/);
  expect(names.map((name) => name.props.children)).toEqual(['Marat', 'Saule']);
});

test('hands a table over to the chosen colleague', async () => {
  const { waiter, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');

  for (const name of ['More actions', 'Hand over the table', 'Marat']) await phone.pressControl(name);

  expect(await phone.screen.findByText(/^Marat · seated/)).toBeOnTheScreen();
});

test('hands one order over and keeps the table', async () => {
  const { waiter, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');

  for (const name of ['Actions for order 1', 'Hand over this order', 'Marat']) await phone.pressControl(name);

  expect(await phone.screen.findByText(/^Sent .* Marat$/)).toBeOnTheScreen();
  expect(await phone.screen.findByText(/^Your table/)).toBeOnTheScreen();
});

test('gives a table its own bill again when it is unmerged', async () => {
  const { waiter, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-2', { soup: 1 });
  await sendOrder('table-3', { lagman: 1 });
  const phone = await openTable(waiter, '2');
  await waiter.executeCommand('mergeTables', { tableId: 'table-3', targetTableId: 'table-2' });
  await phone.findControl('Bill · 4 000 ₸');

  for (const name of ['More actions', 'Unmerge the tables']) await phone.pressControl(name);

  expect(await phone.findControl('Bill · 1 500 ₸')).toBeOnTheScreen();
});

test('frees a table that a manager closes without payment', async () => {
  const { business, manager, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-4', { soup: 1 });
  const phone = await openTable(manager, '4');

  for (const name of ['More actions', 'Close without payment', 'Guests left', 'Close without payment']) {
    await phone.pressControl(name);
  }

  expect(await phone.screen.findByText('Free')).toBeOnTheScreen();
  expect(await business.listDocuments('orders')).toMatchObject([{ items: [{ voids: [{ reason: 'Guests left' }] }] }]);
});

test('shows the sent and unsent orders at the table that the guests are moved to', async () => {
  const { waiter, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');
  for (const name of ['New order', 'Tea', 'Back']) await phone.pressControl(name);

  for (const name of ['More actions', 'Move the guests', 'Table 5', 'Move']) await phone.pressControl(name);

  expect(await phone.screen.findByRole('heading', { name: 'Table 5' })).toBeOnTheScreen();
  expect(await phone.screen.findByRole('heading', { name: 'Order 1' })).toBeOnTheScreen();
  expect(await phone.findControl('Unsent order')).toHaveTextContent(/1× Tea/);
});

test('refuses payment from a stale bill of 4 000 and shows 4 500', async () => {
  const { business, phone, sendOrder } = await openBillScreen();
  phone.proxies.firestore.setMode('blackhole');
  await sendOrder('table-4', { tea: 1 });

  await phone.pressControl('Mark paid');

  expect(await phone.screen.findByText('Not paid: the total is now 4 500 ₸')).toBeOnTheScreen();
  expect(await business.listDocuments('bills')).toMatchObject([{ status: 'open' }]);
});

test('takes the new total only after the waiter updates a bill that changed on screen', async () => {
  const { business, phone, sendOrder } = await openBillScreen();

  await sendOrder('table-4', { tea: 1 });
  await phone.screen.findByText('4 500 ₸');
  expect(phone.screen.queryByText('Mark paid')).not.toBeOnTheScreen();
  for (const name of ['Update the bill', 'Cash', 'Mark paid']) await phone.pressControl(name);

  await phone.screen.findByRole('heading', { name: 'Paid' });
  expect(await business.listDocuments('bills')).toMatchObject([{ method: 'cash', total: 450_000 }]);
});

test("shows a colleague's payment on the open bill, and lists it under today's bills", async () => {
  const { phone, payTable } = await openBillScreen();

  await payTable('table-4');

  expect(await phone.screen.findByText(/^Card · .* · Aigerim$/)).toBeOnTheScreen();
  await phone.pressControl('Back to tables');
  await phone.pressControl('Today’s bills');
  expect(await phone.screen.findByText('4 000 ₸')).toBeOnTheScreen();
});

test('returns to an occupied table when its bill is cancelled', async () => {
  const { phone } = await openBillScreen();

  await phone.pressControl('Cancel the bill');
  await phone.screen.findByText('Cancel this bill?');
  await phone.pressControl('Cancel the bill');
  await phone.screen.findByText('Bill cancelled');
  await phone.pressControl('Back');

  expect(await phone.findControl(/^Table 4, Occupied/)).toBeOnTheScreen();
});

test('leaves the table free when its only QR order is rejected', async () => {
  const { waiter, placeGuestOrder } = await createRestaurantFixture();
  await placeGuestOrder('table-4', { soup: 1 });
  const phone = await openTable(waiter, '4');

  for (const name of ['Reject', 'Yes, reject']) await phone.pressControl(name);

  expect(await phone.screen.findByText('No orders')).toBeOnTheScreen();
  expect(phone.screen.getByText('Free')).toBeOnTheScreen();
});
