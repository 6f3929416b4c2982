import { getBusinessDate, HOUR_MS, type BusinessDaySettings } from '../core';
import type { Booking } from './booking';

export const BOOKING_PASS_VERDICTS = ['accepted', 'wrong_day', 'cancelled', 'used'] as const;
export type BookingPassVerdict = (typeof BOOKING_PASS_VERDICTS)[number];

/** A client who is this close to the booked time is on time, even across the start of a business day. */
const DAY_BOUNDARY_TOLERANCE_MS = 2 * HOUR_MS;

export function getBookingPassVerdict(
  booking: Booking,
  nowMs: number,
  settings: BusinessDaySettings,
): BookingPassVerdict {
  if (booking.status === 'cancelled') return 'cancelled';
  if (booking.status === 'completed' || booking.arrivedAt !== null) return 'used';

  const isSameDay = getBusinessDate(booking.startAt, settings) === getBusinessDate(nowMs, settings);
  return isSameDay || Math.abs(booking.startAt - nowMs) <= DAY_BOUNDARY_TOLERANCE_MS ? 'accepted' : 'wrong_day';
}
