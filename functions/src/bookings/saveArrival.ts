import { summarizeBooking, type Booking, type StaffProfile } from '@kezek/domain';
import { notifyStaff } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';

export function saveArrival(context: CommandContext, booking: Booking, candidates: StaffProfile[]): void {
  context.transaction.update(context.collections.bookings.doc(booking.id), { arrivedAt: context.nowMs });
  notifyStaff(
    context,
    { candidates, assigneeId: booking.assigneeId },
    { type: 'bookings.clientArrived', refId: booking.id, params: summarizeBooking(booking) },
  );
}
