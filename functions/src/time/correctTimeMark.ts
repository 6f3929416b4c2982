import {
  CommandError,
  findCorrectionError,
  getArrivalTiming,
  isIncompleteArrival,
  type ParsedInput,
  type TimeMark,
} from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { assertNoSequenceError, buildCorrection, saveManagerMark } from './managerMarks';
import { getAdjacentMarks, listAdjacentShifts } from './timeQueries';

const MAX_CORRECTION_COUNT = 20;

export async function correctTimeMark(
  context: CommandContext,
  { markId, at, reason }: ParsedInput<'correctTimeMark'>,
): Promise<void> {
  const { transaction, collections } = context;
  const mark = await getRequiredDocument(transaction, collections.timeMarks.doc(markId));
  const [adjacentMarks, shifts] = await Promise.all([
    getAdjacentMarks(context, mark),
    listAdjacentShifts(context, mark.employeeId, at),
  ]);
  const { next } = adjacentMarks;

  if (at === mark.at) throw new CommandError('mark_unchanged', `Mark ${mark.id} already has at=${at}.`);
  assertNoSequenceError(findCorrectionError({ kind: mark.kind, at }, adjacentMarks, context.nowMs), at);
  if (mark.corrections.length >= MAX_CORRECTION_COUNT) {
    throw new CommandError('input_too_large', `Mark ${mark.id} already has ${MAX_CORRECTION_COUNT} corrections.`, {
      maximum: MAX_CORRECTION_COUNT,
    });
  }

  const correctedMark: TimeMark = {
    ...mark,
    ...(mark.kind === 'arrival' && getArrivalTiming(at, shifts, context.business, next)),
    // Moving an incomplete arrival must not put the employee back on shift.
    ...(isIncompleteArrival(mark, context.nowMs) && { incompleteAt: at }),
    at,
    corrections: [...mark.corrections, buildCorrection(context, mark.at, reason)],
  };

  if (next?.kind === 'departure') transaction.update(collections.timeMarks.doc(next.id), { date: correctedMark.date });
  saveManagerMark(context, correctedMark, adjacentMarks, 'time.markCorrected');
}
