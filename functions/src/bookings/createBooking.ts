import { CommandError, HOUR_MS, summarizeBooking, type ParsedInput } from '@kezek/domain';
import { listStaffWithPermission, notifyStaff } from '../common/notifications';
import { parsePhoneNumber } from '../common/parsePhoneNumber';
import { generateAccessCode } from '../common/secrets';
import type { BusinessContext } from '../pipeline/context';
import { BOOKING_PASS_CODE_LENGTH, findBookingByPassCode } from './findBookingByPassCode';

/** Allows for a client who is already here. An earlier `startAt` is a wrong date, or seconds sent as milliseconds. */
const PAST_START_TOLERANCE_MS = HOUR_MS;

async function generateUnusedPassCode(context: BusinessContext): Promise<string> {
  const passCode = generateAccessCode(BOOKING_PASS_CODE_LENGTH);
  return (await findBookingByPassCode(context, passCode)) ? generateUnusedPassCode(context) : passCode;
}

/** Serves both the staff's command and the platform's route. */
export async function createBooking(
  context: BusinessContext,
  input: ParsedInput<'createBooking'>,
): Promise<{ bookingId: string; passCode: string }> {
  const { transaction, collections, business, nowMs } = context;
  const [passCode, candidates] = await Promise.all([
    generateUnusedPassCode(context),
    listStaffWithPermission(context, 'bookings.handle'),
  ]);

  if (input.startAt < nowMs - PAST_START_TOLERANCE_MS) {
    throw new CommandError(
      'booking_time_passed',
      `startAt ${input.startAt} is more than an hour before now (${nowMs}).`,
    );
  }
  const clientPhone = parsePhoneNumber(input.clientPhone, business.country);

  const bookingRef = collections.bookings.doc();
  transaction.create(bookingRef, {
    ...input,
    id: bookingRef.id,
    clientPhone,
    passCode,
    status: 'booked',
    assigneeId: null,
    assigneeName: null,
    arrivedAt: null,
    report: null,
    cancelReason: null,
    createdAt: nowMs,
  });
  notifyStaff(
    context,
    { candidates, assigneeId: null },
    { type: 'bookings.created', refId: bookingRef.id, params: summarizeBooking(input) },
  );
  return { bookingId: bookingRef.id, passCode };
}
