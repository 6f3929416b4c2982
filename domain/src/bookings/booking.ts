import type { MessageNotificationParams } from '../conversations';
import {
  canActOnAssignment,
  getBusinessInstant,
  getTimeOfDay,
  MINUTE_MS,
  type BusinessDaySettings,
  type Principal,
} from '../core';

export type BookingStatus = 'booked' | 'taken' | 'completed' | 'cancelled';

export const OPEN_BOOKING_STATUSES: BookingStatus[] = ['booked', 'taken'];

const LATE_ARRIVAL_DELAY_MS = 15 * MINUTE_MS;
const ACTION_WINDOW_MS = 30 * MINUTE_MS;
const SLOT_MS = 30 * MINUTE_MS;

export interface Booking {
  id: string;
  clientName: string;
  clientPhone: string;
  startAt: number;
  guestCount: number;
  /** What is booked: a table, a room or a treatment. */
  serviceName: string | null;
  comment: string | null;
  /** Normalized with `normalizeAccessCode`. */
  passCode: string;
  status: BookingStatus;
  assigneeId: string | null;
  assigneeName: string | null;
  arrivedAt: number | null;
  report: string | null;
  cancelReason: string | null;
  createdAt: number;
}

/** Where the client's visit stands, whoever has taken the booking. */
export type BookingStage = 'expected' | 'late' | 'arrived' | 'completed' | 'cancelled';

export type BookingErrorCode = 'unknown_booking_code' | 'booking_time_passed';

export type BookingSummary = Pick<Booking, 'clientName' | 'startAt' | 'guestCount'>;

export interface BookingNotificationParams {
  'bookings.created': BookingSummary;
  'bookings.cancelled': BookingSummary;
  'bookings.clientArrived': BookingSummary;
  'bookings.handedOver': BookingSummary & { colleagueName: string };
  'bookings.messageReceived': MessageNotificationParams;
  'bookings.clientMessageReceived': MessageNotificationParams;
}

export function summarizeBooking({ clientName, startAt, guestCount }: BookingSummary): BookingSummary {
  return { clientName, startAt, guestCount };
}

export function isBookingOpen(booking: Booking): boolean {
  return OPEN_BOOKING_STATUSES.includes(booking.status);
}

export function getBookingStage({ status, arrivedAt, startAt }: Booking, nowMs: number): BookingStage {
  if (status === 'completed' || status === 'cancelled') return status;
  if (arrivedAt !== null) return 'arrived';
  return nowMs - startAt > LATE_ARRIVAL_DELAY_MS ? 'late' : 'expected';
}

/** Near its start or arrival time, a booking needs anyone until it is taken, then its assignee until the arrival. */
export function isBookingActionable(booking: Booking, employeeId: string, nowMs: number): boolean {
  const { status, assigneeId, arrivedAt, startAt } = booking;
  const isAwaitedByEmployee = status === 'taken' && assigneeId === employeeId && arrivedAt === null;
  return (status === 'booked' || isAwaitedByEmployee) && Math.abs((arrivedAt ?? startAt) - nowMs) <= ACTION_WINDOW_MS;
}

/** The start that a form offers for `businessDate`: the next half hour, moved to that day. */
export function suggestBookingTime(businessDate: string, nowMs: number, settings: BusinessDaySettings): number {
  const nextSlotMs = Math.ceil(nowMs / SLOT_MS) * SLOT_MS;
  const slotOnDateMs = getBusinessInstant(businessDate, getTimeOfDay(nextSlotMs, settings.timezone), settings);
  return Math.max(nextSlotMs, slotOnDateMs);
}

/** Anyone may cancel a booking that nobody has taken. */
export function canCancelBooking(principal: Principal, { assigneeId }: Booking): boolean {
  return assigneeId === null || canActOnAssignment(principal, assigneeId);
}
