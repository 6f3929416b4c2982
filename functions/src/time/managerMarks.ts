import {
  CommandError,
  MAX_WORK_PERIOD_HOURS,
  type AdjacentMarks,
  type MarkSequenceError,
  type TimeMark,
  type TimeMarkCorrection,
} from '@kezek/domain';
import { notifyEmployee } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';
import { updateOnShiftUntil } from './updateOnShiftUntil';

export function assertNoSequenceError(errorCode: MarkSequenceError | null, at: number): void {
  if (errorCode) {
    throw new CommandError(errorCode, `at=${at} is in the future or conflicts with the adjacent marks.`, {
      hours: MAX_WORK_PERIOD_HOURS,
    });
  }
}

export function buildCorrection(
  { employee, nowMs }: CommandContext,
  previousAt: number | null,
  reason: string,
): TimeMarkCorrection {
  return { previousAt, reason, managerId: employee.id, managerName: employee.name, correctedAt: nowMs };
}

/** Stores a mark that a manager added or corrected, and notifies its employee. */
export function saveManagerMark(
  context: CommandContext,
  mark: TimeMark,
  { next }: AdjacentMarks,
  notificationType: 'time.markAdded' | 'time.markCorrected',
): void {
  context.transaction.set(context.collections.timeMarks.doc(mark.id), mark);
  if (!next) updateOnShiftUntil(context, mark);
  notifyEmployee(context, mark.employeeId, {
    type: notificationType,
    refId: mark.id,
    params: { kind: mark.kind, at: mark.at, date: mark.date, managerName: context.employee.name },
  });
}
