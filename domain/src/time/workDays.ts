import { MINUTE_MS } from '../core';
import { getShiftId, type Shift } from './shift';
import { isIncompleteArrival, isOpenArrival, type MarkInstant, type TimeMark } from './timeMark';

interface WorkTotals {
  workedMinutes: number;
  /** Zero with no planned shift. */
  overtimeMinutes: number;
}

/** One employee's date. Its totals cover closed arrival and departure pairs only. */
export interface WorkDay extends WorkTotals {
  employeeId: string;
  date: string;
  shift: Shift | null;
  /** Oldest first. */
  marks: TimeMark[];
  openArrival: TimeMark | null;
  hasIncompleteArrival: boolean;
}

type WorkDayRecords = Pick<WorkDay, 'employeeId' | 'date' | 'shift' | 'marks'>;

function sortByInstant<Mark extends MarkInstant>(marks: readonly Mark[]): Mark[] {
  return [...marks].sort((first, second) => first.at - second.at);
}

/** Drops the seconds of both instants, so that the result agrees with the displayed times. */
export function countMinutesBetween(startMs: number, endMs: number): number {
  return Math.max(0, Math.floor(endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS));
}

/** Sums the closed pairs: each departure with the arrival directly before it. */
export function calculateWorkedMinutes(marks: readonly MarkInstant[]): number {
  return sortByInstant(marks).reduce((totalMinutes, mark, index, sortedMarks) => {
    const previousMark = sortedMarks[index - 1];
    const isClosedPair = mark.kind === 'departure' && previousMark?.kind === 'arrival';
    return isClosedPair ? totalMinutes + countMinutesBetween(previousMark.at, mark.at) : totalMinutes;
  }, 0);
}

function calculateTotals(workedMinutes: number, shift: Shift | null): WorkTotals {
  return { workedMinutes, overtimeMinutes: shift ? Math.max(0, workedMinutes - shift.standardMinutes) : 0 };
}

/** The day's totals plus the time since its open arrival. */
export function calculateRunningTotals(day: WorkDay, nowMs: number): WorkTotals {
  const runningMinutes = day.openArrival ? countMinutesBetween(day.openArrival.at, nowMs) : 0;
  return calculateTotals(day.workedMinutes + runningMinutes, day.shift);
}

function summarizeWorkDay(records: WorkDayRecords, nowMs: number): WorkDay {
  const marks = sortByInstant(records.marks);
  return {
    ...records,
    ...calculateTotals(calculateWorkedMinutes(marks), records.shift),
    marks,
    openArrival: marks.find((mark) => isOpenArrival(mark, nowMs)) ?? null,
    hasIncompleteArrival: marks.some((mark) => isIncompleteArrival(mark, nowMs)),
  };
}

/** Returns one entry, in date order, for each employee and date that has a mark or a shift. */
export function summarizeWorkDays(marks: readonly TimeMark[], shifts: readonly Shift[], nowMs: number): WorkDay[] {
  const recordsByKey = new Map<string, WorkDayRecords>();

  function getRecords({ employeeId, date }: TimeMark | Shift): WorkDayRecords {
    const key = getShiftId(employeeId, date);
    const records = recordsByKey.get(key) ?? { employeeId, date, shift: null, marks: [] };
    recordsByKey.set(key, records);
    return records;
  }

  for (const shift of shifts) getRecords(shift).shift = shift;
  for (const mark of marks) getRecords(mark).marks.push(mark);

  return [...recordsByKey.values()]
    .map((records) => summarizeWorkDay(records, nowMs))
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns the matching entry of `days`, or a day with no shift and no marks. */
export function getWorkDay(days: readonly WorkDay[], employeeId: string, date: string): WorkDay {
  const day = days.find((candidate) => candidate.employeeId === employeeId && candidate.date === date);
  return day ?? summarizeWorkDay({ employeeId, date, shift: null, marks: [] }, 0);
}
