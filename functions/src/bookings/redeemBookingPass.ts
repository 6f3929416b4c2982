import { CommandError, getBookingPassVerdict, type CommandResult, type ParsedInput } from '@kezek/domain';
import { listStaffWithPermission } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';
import { findBookingByPassCode } from './findBookingByPassCode';
import { saveArrival } from './saveArrival';

/** Records the arrival only if the verdict is `accepted`. */
export async function redeemBookingPass(
  context: CommandContext,
  input: ParsedInput<'redeemBookingPass'>,
): Promise<CommandResult<'redeemBookingPass'>> {
  const [booking, candidates] = await Promise.all([
    findBookingByPassCode(context, input.code),
    listStaffWithPermission(context, 'bookings.handle'),
  ]);

  if (!booking) throw new CommandError('unknown_booking_code', 'No booking has a passCode that matches "code".');
  const verdict = getBookingPassVerdict(booking, context.nowMs, context.business);

  if (verdict === 'accepted') saveArrival(context, booking, candidates);
  return { bookingId: booking.id, verdict };
}
