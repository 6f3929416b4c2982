import type { ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus } from '../common/assignments';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

export async function completeBooking(context: CommandContext, input: ParsedInput<'completeBooking'>): Promise<void> {
  const bookingRef = context.collections.bookings.doc(input.bookingId);
  const booking = await getRequiredDocument(context.transaction, bookingRef);

  assertStatus(booking, ['taken']);
  assertAssigneeOrManager(context, booking.assigneeId);

  context.transaction.update(bookingRef, { status: 'completed', report: input.report });
}
