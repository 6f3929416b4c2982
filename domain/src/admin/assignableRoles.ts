import { isPermissionEnabled, ROLES, type Business, type Permission, type Role } from '../core';

const MAIN_PERMISSION_BY_ROLE: Record<Role, Permission[]> = {
  admin: ['business.administer'],
  manager: ['work.reassign'],
  waiter: ['orders.serve', 'calls.answer'],
  cook: ['orders.cook'],
  courier: ['orders.deliver'],
  inspector: ['sites.manage'],
  queue_supervisor: ['queue.supervise'],
  queue_operator: ['queue.serve'],
  security: ['passes.check'],
};

/** The roles that grant something in the business's enabled modules, and those in `currentRoles`. */
export function listAssignableRoles(business: Pick<Business, 'enabledModules'>, currentRoles: Role[]): Role[] {
  return ROLES.filter(
    (role) =>
      currentRoles.includes(role) ||
      MAIN_PERMISSION_BY_ROLE[role].some((permission) => isPermissionEnabled(business, permission)),
  );
}
