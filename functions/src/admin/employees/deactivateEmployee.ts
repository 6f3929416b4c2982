import { getCalendarDate, type ParsedInput, type Shift } from '@kezek/domain';
import { getCredentialRef } from '../../auth/credentials';
import { queryDocuments } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { assertNotLastAdmin, getActiveEmployee } from './accountChecks';
import { ASSIGNMENT_PERMISSIONS, releaseAssignments } from './releaseAssignments';

async function listFutureShifts(context: CommandContext, employeeId: string): Promise<Shift[]> {
  const { transaction, collections, business, nowMs } = context;
  const today = getCalendarDate(nowMs, business.timezone);
  const query = collections.shifts.where('employeeId', '==', employeeId).where('date', '>=', today);
  return (await queryDocuments(transaction, query)).filter((shift) => shift.plannedStart > nowMs);
}

/** Ends the employee's sessions and frees their phone number and open work. Finished records keep their id. */
export async function deactivateEmployee(
  context: CommandContext,
  { employeeId }: ParsedInput<'deactivateEmployee'>,
): Promise<void> {
  const { firestore, transaction, collections } = context;
  const employee = await getActiveEmployee(context, employeeId);

  await assertNotLastAdmin(context, employee);
  const futureShifts = await listFutureShifts(context, employeeId);

  const changes = { isActive: false, stationId: null };
  await releaseAssignments(context, employeeId, ASSIGNMENT_PERMISSIONS);
  for (const shift of futureShifts) transaction.delete(collections.shifts.doc(shift.id));
  transaction.update(collections.employees.doc(employeeId), {
    ...changes,
    sessionVersion: employee.sessionVersion + 1,
  });
  transaction.update(collections.staffProfiles.doc(employeeId), { ...changes, onShiftUntil: null });
  transaction.delete(getCredentialRef(firestore, employee.phone));
}
