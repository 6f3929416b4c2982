import {
  canCancelBooking,
  CommandError,
  OPEN_BOOKING_STATUSES,
  summarizeBooking,
  type ParsedInput,
} from '@kezek/domain';
import { assertStatus } from '../common/assignments';
import { notifyStaff } from '../common/notifications';
import type { BusinessContext } from '../pipeline/context';
import { loadBookingWithAudience } from './loadBookingWithAudience';

/** Serves both the staff's command and the platform's route. The platform may cancel any open booking. */
export async function cancelBooking(context: BusinessContext, input: ParsedInput<'cancelBooking'>): Promise<void> {
  const { transaction, collections, business, employee } = context;
  const [booking, candidates] = await loadBookingWithAudience(context, input.bookingId);

  assertStatus(booking, OPEN_BOOKING_STATUSES);
  if (employee && !canCancelBooking({ business, employee }, booking)) {
    throw new CommandError('not_assignee', `Booking ${booking.id} has assigneeId "${booking.assigneeId}".`);
  }

  transaction.update(collections.bookings.doc(booking.id), { status: 'cancelled', cancelReason: input.reason });
  notifyStaff(
    context,
    { candidates, assigneeId: booking.assigneeId },
    { type: 'bookings.cancelled', refId: booking.id, params: summarizeBooking(booking) },
  );
}
