import { HOUR_MS } from '@kezek/domain';
import { addBooking } from '../../dev/fixtures/addBooking';
import type { Scenario } from './Scenario';

export const bookingScenario: Scenario = {
  async runEveryOperation({ business, staff }, driver) {
    const input = {
      clientName: 'Asel Mukanova',
      clientPhone: '+77015550201',
      startAt: Date.now() + HOUR_MS,
      guestCount: 4,
      serviceName: 'Terrace',
      comment: 'By the window',
    };

    const { bookingId, passCode } = await driver.requestAsPlatform({ method: 'post', path: '/bookings', input });
    await driver.executeCommand(staff.waiter, 'takeBooking', { bookingId });
    await driver.executeCommand(staff.security, 'redeemBookingPass', { code: passCode });
    await driver.executeCommand(staff.waiter, 'handOverBooking', { bookingId, colleagueId: staff.secondWaiter.id });
    await driver.executeCommand(staff.secondWaiter, 'completeBooking', { bookingId, report: 'All went well' });
    await driver.requestAsPlatform({ method: 'get', path: '/bookings/:bookingId', params: { bookingId } });

    const staffBooking = await driver.executeCommand(staff.waiter, 'createBooking', input);
    await driver.executeCommand(staff.waiter, 'recordBookingArrival', { bookingId: staffBooking.bookingId });
    await driver.executeCommand(staff.waiter, 'cancelBooking', { bookingId: staffBooking.bookingId, reason: 'Left' });

    await driver.requestAsPlatform({
      method: 'post',
      path: '/bookings/:bookingId/cancel',
      params: { bookingId: (await addBooking(business)).bookingId },
      input: { reason: 'Plans changed' },
    });
  },

  async addHistory({ business, nowMs }) {
    const completedBooking = (await business.listDocuments('bookings')).find(({ status }) => status === 'completed');
    const bookings = Array.from({ length: 2000 }, (_, index) => ({
      ...completedBooking,
      id: `past-${index}`,
      passCode: String(index).padStart(8, '0'),
      startAt: nowMs - (index + 13) * 4 * HOUR_MS,
    }));
    await business.setDocuments('bookings', bookings);
  },
};
