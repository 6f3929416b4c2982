import { summarizeBooking, type ParsedInput } from '@kezek/domain';
import { loadHandover } from '../common/loadHandover';
import { notifyEmployee } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';

export async function handOverBooking(context: CommandContext, input: ParsedInput<'handOverBooking'>): Promise<void> {
  const bookingRef = context.collections.bookings.doc(input.bookingId);
  const [booking, colleague] = await loadHandover(context, bookingRef, input.colleagueId, 'bookings.handle');

  context.transaction.update(bookingRef, { assigneeId: colleague.id, assigneeName: colleague.name });
  notifyEmployee(context, colleague.id, {
    type: 'bookings.handedOver',
    refId: booking.id,
    params: { ...summarizeBooking(booking), colleagueName: context.employee.name },
  });
}
