import { findInsertionError, getArrivalTiming, type ParsedInput, type TimeMark } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { assertNoSequenceError, buildCorrection, saveManagerMark } from './managerMarks';
import { getAdjacentMarks, listAdjacentShifts } from './timeQueries';

export async function addTimeMark(
  context: CommandContext,
  { employeeId, kind, at, reason }: ParsedInput<'addTimeMark'>,
): Promise<void> {
  const { transaction, collections } = context;
  const { id } = collections.timeMarks.doc();
  const [adjacentMarks, shifts] = await Promise.all([
    getAdjacentMarks(context, { id, employeeId, at }),
    listAdjacentShifts(context, employeeId, at),
    getRequiredDocument(transaction, collections.staffProfiles.doc(employeeId)),
  ]);

  assertNoSequenceError(findInsertionError({ kind, at }, adjacentMarks, context.nowMs), at);

  const closedArrival = kind === 'departure' ? adjacentMarks.previous : undefined;
  const timing = closedArrival
    ? { date: closedArrival.date, incompleteAt: null }
    : getArrivalTiming(at, shifts, context.business, adjacentMarks.next);
  const mark: TimeMark = {
    ...timing,
    id,
    employeeId,
    kind,
    at,
    method: 'manual',
    locationName: null,
    pointId: null,
    lat: null,
    lng: null,
    corrections: [buildCorrection(context, null, reason)],
  };

  if (closedArrival) transaction.update(collections.timeMarks.doc(closedArrival.id), { incompleteAt: null });
  saveManagerMark(context, mark, adjacentMarks, 'time.markAdded');
}
