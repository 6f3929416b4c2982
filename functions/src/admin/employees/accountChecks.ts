import { CommandError, type Employee } from '@kezek/domain';
import { getCredentialRef } from '../../auth/credentials';
import { getOptionalDocument, getRequiredDocument, queryDocuments } from '../../database/documents';
import type { BusinessContext } from '../../pipeline/context';

export async function getActiveEmployee(context: BusinessContext, employeeId: string): Promise<Employee> {
  const employee = await getRequiredDocument(context.transaction, context.collections.employees.doc(employeeId));

  if (!employee.isActive) throw new CommandError('status_changed', `Employee ${employeeId} is deactivated.`);
  return employee;
}

/** Locks every admin's document, so that two admins cannot remove each other at once. */
export async function assertNotLastAdmin(context: BusinessContext, employee: Employee): Promise<void> {
  if (!employee.roles.includes('admin')) return;

  const adminQuery = context.collections.employees.where('roles', 'array-contains', 'admin');
  const admins = await queryDocuments(context.transaction, adminQuery);

  if (!admins.some((admin) => admin.isActive && admin.id !== employee.id)) {
    throw new CommandError('last_admin', `Employee ${employee.id} is the only active admin.`);
  }
}

export async function assertPhoneAvailable(context: BusinessContext, phone: string): Promise<void> {
  if (await getOptionalDocument(context.transaction, getCredentialRef(context.firestore, phone))) {
    throw new CommandError('phone_in_use', `Phone ${phone} belongs to another active account.`, { phone });
  }
}
