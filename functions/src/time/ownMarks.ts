import {
  CommandError,
  getArrivalTiming,
  getTimeOfDay,
  type MarkReceipt,
  type Shift,
  type TimeMark,
} from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { getOpenArrival, listAdjacentShifts } from './timeQueries';
import { updateOnShiftUntil } from './updateOnShiftUntil';

interface ShiftState {
  openArrival: TimeMark | null;
  shifts: Shift[];
}

type MarkDetails = Pick<TimeMark, 'kind' | 'method' | 'locationName' | 'pointId' | 'lat' | 'lng'>;

export async function loadShiftState(context: CommandContext): Promise<ShiftState> {
  const [openArrival, shifts] = await Promise.all([
    getOpenArrival(context, context.employee.id),
    listAdjacentShifts(context, context.employee.id, context.nowMs),
  ]);
  return { openArrival, shifts };
}

/** Writes the caller's mark at the server's time, once its location or code has been verified. */
export function createOwnMark(
  context: CommandContext,
  { openArrival, shifts }: ShiftState,
  details: MarkDetails,
): MarkReceipt {
  const { transaction, collections, business, employee, nowMs } = context;

  if (details.kind === 'arrival' && openArrival) {
    throw new CommandError('arrival_already_marked', `Arrival ${openArrival.id} is still open.`, {
      time: getTimeOfDay(openArrival.at, business.timezone),
    });
  }
  if (details.kind === 'departure' && !openArrival) {
    throw new CommandError('no_open_arrival', `Employee ${employee.id} has no open arrival.`);
  }

  const markRef = collections.timeMarks.doc();
  const timing = openArrival
    ? { date: openArrival.date, incompleteAt: null }
    : getArrivalTiming(nowMs, shifts, business);
  const mark: TimeMark = { ...details, ...timing, id: markRef.id, employeeId: employee.id, at: nowMs, corrections: [] };

  transaction.create(markRef, mark);
  if (openArrival) transaction.update(collections.timeMarks.doc(openArrival.id), { incompleteAt: null });
  updateOnShiftUntil(context, mark);
  return { markId: mark.id, kind: mark.kind, at: mark.at };
}
