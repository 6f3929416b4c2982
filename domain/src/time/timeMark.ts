import { HOUR_MS, type BusinessDaySettings } from '../core';
import { getWorkDate, type Shift } from './shift';

const MAX_OPEN_ARRIVAL_MS = 16 * HOUR_MS;
const MAX_OPEN_AFTER_PLANNED_END_MS = 4 * HOUR_MS;

export const TIME_MARK_KINDS = ['arrival', 'departure'] as const;
export type TimeMarkKind = (typeof TIME_MARK_KINDS)[number];

export interface TimeMarkCorrection {
  /** The mark's time before this correction; null where the manager added the mark. */
  previousAt: number | null;
  reason: string;
  managerId: string;
  managerName: string;
  correctedAt: number;
}

export interface TimeMark {
  id: string;
  employeeId: string;
  kind: TimeMarkKind;
  /** A `manual` mark was added by a manager. */
  method: 'location' | 'qr' | 'manual';
  at: number;
  /** The date that the mark counts toward. A departure has its arrival's. */
  date: string;
  /** The name of the site or check-in point when the mark was made. */
  locationName: string | null;
  pointId: string | null;
  lat: number | null;
  lng: number | null;
  /** For an arrival with no departure, the instant from which it is incomplete. Otherwise null. */
  incompleteAt: number | null;
  /** Oldest first. */
  corrections: TimeMarkCorrection[];
}

export type MarkInstant = Pick<TimeMark, 'kind' | 'at'>;

export function isOpenArrival({ incompleteAt }: TimeMark, nowMs: number): boolean {
  return incompleteAt !== null && nowMs < incompleteAt;
}

export function isIncompleteArrival({ incompleteAt }: TimeMark, nowMs: number): boolean {
  return incompleteAt !== null && incompleteAt <= nowMs;
}

/** The instant from which an arrival at `at` with no departure is incomplete. */
export function getIncompleteInstant(at: number, shift: Shift | undefined): number {
  return Math.max(at + MAX_OPEN_ARRIVAL_MS, (shift?.plannedEnd ?? at) + MAX_OPEN_AFTER_PLANNED_END_MS);
}

/** The derived fields of an arrival at the instant `at`. `nextMark` is the employee's following mark, if any. */
export function getArrivalTiming(
  at: number,
  shifts: readonly Shift[],
  settings: BusinessDaySettings,
  nextMark?: TimeMark,
): Pick<TimeMark, 'date' | 'incompleteAt'> {
  const date = getWorkDate(at, shifts, settings);
  if (nextMark) return { date, incompleteAt: nextMark.kind === 'departure' ? null : at };

  const shift = shifts.find((candidate) => candidate.date === date);
  return { date, incompleteAt: getIncompleteInstant(at, shift) };
}
