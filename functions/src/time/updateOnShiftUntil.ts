import { isOpenArrival, type TimeMark } from '@kezek/domain';
import type { BusinessContext } from '../pipeline/context';

/** Publishes the shift state to colleagues, who cannot read marks. `lastMark` is the employee's latest. */
export function updateOnShiftUntil(context: BusinessContext, lastMark: TimeMark): void {
  context.transaction.update(context.collections.staffProfiles.doc(lastMark.employeeId), {
    onShiftUntil: isOpenArrival(lastMark, context.nowMs) ? lastMark.incompleteAt : null,
  });
}
