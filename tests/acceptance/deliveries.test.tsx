import { DAY_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import {
  createNewDeliveryFixture,
  createPickedUpDeliveryFixture,
  createTakenDeliveryFixture,
} from '../support/deliveryFixtures';
import { launchApp } from '../support/TestPhone';

async function openDelivery(courier, configureFakes) {
  const phone = await launchApp(courier, configureFakes);
  await phone.pressControl('Orders');
  await phone.pressControl(/^Delivery 1 ·/);
  return phone;
}

test('a courier takes, picks up and delivers an order for cash', async () => {
  const { business, courier, cookDelivery } = await createNewDeliveryFixture();
  await cookDelivery();
  const phone = await openDelivery(courier);

  await phone.pressControl('Take: Delivery 1');
  await phone.pressControl('Pick up');
  await phone.pressControl(/^Delivered/);
  await phone.pressControl('Cash');
  await phone.pressControl('Finish delivery');

  expect(await phone.screen.findByText('Paid · Cash')).toBeOnTheScreen();
  expect(await business.listDocuments('bills')).toMatchObject([{ status: 'paid', total: 350_000 }]);
});

test('a courier closes a delivery as not delivered, with a reason', async () => {
  const { business, courier, deliveryId } = await createPickedUpDeliveryFixture();
  const phone = await openDelivery(courier);

  await phone.pressControl('More actions');
  await phone.pressControl('Could not deliver');
  await phone.pressControl('No answer');
  await phone.pressControl('Close as not delivered');

  expect(await phone.screen.findByText('Not delivered')).toBeOnTheScreen();
  expect(await business.getDocument('deliveries', deliveryId)).toMatchObject({ reason: 'No answer' });
});

test("the map shows the address and the courier's position", async () => {
  const { courier } = await createTakenDeliveryFixture();
  const position = { lat: 43.25, lng: 76.95, accuracy: 8, mocked: false };

  const phone = await openDelivery(courier, ({ location }) => location.setReading({ position }));

  await waitFor(() =>
    expect(phone.fakes.map.viewProps).toMatchObject({
      pins: [{ label: 'Dostyk Ave 89', lat: 43.2408, lng: 76.9572 }],
      ownPosition: { lat: 43.25, lng: 76.95 },
    }),
  );
});

test('the map shows the address alone when location permission is denied', async () => {
  const { courier } = await createTakenDeliveryFixture();

  const phone = await openDelivery(courier, ({ location }) => (location.permissionStatus = 'denied'));

  expect(await phone.findControl('Open phone settings')).toBeOnTheScreen();
  expect(phone.fakes.map.viewProps).toMatchObject({ pins: [{ label: 'Dostyk Ave 89' }], ownPosition: null });
});

test('one tap calls the client of a delivery with no coordinates', async () => {
  const { courier } = await createTakenDeliveryFixture({ coordinates: null });
  const phone = await openDelivery(courier);

  await phone.pressControl('Call the client');

  expect(phone.fakes.device.openedUrls).toEqual(['tel:+77015550141']);
});

test('a courier no longer sees the address after handing the delivery over', async () => {
  const { courier } = await createTakenDeliveryFixture();
  const phone = await openDelivery(courier);

  await phone.pressControl('More actions');
  await phone.pressControl('Hand over');
  await phone.pressControl('Nurlan');

  expect(await phone.screen.findByText('A colleague is handling this')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Dostyk Ave 89')).not.toBeOnTheScreen();
});

test('a delivery that comes back from a colleague stays on screen once it is paid', async () => {
  const { courier, secondCourier, deliveryId } = await createPickedUpDeliveryFixture();
  const phone = await openDelivery(courier);
  await courier.executeCommand('handOverDelivery', { deliveryId, colleagueId: secondCourier.id });
  await phone.screen.findByText('A colleague is handling this');
  await secondCourier.executeCommand('handOverDelivery', { deliveryId, colleagueId: courier.id });
  await phone.findControl(/^Delivered/);

  await courier.executeCommand('completeDelivery', { deliveryId, method: 'card' });

  expect(await phone.screen.findByText('Paid · Card')).toBeOnTheScreen();
});

test('a failed delivery still shows its dishes and amount', async () => {
  const { courier, deliveryId } = await createPickedUpDeliveryFixture();
  await courier.executeCommand('failDelivery', { deliveryId, reason: 'No answer' });
  const phone = await launchApp(courier);
  await phone.pressControl('Orders');
  await phone.pressControl('Finished today');

  await phone.pressControl(/^Delivery 1 ·/);

  expect(await phone.screen.findByLabelText('Not paid: 3 500 ₸')).toBeOnTheScreen();
  expect(phone.screen.getByText('2×')).toBeOnTheScreen();
});

test.each([
  ['courier', ['Orders'], '3 500 ₸'],
  ['manager', ['Orders', 'Delivery'], '4 500 ₸'],
])("shows a %s today's cash from the deliveries that they may read", async (role, controlNames, expectedAmount) => {
  const fixture = await createPickedUpDeliveryFixture();
  const { business, courier, secondCourier, deliveryId } = fixture;
  await courier.executeCommand('completeDelivery', { deliveryId, method: 'cash' });
  const delivery = await business.getDocument('deliveries', deliveryId);
  await business.setDocuments('deliveries', [
    { ...delivery, id: 'colleague', courierId: secondCourier.id, total: 100_000 },
    { ...delivery, id: 'yesterday', closedAt: delivery.closedAt - DAY_MS },
  ]);
  const phone = await launchApp(fixture[role]);

  for (const name of [...controlNames, 'Finished today']) await phone.pressControl(name);

  expect(await phone.screen.findByLabelText(`Cash collected: ${expectedAmount}`)).toBeOnTheScreen();
});
