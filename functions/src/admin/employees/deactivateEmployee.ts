import type { ParsedInput } from '@kezek/domain';
import { getCredentialRef } from '../../auth/credentials';
import type { CommandContext } from '../../pipeline/context';
import { assertNotLastAdmin, getActiveEmployee } from './accountChecks';
import { releaseAssignments } from './releaseAssignments';

/** Ends the employee's sessions and frees their phone number and open work. Finished records keep their id. */
export async function deactivateEmployee(
  context: CommandContext,
  { employeeId }: ParsedInput<'deactivateEmployee'>,
): Promise<void> {
  const { firestore, transaction, collections } = context;
  const employee = await getActiveEmployee(context, employeeId);

  await assertNotLastAdmin(context, employee);

  const changes = { isActive: false, stationId: null };
  await releaseAssignments(context, employeeId);
  transaction.update(collections.employees.doc(employeeId), {
    ...changes,
    sessionVersion: employee.sessionVersion + 1,
  });
  transaction.update(collections.staffProfiles.doc(employeeId), { ...changes, onShiftUntil: null });
  transaction.delete(getCredentialRef(firestore, employee.phone));
}
