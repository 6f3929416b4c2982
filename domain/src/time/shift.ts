import { addDays, getBusinessDate, HOUR_MS, type BusinessDaySettings, type DateRange } from '../core';

const EARLY_ARRIVAL_WINDOW_MS = 2 * HOUR_MS;

export interface Shift {
  /** From `getShiftId`. */
  id: string;
  employeeId: string;
  /** The date on which the shift starts; a night shift ends on the next one. */
  date: string;
  plannedStart: number;
  plannedEnd: number;
  standardMinutes: number;
}

/** An employee has at most one shift per date. */
export function getShiftId(employeeId: string, date: string): string {
  return `${employeeId}_${date}`;
}

/** The dates whose shifts `getWorkDate` needs for `instant`. */
export function getAdjacentShiftRange(instant: number, settings: BusinessDaySettings): DateRange {
  const businessDate = getBusinessDate(instant, settings);
  return { startDate: addDays(businessDate, -1), endDate: addDays(businessDate, 1) };
}

/** True from shortly before the planned start until the planned end. */
export function isShiftActive(shift: Shift, instant: number): boolean {
  return shift.plannedStart - EARLY_ARRIVAL_WINDOW_MS <= instant && instant < shift.plannedEnd;
}

/**
 * The date that an arrival at `instant` counts toward: that of the shift which is running or about to start,
 * otherwise the business date. So a return from a break at 02:30 stays with the night shift.
 */
export function getWorkDate(instant: number, shifts: readonly Shift[], settings: BusinessDaySettings): string {
  const shiftDates = shifts.filter((shift) => isShiftActive(shift, instant)).map((shift) => shift.date);
  return shiftDates.sort().at(-1) ?? getBusinessDate(instant, settings);
}
