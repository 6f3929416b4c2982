import { CommandError, type Employee } from '@kezek/domain';
import { getOptionalDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';
import { getCredentialRef } from './credentials';

export type AccountDetails = Pick<Employee, 'name' | 'phone' | 'roles' | 'stationId' | 'taskServiceUserId'>;

/** Writes an employee with their staff profile and credential. `details.phone` is in E.164. */
export async function createAccount(
  context: BusinessContext,
  details: AccountDetails,
  pinHash: string,
): Promise<Employee> {
  const { transaction, collections, business } = context;
  const credentialRef = getCredentialRef(context.firestore, details.phone);

  if (await getOptionalDocument(transaction, credentialRef)) {
    throw new CommandError('phone_in_use', `Phone ${details.phone} belongs to another active account.`, {
      phone: details.phone,
    });
  }

  const { id } = collections.employees.doc();
  const { name, roles, stationId } = details;
  const employee: Employee = { ...details, id, businessId: business.id, isActive: true, sessionVersion: 1 };

  transaction.create(collections.employees.doc(id), employee);
  transaction.create(collections.staffProfiles.doc(id), {
    id,
    name,
    roles,
    stationId,
    isActive: true,
    onShiftUntil: null,
  });
  transaction.create(credentialRef, { businessId: business.id, employeeId: id, pinHash });
  return employee;
}
