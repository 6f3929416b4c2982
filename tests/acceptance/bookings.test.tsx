import { DAY_MS, formatDate, getBusinessDate } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { addBooking } from '../../dev/fixtures/addBooking';
import { createFrontDeskFixture } from '../support/frontDeskFixture';
import { launchApp } from '../support/TestPhone';

async function openBookings(bookingOverrides = {}, configureFakes?) {
  const fixture = await createFrontDeskFixture();
  const { bookingId } = await addBooking(fixture.business);
  await fixture.business.collections.bookings.doc(bookingId).update({ passCode: 'B7K294QX', ...bookingOverrides });
  const phone = await launchApp(fixture.employee, configureFakes);
  await phone.pressControl(/^Bookings/);
  return { ...fixture, phone, bookingId, getBooking: () => fixture.business.getDocument('bookings', bookingId) };
}

async function submitPassCode(phone, code) {
  await phone.pressControl('Scan pass');
  await phone.fillField(/code/i, code);
  await phone.pressControl('Record arrival');
}

test("lists tomorrow's booking only under tomorrow", async () => {
  const startAt = Date.now() + DAY_MS;
  const { phone, business } = await openBookings({ startAt });
  await phone.screen.findByText('No bookings on this day');

  await phone.pressControl(formatDate(getBusinessDate(startAt, business.data), 'en', 'long'));

  expect(await phone.screen.findByText('Aliya Nurgali')).toBeOnTheScreen();
});

test('lists a distant day chosen from the calendar', async () => {
  const startAt = Date.now() + 60 * DAY_MS;
  const { phone, business } = await openBookings({ startAt });

  await phone.pressControl('Choose a date');
  await phone.pressControl(/^Date: /);
  await phone.fillField('YYYY-MM-DD', getBusinessDate(startAt, business.data));
  await phone.pressControl('Done');

  expect(await phone.screen.findByText('Aliya Nurgali')).toBeOnTheScreen();
});

test('takes an imminent booking from Home', async () => {
  const { business, employee } = await createFrontDeskFixture();
  const { bookingId } = await addBooking(business);
  const phone = await launchApp(employee);

  await phone.pressControl('Take: Aliya Nurgali');

  await phone.findControl('Open: Aliya Nurgali');
  expect(await business.getDocument('bookings', bookingId)).toMatchObject({ assigneeId: employee.id });
});

test('calls the client of a listed booking while offline', async () => {
  const { phone } = await openBookings();
  await phone.findControl(/^Aliya Nurgali/);
  phone.disconnect();

  await phone.pressControl(/^Aliya Nurgali/);
  await phone.pressControl('Call the client');

  expect(phone.fakes.device.openedUrls).toEqual(['tel:+77015550142']);
});

test('tells the second employee to take a booking that a colleague has it', async () => {
  const { phone, colleague, bookingId } = await openBookings();
  await phone.pressControl(/^Aliya Nurgali/);
  await phone.screen.findByText('No messages yet');
  phone.proxies.firestore.setMode('blackhole');
  await colleague.executeCommand('takeBooking', { bookingId });

  await phone.pressControl('Take: Aliya Nurgali');

  expect(await phone.screen.findByText('Already taken by a colleague')).toBeOnTheScreen();
});

test('completes a taken booking with a report', async () => {
  const { phone, getBooking } = await openBookings();
  await phone.pressControl(/^Aliya Nurgali/);
  await phone.pressControl('Take: Aliya Nurgali');

  await phone.pressControl('Complete');
  await phone.fillField('Report', 'Paid by card');
  await phone.pressControl('Complete booking');

  await phone.screen.findByText('Completed');
  expect(await getBooking()).toMatchObject({ status: 'completed', report: 'Paid by card' });
});

test('hands a booking over to a colleague', async () => {
  const { phone, getBooking } = await openBookings();
  await phone.pressControl(/^Aliya Nurgali/);
  await phone.pressControl('Take: Aliya Nurgali');
  await phone.findControl('Complete');

  await phone.pressControl('More actions');
  await phone.pressControl('Hand over');
  await phone.pressControl(/Marat Ospanov/);

  await waitFor(async () => expect(await getBooking()).toMatchObject({ assigneeName: 'Marat Ospanov' }));
});

test('cancels a booking with a reason', async () => {
  const { phone, getBooking } = await openBookings();
  await phone.pressControl(/^Aliya Nurgali/);

  await phone.pressControl('More actions');
  await phone.pressControl('Cancel booking');
  await phone.pressControl('Did not come');
  await phone.pressControl('Cancel booking');

  await phone.screen.findByText('Cancelled');
  expect(await getBooking()).toMatchObject({ status: 'cancelled', cancelReason: 'Did not come' });
});

test('marks a client with no pass as arrived', async () => {
  const { phone, getBooking } = await openBookings();
  await phone.pressControl(/^Aliya Nurgali/);

  await phone.pressControl('More actions');
  await phone.pressControl('Mark as arrived');

  await phone.screen.findByText('Arrived');
  expect(await getBooking()).toMatchObject({ arrivedAt: expect.any(Number) });
});

test('records the arrival when a pass is scanned', async () => {
  const { phone, getBooking } = await openBookings();
  await phone.pressControl('Scan pass');
  await waitFor(() => expect(phone.fakes.scanner.isCameraActive).toBe(true));

  phone.fakes.scanner.scanCode('B7K294QX');

  await phone.screen.findByText('Arrival recorded');
  expect(await getBooking()).toMatchObject({ arrivedAt: expect.any(Number) });
});

test('accepts a loosely typed code when the camera is denied', async () => {
  const { phone } = await openBookings({}, (fakes) => (fakes.scanner.permissionStatus = 'denied'));

  await submitPassCode(phone, ' b7k2 - 94qx');

  expect(await phone.screen.findByText('Arrival recorded')).toBeOnTheScreen();
});

test.each([
  ['Booking cancelled', { status: 'cancelled' }],
  ['Already used', { status: 'completed' }],
])('warns "%s" for a pass of a booking with %j', async (expectedTitle, overrides) => {
  const { phone } = await openBookings(overrides);

  await submitPassCode(phone, 'B7K294QX');

  expect(await phone.screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test("shows a pass's verdict before its booking has loaded", async () => {
  const { phone } = await openBookings({ startAt: Date.now() + DAY_MS });
  phone.proxies.firestore.setMode('blackhole');

  await submitPassCode(phone, 'B7K294QX');

  expect(await phone.screen.findByText('Wrong day')).toBeOnTheScreen();
});

test('admits a client after a warning about the wrong day', async () => {
  const { phone, getBooking } = await openBookings({ startAt: Date.now() + DAY_MS });
  await submitPassCode(phone, 'B7K294QX');
  await phone.screen.findByText('Wrong day');

  await phone.pressControl('Admit anyway');

  await phone.screen.findByText('Arrival recorded');
  expect(await getBooking()).toMatchObject({ arrivedAt: expect.any(Number) });
});

test('creates a phoned-in booking', async () => {
  const { phone, business } = await openBookings();
  await phone.pressControl('New booking');

  await phone.fillField('Client’s name', 'Pavel Smirnov');
  await phone.fillField('Phone', '8 (705) 555-02-02');
  await phone.fillField('Guests', '4');
  await phone.pressControl('Create booking');

  await phone.findControl('Take: Pavel Smirnov');
  expect(await business.listDocuments('bookings')).toContainEqual(
    expect.objectContaining({ clientPhone: '+77055550202', guestCount: 4 }),
  );
});
