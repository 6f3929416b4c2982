import { HOUR_MS } from '../core';
import { isOpenArrival, type MarkInstant, type TimeMark } from './timeMark';

export const MAX_WORK_PERIOD_HOURS = 30;

export type MarkSequenceError =
  'mark_in_future' | 'mark_out_of_order' | 'mark_without_arrival' | 'work_period_too_long';

/** The same employee's marks directly before and after a mark. */
export interface AdjacentMarks {
  previous?: TimeMark;
  next?: TimeMark;
}

/** Checks a mark's corrected time: it must stay between its adjacent marks. */
export function findCorrectionError(
  { kind, at }: MarkInstant,
  { previous, next }: AdjacentMarks,
  nowMs: number,
): MarkSequenceError | null {
  if (at > nowMs) return 'mark_in_future';
  if ((previous && at <= previous.at) || (next && at >= next.at)) return 'mark_out_of_order';

  const pairedMark = kind === 'departure' ? previous : next;
  const periodMs = pairedMark && pairedMark.kind !== kind ? Math.abs(at - pairedMark.at) : 0;
  return periodMs > MAX_WORK_PERIOD_HOURS * HOUR_MS ? 'work_period_too_long' : null;
}

/** Checks a new mark: it must not split a closed pair or repeat an open arrival, and a departure needs an arrival. */
export function findInsertionError(
  mark: MarkInstant,
  { previous, next }: AdjacentMarks,
  nowMs: number,
): MarkSequenceError | null {
  if (next?.kind === 'departure') return 'mark_out_of_order';
  if (mark.kind === 'departure' && previous?.kind !== 'arrival') return 'mark_without_arrival';
  if (mark.kind === 'arrival' && previous && isOpenArrival(previous, mark.at)) return 'mark_out_of_order';
  return findCorrectionError(mark, { previous, next }, nowMs);
}
