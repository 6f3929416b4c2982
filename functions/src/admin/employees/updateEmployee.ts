import { ROLES, type ParsedInput } from '@kezek/domain';
import { getCredentialRef } from '../../auth/credentials';
import { parsePhoneNumber } from '../../common/parsePhoneNumber';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { assertActiveRecords } from '../records/recordChecks';
import { assertNotLastAdmin, assertPhoneAvailable, getActiveEmployee } from './accountChecks';
import { listRevokedPermissions, releaseAssignments } from './releaseAssignments';

/**
 * A change of roles or phone number ends the employee's sessions; the PIN stays the same.
 * Open work that the new roles do not permit is released.
 */
export async function updateEmployee(context: CommandContext, input: ParsedInput<'updateEmployee'>): Promise<void> {
  const { firestore, transaction, collections } = context;
  const { employeeId, name, roles, stationId, taskServiceUserId } = input;
  const phone = parsePhoneNumber(input.phone, context.business.country);
  const employee = await getActiveEmployee(context, employeeId);
  const hasNewPhone = phone !== employee.phone;
  const hasNewRoles = ROLES.some((role) => roles.includes(role) !== employee.roles.includes(role));

  if (!roles.includes('admin')) await assertNotLastAdmin(context, employee);
  if (stationId && stationId !== employee.stationId) await assertActiveRecords(context, 'stations', [stationId]);
  if (hasNewPhone) await assertPhoneAvailable(context, phone);

  const previousCredentialRef = getCredentialRef(firestore, employee.phone);
  const movedCredential = hasNewPhone ? await getRequiredDocument(transaction, previousCredentialRef) : null;

  await releaseAssignments(context, employeeId, listRevokedPermissions(employee, roles));
  if (movedCredential) {
    transaction.delete(previousCredentialRef).create(getCredentialRef(firestore, phone), movedCredential);
  }

  const profile = { name, roles, stationId };
  const sessionVersion = employee.sessionVersion + (hasNewPhone || hasNewRoles ? 1 : 0);
  transaction.update(collections.employees.doc(employeeId), { ...profile, phone, taskServiceUserId, sessionVersion });
  transaction.update(collections.staffProfiles.doc(employeeId), profile);
}
