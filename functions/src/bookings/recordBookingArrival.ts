import { OPEN_BOOKING_STATUSES, type ParsedInput } from '@kezek/domain';
import { assertStatus } from '../common/assignments';
import type { CommandContext } from '../pipeline/context';
import { loadBookingWithAudience } from './loadBookingWithAudience';
import { saveArrival } from './saveArrival';

/** For a client with no pass, or one admitted on another day. The first recorded arrival stands. */
export async function recordBookingArrival(
  context: CommandContext,
  input: ParsedInput<'recordBookingArrival'>,
): Promise<void> {
  const [booking, candidates] = await loadBookingWithAudience(context, input.bookingId);

  assertStatus(booking, OPEN_BOOKING_STATUSES);

  if (booking.arrivedAt === null) saveArrival(context, booking, candidates);
}
