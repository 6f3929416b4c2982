import { getBusinessInstant, HOUR_MS, MINUTE_MS, type BusinessDaySettings } from '../core';
import { getWorkDate, isShiftActive } from './shift';
import type { MarkInstant, TimeMark } from './timeMark';
import { countMinutesBetween, getWorkDay, type WorkDay } from './workDays';

const LATE_TOLERANCE_MINUTES = 5;
const DEPARTURE_REMINDER_DELAY_MS = 10 * MINUTE_MS;
const RECENT_MARK_WINDOW_MS = 2 * HOUR_MS;
const DEFAULT_SHIFT_START_TIME = '09:00';
const DEFAULT_SHIFT_DURATION_MS = 8 * HOUR_MS;

export type AttendanceStatus = 'on_shift' | 'incomplete' | 'departed' | 'absent' | 'expected' | 'no_shift';

/**
 * The employee's day with an open arrival, otherwise the one that an arrival now would count toward.
 * Between shifts a day with a recent mark stays current, so that a departure after midnight shows its totals.
 */
export function getCurrentWorkDay(
  days: readonly WorkDay[],
  employeeId: string,
  nowMs: number,
  settings: BusinessDaySettings,
): WorkDay {
  const employeeDays = days.filter((day) => day.employeeId === employeeId);
  const shifts = employeeDays.flatMap((day) => day.shift ?? []);
  const recentDay = shifts.some((shift) => isShiftActive(shift, nowMs))
    ? undefined
    : employeeDays.filter((day) => day.marks.some((mark) => nowMs - mark.at < RECENT_MARK_WINDOW_MS)).at(-1);

  return (
    employeeDays.find((day) => day.openArrival) ??
    recentDay ??
    getWorkDay(employeeDays, employeeId, getWorkDate(nowMs, shifts, settings))
  );
}

/** Minutes from the planned start to the first arrival, or to now if there is none. Zero within the tolerance. */
export function calculateLateMinutes({ shift, marks }: WorkDay, nowMs: number): number {
  if (!shift) return 0;

  const lateMinutes = countMinutesBetween(shift.plannedStart, Math.min(marks[0]?.at ?? nowMs, shift.plannedEnd));
  return lateMinutes > LATE_TOLERANCE_MINUTES ? lateMinutes : 0;
}

export function getAttendanceStatus(day: WorkDay, nowMs: number): AttendanceStatus {
  if (day.openArrival) return 'on_shift';
  if (day.hasIncompleteArrival) return 'incomplete';
  if (day.marks.length > 0) return 'departed';
  if (!day.shift) return 'no_shift';
  return calculateLateMinutes(day, nowMs) > 0 ? 'absent' : 'expected';
}

/** Null with no open arrival or no shift, and for someone who arrived after the shift was over. */
export function getDepartureReminderInstant({ shift, openArrival }: WorkDay): number | null {
  if (!shift || !openArrival) return null;

  const reminderAt = shift.plannedEnd + DEPARTURE_REMINDER_DELAY_MS;
  return openArrival.at < reminderAt ? reminderAt : null;
}

/** Stays before the next arrival: a later departure would close that one instead. */
function suggestDepartureInstant({ shift, marks }: WorkDay, arrival: TimeMark, nowMs: number): number {
  const nextMark = marks.find((mark) => mark.at > arrival.at);
  const expectedAt = shift && shift.plannedEnd > arrival.at ? shift.plannedEnd : arrival.at + DEFAULT_SHIFT_DURATION_MS;
  return Math.min(expectedAt, nextMark ? nextMark.at - MINUTE_MS : nowMs);
}

/** The mark that a manager most likely needs to add: the planned departure of an unclosed arrival, or an arrival. */
export function suggestMissingMark(day: WorkDay, nowMs: number, settings: BusinessDaySettings): MarkInstant {
  const unclosedArrival = day.marks.find((mark) => mark.incompleteAt !== null);
  if (unclosedArrival) return { kind: 'departure', at: suggestDepartureInstant(day, unclosedArrival, nowMs) };

  const expectedAt = day.shift?.plannedStart ?? getBusinessInstant(day.date, DEFAULT_SHIFT_START_TIME, settings);
  return { kind: 'arrival', at: Math.min(expectedAt, nowMs) };
}
