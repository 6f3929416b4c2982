import type { ParsedInput } from '@kezek/domain';
import { assertAvailable } from '../common/assignments';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

export async function takeBooking(context: CommandContext, input: ParsedInput<'takeBooking'>): Promise<void> {
  const { transaction, collections, employee } = context;
  const bookingRef = collections.bookings.doc(input.bookingId);
  const booking = await getRequiredDocument(transaction, bookingRef);

  assertAvailable(booking, 'booked');

  transaction.update(bookingRef, { status: 'taken', assigneeId: employee.id, assigneeName: employee.name });
}
