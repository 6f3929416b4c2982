import { addDays, getInstant, getTimeOfDay, MINUTE_MS } from '../core';
import { getShiftId, type Shift } from '../time/shift';

/** A shift in wall-clock terms, as an admin enters it. */
export interface ShiftPlan {
  employeeId: string;
  date: string;
  startTime: string;
  /** A time at or before `startTime` is on the next date. */
  endTime: string;
  breakMinutes: number;
}

export function buildShiftFromPlan(plan: ShiftPlan, timezone: string): Shift {
  const { employeeId, date, startTime, endTime, breakMinutes } = plan;
  const plannedStart = getInstant(date, startTime, timezone);
  const plannedEnd = getInstant(isOvernightPlan(plan) ? addDays(date, 1) : date, endTime, timezone);
  const standardMinutes = (plannedEnd - plannedStart) / MINUTE_MS - breakMinutes;
  return { id: getShiftId(employeeId, date), employeeId, date, plannedStart, plannedEnd, standardMinutes };
}

export function getShiftPlan(shift: Shift, timezone: string): ShiftPlan {
  const { employeeId, date, plannedStart, plannedEnd, standardMinutes } = shift;
  return {
    employeeId,
    date,
    startTime: getTimeOfDay(plannedStart, timezone),
    endTime: getTimeOfDay(plannedEnd, timezone),
    breakMinutes: Math.round((plannedEnd - plannedStart) / MINUTE_MS) - standardMinutes,
  };
}

export function isOvernightPlan({ startTime, endTime }: ShiftPlan): boolean {
  return endTime <= startTime;
}

/** True if another shift of the same employee overlaps `shift`. */
export function hasOverlappingShift(shift: Shift, shifts: readonly Shift[]): boolean {
  return shifts.some(
    (other) =>
      other.employeeId === shift.employeeId &&
      other.id !== shift.id &&
      other.plannedStart < shift.plannedEnd &&
      shift.plannedStart < other.plannedEnd,
  );
}
