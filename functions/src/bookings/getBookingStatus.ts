import type { Booking } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export async function getBookingStatus(
  context: BusinessContext,
  { bookingId }: { bookingId: string },
): Promise<Pick<Booking, 'status' | 'passCode' | 'assigneeName' | 'arrivedAt' | 'report' | 'cancelReason'>> {
  const booking = await getRequiredDocument(context.transaction, context.collections.bookings.doc(bookingId));
  const { status, passCode, assigneeName, arrivedAt, report, cancelReason } = booking;
  return { status, passCode, assigneeName, arrivedAt, report, cancelReason };
}
