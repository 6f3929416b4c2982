import { HOUR_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { addRequest } from '../../dev/fixtures/addRequest';
import { createFrontDeskFixture } from '../support/frontDeskFixture';
import { launchApp } from '../support/TestPhone';

async function openRequests(employee, configureFakes?) {
  const phone = await launchApp(employee, configureFakes);
  await phone.pressControl(/^Requests/);
  return phone;
}

async function openRequest(overrides = {}) {
  const { business, employee } = await createFrontDeskFixture();
  const { requestId } = await addRequest(business, overrides);
  const phone = await openRequests(employee);
  await phone.pressControl(/^Room 204/);
  return { phone, getRequest: () => business.getDocument('requests', requestId) };
}

test('lists an overdue request first and marks it', async () => {
  const { business, employee } = await createFrontDeskFixture();
  await addRequest(business, { location: 'Room 101', dueAt: Date.now() + HOUR_MS }, Date.now() - 2 * HOUR_MS);
  await addRequest(business, { location: 'Room 102' }, Date.now() - HOUR_MS);

  const { screen } = await openRequests(employee);

  const titles = await screen.findAllByText(/^Room \d+ · Housekeeping$/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Room 102 · Housekeeping', 'Room 101 · Housekeeping']);
  expect(screen.getByText(/^Overdue \d+ min/)).toBeOnTheScreen();
});

test('filters requests by type', async () => {
  const { business, employee } = await createFrontDeskFixture();
  await addRequest(business);
  await addRequest(business, { typeId: 'repair', description: 'The tap drips' });
  const phone = await openRequests(employee);

  await phone.pressControl('Repair 1');

  expect(await phone.screen.findByText('The tap drips')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Extra towels')).not.toBeOnTheScreen();
});

test('tells the second employee to take a request that a colleague has it', async () => {
  const { business, employee, colleague } = await createFrontDeskFixture();
  const reference = await addRequest(business);
  const phone = await openRequests(employee);
  await phone.findControl(/^Take/);
  phone.proxies.firestore.setMode('blackhole');
  await colleague.executeCommand('takeRequest', reference);

  await phone.pressControl(/^Take/);

  expect(await phone.screen.findByText('Already taken by a colleague')).toBeOnTheScreen();
});

test("shows a type's field as a label and a word", async () => {
  const { phone } = await openRequest({ fields: { mayEnter: false } });

  expect(await phone.screen.findByText('May enter the room')).toBeOnTheScreen();
  expect(phone.screen.getByText('No')).toBeOnTheScreen();
});

test('opens a phone number and an e-mail address inside the description', async () => {
  const { phone } = await openRequest({ description: 'Call 8 701 555 01 42 or write to guest@example.com.' });

  await phone.pressControl('8 701 555 01 42');
  await phone.pressControl('guest@example.com');

  expect(phone.fakes.device.openedUrls).toEqual(['tel:+77015550142', 'mailto:guest@example.com']);
});

test('finishes a taken request with a resolution', async () => {
  const { phone, getRequest } = await openRequest();
  await phone.pressControl(/^Take/);

  await phone.pressControl('Finish');
  await phone.fillField('Resolution', 'Two towels delivered');
  await phone.pressControl('Finish request');

  await phone.screen.findByText('Request finished');
  expect(await getRequest()).toMatchObject({ status: 'done', resolution: 'Two towels delivered' });
});

test('hands a request over to a colleague', async () => {
  const { phone, getRequest } = await openRequest();
  await phone.pressControl(/^Take/);

  await phone.pressControl('Hand over');
  await phone.pressControl(/Marat Ospanov/);

  await waitFor(async () => expect(await getRequest()).toMatchObject({ assigneeName: 'Marat Ospanov' }));
});

test("lists only the employee's own request under Mine", async () => {
  const { business, employee, colleague } = await createFrontDeskFixture();
  await employee.executeCommand('takeRequest', await addRequest(business, { description: 'An iron' }));
  await colleague.executeCommand('takeRequest', await addRequest(business));
  const phone = await openRequests(employee);

  await phone.pressControl(/^Mine/);

  expect(await phone.screen.findByText('An iron')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Extra towels')).not.toBeOnTheScreen();
});

test('finds a finished request beyond the first page', async () => {
  const { business, employee } = await createFrontDeskFixture();
  const { requestId } = await addRequest(business);
  const request = { ...(await business.getDocument('requests', requestId)), status: 'done', doneAt: Date.now() };
  await business.setDocuments('requests', [
    { ...request, description: 'No hot water', doneAt: Date.now() - HOUR_MS },
    ...Array.from({ length: 50 }, (_, index) => ({ ...request, id: `later-${index}` })),
  ]);
  const phone = await openRequests(employee);
  await phone.pressControl('Finished');
  await phone.fillField('Search', 'water');

  await phone.pressControl('Search older requests');

  expect(await phone.screen.findByText('No hot water')).toBeOnTheScreen();
});

test('finds a finished request by its resolution', async () => {
  const { business, employee } = await createFrontDeskFixture();
  for (const [description, resolution] of [
    ['No hot water', 'Boiler restarted'],
    ['No light', 'Bulb replaced'],
  ]) {
    const { requestId } = await addRequest(business, { typeId: 'repair', description });
    await business.collections.requests.doc(requestId).update({ status: 'done', resolution, doneAt: Date.now() });
  }
  const phone = await openRequests(employee);
  await phone.pressControl('Finished');
  await phone.screen.findByText('No light');

  await phone.pressControl('Repair');
  await phone.fillField('Search', 'BOILER');

  expect(await phone.screen.findByText('No hot water')).toBeOnTheScreen();
  expect(phone.screen.queryByText('No light')).not.toBeOnTheScreen();
});

test('creates a request with only the fields of the type chosen last', async () => {
  const { business, employee } = await createFrontDeskFixture();
  const phone = await openRequests(employee);
  await phone.pressControl('New request');
  await phone.fillField('What is needed', 'A car for two');
  await phone.pressControl('Yes');

  await phone.pressControl('Transfer');
  await phone.pressControl('Airport');
  await phone.pressControl('Choose: Date');
  await phone.fillField('YYYY-MM-DD', '2027-03-01');
  await phone.fillField('Passengers (optional)', ' 2 ');
  await phone.pressControl('Create request');

  await phone.findControl('Take: Transfer');
  const [request] = await business.listDocuments('requests');
  expect(request.details.map(({ value }) => value)).toEqual(['Airport', '2027-03-01', 2]);
});

test("does not carry an answer over to another type's field with the same key", async () => {
  const { business, employee } = await createFrontDeskFixture();
  const field = { key: 'date', label: 'Broken since', kind: 'text', isRequired: false, options: [] };
  await business.collections.requestTypes.doc('repair').update({ fields: [field] });
  const phone = await openRequests(employee);
  await phone.pressControl('New request');
  await phone.pressControl('Repair');
  await phone.fillField('Broken since (optional)', 'Last night');

  await phone.pressControl('Transfer');

  expect(await phone.findControl('Choose: Date')).toBeOnTheScreen();
});

test("reads a chosen due time in the business's time zone", async () => {
  const { business, employee } = await createFrontDeskFixture();
  const phone = await openRequests(employee);
  await phone.pressControl('New request');
  await phone.fillField('What is needed', 'A wake-up call');

  await phone.pressControl('Set a due time');
  await phone.pressControl(/^Due date: /);
  await phone.fillField('YYYY-MM-DD', '2031-03-01');
  await phone.pressControl(/^Due time: /);
  await phone.fillField('HH:mm', '07:30');
  await phone.pressControl('Create request');

  await phone.findControl('Take: Housekeeping');
  expect(await business.listDocuments('requests')).toMatchObject([{ dueAt: Date.parse('2031-03-01T07:30+05:00') }]);
});

test("marks a type's required fields that are left blank", async () => {
  const { employee } = await createFrontDeskFixture();
  const phone = await openRequests(employee);
  await phone.pressControl('New request');
  await phone.pressControl('Transfer');
  await phone.fillField('What is needed', 'A car for two');

  await phone.pressControl('Create request');

  expect(await phone.screen.findAllByText('Fill this in')).toHaveLength(2);
});

test('attaches a photo from the gallery when the camera is denied', async () => {
  const { business, employee } = await createFrontDeskFixture();
  const phone = await openRequests(employee, (fakes) => (fakes.photos.permissionStatus = 'denied'));
  await phone.pressControl('New request');
  await phone.pressControl('Repair');
  await phone.fillField('What is needed', 'The tap drips');

  await phone.pressControl('Gallery');
  await phone.findControl('Photo 1 of 1');
  await phone.pressControl('Create request');

  await phone.findControl('Take: Repair');
  expect(await business.listDocuments('requests')).toMatchObject([{ photoIds: [expect.any(String)] }]);
});
