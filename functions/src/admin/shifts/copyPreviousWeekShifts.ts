import {
  addDays,
  buildShiftFromPlan,
  getShiftPlan,
  getWeekRange,
  hasOverlappingShift,
  type CommandResult,
  type ParsedInput,
} from '@kezek/domain';
import { listStaffWithPermission } from '../../common/notifications';
import { queryDocuments } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { assertModuleEnabled } from '../records/recordChecks';

/** Repeats active employees' shifts at the same wall-clock times. Shifts that are already planned stay as they are. */
export async function copyPreviousWeekShifts(
  context: CommandContext,
  input: ParsedInput<'copyPreviousWeekShifts'>,
): Promise<CommandResult<'copyPreviousWeekShifts'>> {
  assertModuleEnabled(context, 'shifts');
  const { transaction, collections, business } = context;
  const { startDate, endDate } = getWeekRange(input.date);
  const shiftQuery = collections.shifts
    .where('date', '>=', addDays(startDate, -7))
    .where('date', '<=', addDays(endDate, 1));
  const [shifts, activeStaff] = await Promise.all([
    queryDocuments(transaction, shiftQuery),
    listStaffWithPermission(context, 'time.mark'),
  ]);
  const plannedShiftIds = new Set(shifts.map((shift) => shift.id));

  const copies = shifts
    .filter((shift) => shift.date < startDate && activeStaff.some(({ id }) => id === shift.employeeId))
    .map((shift) => ({ ...getShiftPlan(shift, business.timezone), date: addDays(shift.date, 7) }))
    .map((plan) => buildShiftFromPlan(plan, business.timezone))
    .filter((copy) => !plannedShiftIds.has(copy.id) && !hasOverlappingShift(copy, shifts));

  for (const copy of copies) transaction.create(collections.shifts.doc(copy.id), copy);
  return { copiedCount: copies.length };
}
