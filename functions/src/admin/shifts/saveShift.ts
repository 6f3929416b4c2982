import {
  addDays,
  buildShiftFromPlan,
  CommandError,
  getShiftId,
  hasOverlappingShift,
  type ParsedInput,
} from '@kezek/domain';
import { getOptionalDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { updateArrivalDeadline } from '../../time/updateArrivalDeadline';
import { getActiveEmployee } from '../employees/accountChecks';
import { assertModuleEnabled } from '../records/recordChecks';

export async function saveShift(context: CommandContext, input: ParsedInput<'saveShift'>): Promise<void> {
  assertModuleEnabled(context, 'shifts');
  const { transaction, collections } = context;
  const adjacentIds = [-1, 1].map((dayCount) => getShiftId(input.employeeId, addDays(input.date, dayCount)));
  const [adjacentShifts] = await Promise.all([
    Promise.all(adjacentIds.map((id) => getOptionalDocument(transaction, collections.shifts.doc(id)))),
    getActiveEmployee(context, input.employeeId),
  ]);
  const shift = buildShiftFromPlan(input, context.business.timezone);
  const existingShifts = adjacentShifts.filter((adjacentShift) => adjacentShift !== undefined);

  if (shift.standardMinutes <= 0) {
    throw new CommandError('break_too_long', `breakMinutes ${input.breakMinutes} is not shorter than the shift.`);
  }
  if (hasOverlappingShift(shift, existingShifts)) {
    throw new CommandError('shifts_overlap', `Shift ${shift.id} overlaps the shift of an adjacent date.`);
  }

  await updateArrivalDeadline(context, shift);
  transaction.set(collections.shifts.doc(shift.id), shift);
}
