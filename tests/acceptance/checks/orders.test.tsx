import { fireEvent } from '@testing-library/react-native';
import { createRestaurantFixture } from '../../support/orderFixtures';
import { openOrderEditor, openTable } from '../../support/orderNavigation';
import { launchApp } from '../../support/TestPhone';

test("check 2: a QR order confirmed in two taps appears under New at the cook's station", async () => {
  const { waiter, cook, placeGuestOrder } = await createRestaurantFixture();
  await placeGuestOrder('table-4', { soup: 2, tea: 1 });
  const cookPhone = await launchApp(cook);
  await cookPhone.pressControl('Orders');
  await cookPhone.screen.findByText('Nothing to cook');
  const waiterPhone = await launchApp(waiter);

  await waiterPhone.pressControl('Review: QR order, table 4');
  await waiterPhone.pressControl('Confirm');

  expect(await cookPhone.screen.findByText('New · 1')).toBeOnTheScreen();
  expect(await cookPhone.screen.findByText('2× Soup')).toBeOnTheScreen();
  expect(cookPhone.screen.queryByText('1× Tea')).not.toBeOnTheScreen();
});

test('check 3: a stopped dish is found by search but cannot be added', async () => {
  const { business, waiter } = await createRestaurantFixture();
  await business.collections.dishes.doc('lagman').update({ onStop: true });
  const phone = await openOrderEditor(waiter, '4');

  await phone.fillField('Search the menu', 'lag');
  const dishRow = await phone.screen.findByRole('button', { name: 'Lagman' });
  fireEvent.press(dishRow);

  expect(dishRow).toBeDisabled();
  expect(phone.screen.getByText('Stopped')).toBeOnTheScreen();
  expect(phone.screen.getByText('Review · 0')).toBeOnTheScreen();
});

test('check 4: merged tables of 1 500 and 2 500 are paid as one bill of 4 000 and become free', async () => {
  const { business, waiter, sendOrder } = await createRestaurantFixture();
  await sendOrder('table-2', { soup: 1 });
  await sendOrder('table-3', { lagman: 1 });
  const phone = await openTable(waiter, '2');

  for (const name of ['More actions', 'Merge with a table', 'Table 3', 'Merge']) await phone.pressControl(name);
  for (const name of ['Bill · 4 000 ₸', 'Card', 'Mark paid', 'Back to tables']) await phone.pressControl(name);

  expect(await phone.findControl(/^Table 2, Free/)).toBeOnTheScreen();
  expect(await phone.findControl(/^Table 3, Free/)).toBeOnTheScreen();
  expect(await business.listDocuments('bills')).toMatchObject([{ status: 'paid', method: 'card', total: 400_000 }]);
});
