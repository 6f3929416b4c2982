import { summarizeBooking, type ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus, getHandoverTarget } from '../common/assignments';
import { notifyEmployee } from '../common/notifications';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

export async function handOverBooking(context: CommandContext, input: ParsedInput<'handOverBooking'>): Promise<void> {
  const bookingRef = context.collections.bookings.doc(input.bookingId);
  const [booking, colleague] = await Promise.all([
    getRequiredDocument(context.transaction, bookingRef),
    getHandoverTarget(context, input.colleagueId, 'bookings.handle'),
  ]);

  assertStatus(booking, ['taken']);
  assertAssigneeOrManager(context, booking.assigneeId);

  context.transaction.update(bookingRef, { assigneeId: colleague.id, assigneeName: colleague.name });
  notifyEmployee(context, colleague.id, {
    type: 'bookings.handedOver',
    refId: booking.id,
    params: { ...summarizeBooking(booking), colleagueName: context.employee.name },
  });
}
