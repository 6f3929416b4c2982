import type { Booking, StaffProfile } from '@kezek/domain';
import { listStaffWithPermission } from '../common/notifications';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

/** Loads a booking and the staff who can be notified about it. */
export function loadBookingWithAudience(
  context: BusinessContext,
  bookingId: string,
): Promise<[booking: Booking, candidates: StaffProfile[]]> {
  return Promise.all([
    getRequiredDocument(context.transaction, context.collections.bookings.doc(bookingId)),
    listStaffWithPermission(context, 'bookings.handle'),
  ]);
}
