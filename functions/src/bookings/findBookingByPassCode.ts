import { normalizeAccessCode, type Booking } from '@kezek/domain';
import { queryDocuments } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export const BOOKING_PASS_CODE_LENGTH = 8;

/** `code` is as scanned or typed, so it can be the content of any QR code. */
export async function findBookingByPassCode(context: BusinessContext, code: string): Promise<Booking | undefined> {
  const passCode = normalizeAccessCode(code);
  if (passCode.length !== BOOKING_PASS_CODE_LENGTH) return undefined;

  const query = context.collections.bookings.where('passCode', '==', passCode).limit(1);
  const [booking] = await queryDocuments(context.transaction, query);
  return booking;
}
