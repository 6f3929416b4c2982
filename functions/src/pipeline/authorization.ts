import {
  CommandError,
  hasAnyPermission,
  isPermissionEnabled,
  sessionClaimsSchema,
  type Business,
  type Employee,
  type Permission,
  type Principal,
  type SessionClaims,
} from '@kezek/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getBusinessRef } from '../database/collections';

export interface Caller {
  business: Business;
  employee: Employee;
}

/** `token` is the payload of a verified ID token, or undefined for an anonymous request. */
export function parseSessionClaims(token: unknown): SessionClaims {
  const result = sessionClaimsSchema.safeParse(token);

  if (!result.success) {
    throw new CommandError('unauthenticated', 'The request has no ID token with employee claims.');
  }
  return result.data;
}

/** Loads the business and employee that `claims` name, and refuses a session that has ended. */
export async function loadCaller(firestore: Firestore, claims: SessionClaims): Promise<Caller> {
  const businessRef = getBusinessRef(firestore, claims.businessId);
  const [businessSnapshot, employeeSnapshot] = await firestore.getAll(
    businessRef,
    businessRef.collection('employees').doc(claims.uid),
  );
  const business = businessSnapshot?.data() as Business | undefined;
  const employee = employeeSnapshot?.data() as Employee | undefined;

  if (!business || !employee?.isActive || employee.sessionVersion !== claims.sessionVersion) {
    throw new CommandError(
      'session_ended',
      `sessionVersion ${claims.sessionVersion} of employee ${claims.uid} is no longer valid.`,
    );
  }
  return { business, employee };
}

/** Requires `permission`, or any one of a list. */
export function assertPermission(principal: Principal, permission: Permission | Permission[]): void {
  const permissions = [permission].flat();

  if (!permissions.some((candidate) => isPermissionEnabled(principal.business, candidate))) {
    throw new CommandError(
      'module_disabled',
      `No enabled module provides the permission "${permissions.join('" or "')}".`,
    );
  }
  if (!hasAnyPermission(principal, permissions)) {
    throw new CommandError(
      'permission_denied',
      `Employee ${principal.employee.id} lacks the permission "${permissions.join('" or "')}".`,
    );
  }
}
