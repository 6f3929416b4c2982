import { getAdjacentShiftRange, isOpenArrival, type AdjacentMarks, type Shift, type TimeMark } from '@kezek/domain';
import { queryDocuments, queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export async function getOpenArrival(context: BusinessContext, employeeId: string): Promise<TimeMark | null> {
  const query = context.collections.timeMarks.where('employeeId', '==', employeeId).orderBy('at', 'desc').limit(1);
  const [lastMark] = await queryDocuments(context.transaction, query);
  return lastMark && isOpenArrival(lastMark, context.nowMs) ? lastMark : null;
}

/** `mark` itself is excluded, whether or not it is stored yet. */
export async function getAdjacentMarks(
  { transaction, collections }: BusinessContext,
  mark: Pick<TimeMark, 'id' | 'employeeId' | 'at'>,
): Promise<AdjacentMarks> {
  const employeeMarks = collections.timeMarks.where('employeeId', '==', mark.employeeId);
  const [[previous], laterMarks] = await Promise.all([
    queryDocuments(transaction, employeeMarks.where('at', '<', mark.at).orderBy('at', 'desc').limit(1)),
    queryDocuments(transaction, employeeMarks.where('at', '>=', mark.at).orderBy('at', 'asc').limit(2)),
  ]);
  return { previous, next: laterMarks.find(({ id }) => id !== mark.id) };
}

export function listAdjacentShifts(context: BusinessContext, employeeId: string, instant: number): Promise<Shift[]> {
  const { startDate, endDate } = getAdjacentShiftRange(instant, context.business);
  return queryDocumentsUnlocked(
    context.collections.shifts
      .where('employeeId', '==', employeeId)
      .where('date', '>=', startDate)
      .where('date', '<=', endDate),
  );
}
