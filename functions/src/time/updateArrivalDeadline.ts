import { getIncompleteInstant, type Shift } from '@kezek/domain';
import type { BusinessContext } from '../pipeline/context';
import { getOpenArrival } from './timeQueries';
import { updateOnShiftUntil } from './updateOnShiftUntil';

/** Recomputes `incompleteAt` of the arrival that is open on an edited shift. It reads, so it precedes any write. */
export async function updateArrivalDeadline(context: BusinessContext, shift: Shift): Promise<void> {
  const arrival = await getOpenArrival(context, shift.employeeId);
  if (arrival?.date !== shift.date) return;

  const incompleteAt = getIncompleteInstant(arrival.at, shift);
  context.transaction.update(context.collections.timeMarks.doc(arrival.id), { incompleteAt });
  updateOnShiftUntil(context, { ...arrival, incompleteAt });
}
