import { sortByName, type Employee } from '../core';
import type { WorkDay } from '../time';

/** Bounds the marks that one timesheet reads. */
export const MAX_TIMESHEET_DAY_COUNT = 93;

export interface TimesheetEntry {
  employee: Employee;
  days: WorkDay[];
  workedDayCount: number;
  incompleteDayCount: number;
  standardMinutes: number;
  workedMinutes: number;
  overtimeMinutes: number;
}

/** One entry for each employee, active or not, who has a shift or a mark in `workDays`. */
export function buildTimesheet(employees: readonly Employee[], workDays: readonly WorkDay[]): TimesheetEntry[] {
  return sortByName(employees).flatMap((employee) => {
    const days = workDays.filter((day) => day.employeeId === employee.id);
    const sumDays = (getValue: (day: WorkDay) => number): number => days.reduce((sum, day) => sum + getValue(day), 0);

    if (days.length === 0) return [];
    return {
      employee,
      days,
      workedDayCount: days.filter((day) => day.marks.length > 0).length,
      incompleteDayCount: days.filter((day) => day.hasIncompleteArrival).length,
      standardMinutes: sumDays((day) => day.shift?.standardMinutes ?? 0),
      workedMinutes: sumDays((day) => day.workedMinutes),
      overtimeMinutes: sumDays((day) => day.overtimeMinutes),
    };
  });
}
