import { getShiftId, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { assertModuleEnabled } from '../records/recordChecks';

export async function deleteShift(context: CommandContext, input: ParsedInput<'deleteShift'>): Promise<void> {
  assertModuleEnabled(context, 'shifts');
  context.transaction.delete(context.collections.shifts.doc(getShiftId(input.employeeId, input.date)));
}
