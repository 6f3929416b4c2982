import { DAY_MS } from '@kezek/domain';
import { addBooking } from '../../../dev/fixtures/addBooking';
import { createFrontDeskFixture } from '../../../tests/support/frontDeskFixture';
import { createPlatformClient } from '../../../tests/support/httpApi';

const NEW_BOOKING = { clientName: 'Aliya', clientPhone: '8 701 555 01 42', startAt: Date.now() + DAY_MS };

async function createBookingFixture(overrides = {}) {
  const fixture = await createFrontDeskFixture();
  const { bookingId } = await addBooking(fixture.business);
  await fixture.business.collections.bookings.doc(bookingId).update({ passCode: 'B7K294QX', ...overrides });
  return { ...fixture, bookingId, getBooking: () => fixture.business.getDocument('bookings', bookingId) };
}

async function createTakenBookingFixture() {
  const fixture = await createBookingFixture();
  await fixture.employee.executeCommand('takeBooking', { bookingId: fixture.bookingId });
  return fixture;
}

describe('booking routes', () => {
  test('creates one booking when the platform posts it twice at once', async () => {
    const { business } = await createFrontDeskFixture();
    const platform = await createPlatformClient(business);

    const responses = await Promise.all([1, 2].map(() => platform.post('/bookings', NEW_BOOKING, 'booking-1')));

    expect(await business.listDocuments('bookings')).toMatchObject([{ clientPhone: '+77015550142' }]);
    expect(responses[1].body).toEqual(responses[0].body);
  });

  test.each([
    [{ clientPhone: '555' }, 'invalid_phone'],
    [{ startAt: 1_900_000_000 }, 'booking_time_passed'],
    [{ guestCount: 0 }, 'invalid_input'],
  ])('rejects %j with %s', async (overrides, expectedCode) => {
    const { business } = await createFrontDeskFixture();
    const platform = await createPlatformClient(business);

    const { body } = await platform.post('/bookings', { ...NEW_BOOKING, ...overrides });

    expect(body.error.code).toBe(expectedCode);
  });

  test('notifies the assignee when the platform cancels', async () => {
    const { business, employee, bookingId } = await createTakenBookingFixture();
    const platform = await createPlatformClient(business);

    await platform.post(`/bookings/${bookingId}/cancel`, {});

    expect((await employee.listNotifications()).at(-1)).toMatchObject({ type: 'bookings.cancelled' });
  });
});

describe('booking commands', () => {
  test('accepts one of two simultaneous takeBooking commands', async () => {
    const { employee, colleague, bookingId } = await createBookingFixture();

    const results = await Promise.allSettled(
      [employee, colleague].map((actor) => actor.executeCommand('takeBooking', { bookingId })),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'already_taken' } },
    ]);
  });

  test.each(['takeBooking', 'recordBookingArrival', 'cancelBooking'])(
    'rejects %s on a cancelled booking',
    async (name) => {
      const { employee, bookingId } = await createBookingFixture({ status: 'cancelled' });

      await expect(employee.executeCommand(name, { bookingId })).rejects.toMatchObject({ code: 'status_changed' });
    },
  );

  test.each(['completeBooking', 'cancelBooking', 'handOverBooking'])(
    "rejects %s on a colleague's booking",
    async (name) => {
      const { colleague, bookingId } = await createTakenBookingFixture();

      const result = colleague.executeCommand(name, { bookingId, report: 'Served', colleagueId: colleague.id });

      await expect(result).rejects.toMatchObject({ code: 'not_assignee' });
    },
  );

  test('lets the receiver of a handover complete the booking', async () => {
    const { employee, colleague, bookingId, getBooking } = await createTakenBookingFixture();
    await employee.executeCommand('handOverBooking', { bookingId, colleagueId: colleague.id });

    await colleague.executeCommand('completeBooking', { bookingId, report: 'Served' });

    expect(await getBooking()).toMatchObject({ status: 'completed', report: 'Served', assigneeName: 'Marat Ospanov' });
  });

  test('keeps the first arrival time when an arrival is marked again', async () => {
    const { employee, bookingId, getBooking } = await createBookingFixture({ arrivedAt: 1000 });

    await employee.executeCommand('recordBookingArrival', { bookingId });

    expect(await getBooking()).toMatchObject({ arrivedAt: 1000 });
  });
});

describe('redeemBookingPass', () => {
  test.each(['b7k294qx', ' B7K2 94QX ', 'b7-k2–94-qx', 'В7К2-94QХ'])('accepts the code typed as "%s"', async (code) => {
    const { employee, bookingId } = await createBookingFixture();

    expect(await employee.executeCommand('redeemBookingPass', { code })).toEqual({ bookingId, verdict: 'accepted' });
  });

  test.each([
    ['wrong_day', { startAt: Date.now() + DAY_MS }, null],
    ['cancelled', { status: 'cancelled' }, null],
    ['used', { arrivedAt: 1000 }, 1000],
  ])('records nothing with the verdict %s', async (verdict, overrides, expectedArrivedAt) => {
    const { employee, getBooking } = await createBookingFixture(overrides);

    const result = await employee.executeCommand('redeemBookingPass', { code: 'B7K294QX' });

    expect(result.verdict).toBe(verdict);
    expect((await getBooking()).arrivedAt).toBe(expectedArrivedAt);
  });

  test('accepts one of two simultaneous scans', async () => {
    const { employee, colleague } = await createBookingFixture();

    const results = await Promise.all(
      [employee, colleague].map((actor) => actor.executeCommand('redeemBookingPass', { code: 'B7K294QX' })),
    );

    expect(results.map(({ verdict }) => verdict).sort()).toEqual(['accepted', 'used']);
  });

  test('notifies the assignee of the arrival', async () => {
    const { employee, colleague } = await createTakenBookingFixture();

    await colleague.executeCommand('redeemBookingPass', { code: 'B7K294QX' });

    expect((await employee.listNotifications()).at(-1)).toMatchObject({ type: 'bookings.clientArrived' });
  });

  test("rejects another business's code", async () => {
    const [{ employee }] = await Promise.all([createFrontDeskFixture(), createBookingFixture()]);

    const result = employee.executeCommand('redeemBookingPass', { code: 'B7K294QX' });

    await expect(result).rejects.toMatchObject({ code: 'unknown_booking_code' });
  });
});
