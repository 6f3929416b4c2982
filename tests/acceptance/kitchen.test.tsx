import { MINUTE_MS } from '@kezek/domain';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { createRestaurantFixture } from '../support/orderFixtures';
import { launchApp } from '../support/TestPhone';

async function openOrders(employee) {
  const phone = await launchApp(employee);
  await phone.pressControl('Orders');
  return phone;
}

describe('kitchen board', () => {
  test("shows the station's dishes with the allergy note, comment and allergens", async () => {
    const { cook, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { lagman: 2, tea: 1 }, { guestAllergy: 'nuts', comment: 'No onion' });

    const { screen } = await openOrders(cook);

    expect(await screen.findByRole('button', { name: 'Start: 2× Lagman, Table 4' })).toHaveTextContent(/Gluten · Eggs/);
    expect(screen.getByText('Allergy: nuts')).toBeOnTheScreen();
    expect(screen.getByText('“No onion”')).toBeOnTheScreen();
    expect(screen.queryByText('1× Tea')).not.toBeOnTheScreen();
  });

  test('colours an age amber from 12 minutes and red from 20, oldest first', async () => {
    const { business, cook, sendOrder } = await createRestaurantFixture();
    const order = await sendOrder('table-4', { soup: 1 });
    await business.setDocuments(
      'orders',
      [13, 21].map((minutes) => ({ ...order, id: `order-${minutes}`, sentAt: order.sentAt - minutes * MINUTE_MS })),
    );

    const { screen } = await openOrders(cook);

    await waitFor(() => expect(screen.getAllByText(/^<?\d+ min$/)).toHaveLength(3));
    const [oldestAge, middleAge, newestAge] = screen.getAllByText(/^<?\d+ min$/);
    expect(oldestAge).toHaveStyle({ color: '#BE123C' });
    expect(middleAge).toHaveStyle({ color: '#8A5A00' });
    expect(newestAge).toHaveStyle({ color: '#6B645F' });
  });

  test("opens from Home, where only the station's dishes are counted", async () => {
    const { business, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { soup: 1, tea: 1 });
    const phone = await launchApp(await business.addEmployee({ roles: ['waiter', 'cook'], stationId: 'bar' }));
    await phone.screen.findByText('1 dish to start');

    await phone.pressControl(/^Open/);

    expect(await phone.findControl('Start: 1× Tea, Table 4')).toBeOnTheScreen();
  });

  test('plays the alert sound for an order that arrives while it is open', async () => {
    const { cook, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-2', { lagman: 1 });
    const phone = await openOrders(cook);
    // The read flag shows that the notification listener has its first snapshot, which is silent.
    await waitFor(async () => expect(await cook.listNotifications()).toMatchObject([{ read: true }]));

    await sendOrder('table-4', { soup: 1 });

    await waitFor(() => expect(phone.fakes.push.alertSoundCount).toBe(1));
  });

  test('a double tap on a New item gives Cooking, not Ready', async () => {
    const { business, cook, sendOrder } = await createRestaurantFixture();
    const order = await sendOrder('table-4', { soup: 1 });
    const phone = await openOrders(cook);
    const item = await phone.findControl('Start: 1× Soup, Table 4');

    fireEvent.press(item);
    fireEvent.press(item);

    expect(await phone.findControl('Ready: 1× Soup, Table 4')).toBeOnTheScreen();
    expect((await business.getDocument('orders', order.id)).items).toMatchObject([{ stage: 'cooking' }]);
  });

  test('marks a tapped item before the server replies', async () => {
    const { cook, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { soup: 1 });
    const phone = await openOrders(cook);
    const item = await phone.findControl('Start: 1× Soup, Table 4');

    fireEvent.press(item);

    expect(item).toBeBusy();
  });

  test('Undo returns a started item to New', async () => {
    const { cook, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { soup: 1 });
    const phone = await openOrders(cook);
    await phone.pressControl('Start: 1× Soup, Table 4');
    await phone.screen.findByText('Cooking · 1');

    await phone.pressControl('Undo');

    expect(await phone.findControl('Start: 1× Soup, Table 4')).toBeOnTheScreen();
  });

  test('recalls a finished item to Cooking', async () => {
    const { cook, sendOrder, setItemStages } = await createRestaurantFixture();
    const order = await sendOrder('table-4', { soup: 1 });
    await setItemStages(order.id, { soup: 'ready' });
    const phone = await openOrders(cook);

    await phone.pressControl('Recently finished');
    await phone.pressControl('Recall: 1× Soup, Table 4');

    expect(await phone.findControl('Ready: 1× Soup, Table 4')).toBeOnTheScreen();
  });

  test.each([
    [1, '1 voided: Guest left'],
    [2, 'Voided: Guest left'],
  ])('flags a void of %i of 2 cooking portions as "%s"', async (qty, expectedText) => {
    const { cook, manager, sendOrder, setItemStages } = await createRestaurantFixture();
    const { id: orderId, items } = await sendOrder('table-4', { soup: 2 });
    await setItemStages(orderId, { soup: 'cooking' });
    const { screen } = await openOrders(cook);

    await manager.executeCommand('voidOrderItem', { orderId, itemId: items[0].id, qty, reason: 'Guest left' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('lets a manager filter by station', async () => {
    const { manager, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { soup: 1, tea: 1 });
    const phone = await openOrders(manager);
    await phone.pressControl('Kitchen');
    await phone.screen.findByText('1× Soup');

    await phone.pressControl('Bar');

    expect(phone.screen.getByText('1× Tea')).toBeOnTheScreen();
    expect(phone.screen.queryByText('1× Soup')).not.toBeOnTheScreen();
  });

  test('renders only the first tickets of 500 items', async () => {
    const { business, cook, sendOrder } = await createRestaurantFixture();
    const order = await sendOrder('table-4', { soup: 1, lagman: 1 });
    const copies = Array.from({ length: 249 }, (_, index) => ({ ...order, id: `order-${index}` }));
    await business.setDocuments('orders', copies);

    const { screen } = await openOrders(cook);

    await screen.findByText('New · 500');
    expect((await screen.findAllByText('1× Soup')).length).toBeLessThan(30);
  });

  test('holds a wake lock only while the board is in view', async () => {
    const { cook } = await createRestaurantFixture();
    const phone = await openOrders(cook);
    await phone.screen.findByText('Nothing to cook');
    expect(phone.fakes.device.wakeLockCount).toBe(1);

    await phone.pressControl('Stop list');

    await waitFor(() => expect(phone.fakes.device.wakeLockCount).toBe(0));
  });
});

describe('stop list', () => {
  test('lists a stopped dish first, with who stopped it', async () => {
    const { cook, manager } = await createRestaurantFixture();
    await manager.executeCommand('setDishStop', { dishId: 'tea', onStop: true });
    const phone = await openOrders(cook);

    await phone.pressControl('Stop list');

    const [firstDish] = await phone.screen.findAllByRole('switch');
    expect(firstDish).toHaveTextContent(/^TeaStopped · .*\d\d:\d\d\sSaule$/);
  });

  test('finds Қазы by a search for казы', async () => {
    const { cook } = await createRestaurantFixture();
    const phone = await openOrders(cook);
    await phone.pressControl('Stop list');

    await phone.fillField('Search', 'казы');

    expect(await phone.screen.findByRole('switch')).toHaveAccessibleName('Қазы');
  });

  test('flags an open line on the board once its dish is stopped', async () => {
    const { cook, sendOrder } = await createRestaurantFixture();
    await sendOrder('table-4', { soup: 1 });
    const phone = await openOrders(cook);
    await phone.pressControl('Stop list');

    await phone.pressControl('Soup');
    await phone.pressControl('Kitchen');

    expect(await phone.screen.findByText('On the stop list')).toBeOnTheScreen();
  });
});
