import { MODULE_NAMES, type ModuleName } from './business';

export const ROLES = [
  'admin',
  'manager',
  'waiter',
  'cook',
  'courier',
  'inspector',
  'queue_supervisor',
  'queue_operator',
  'security',
] as const;
export type Role = (typeof ROLES)[number];

interface PermissionRule {
  /** At least one must be enabled. Absent for a permission that needs no module. */
  modules?: readonly ModuleName[];
  /** At least one must be held. Absent for a permission that every employee has. */
  roles?: readonly Role[];
}

const MANAGER_ROLES = ['manager', 'admin'] as const;

const PERMISSION_RULES = {
  'account.use': {},
  'business.administer': { roles: ['admin'] },
  'work.reassign': { roles: MANAGER_ROLES },
  'orders.serve': { modules: ['orders'], roles: ['waiter', ...MANAGER_ROLES] },
  'orders.cook': { modules: ['orders'], roles: ['cook', ...MANAGER_ROLES] },
  'orders.deliver': { modules: ['orders'], roles: ['courier', ...MANAGER_ROLES] },
  'orders.manage': { modules: ['orders'], roles: MANAGER_ROLES },
  'calls.answer': { modules: ['calls'], roles: ['waiter', ...MANAGER_ROLES] },
  'time.mark': { modules: ['time'] },
  'time.manage': { modules: ['time'], roles: MANAGER_ROLES },
  'sites.view': { modules: ['time', 'checklists'] },
  'sites.manage': { modules: ['time', 'checklists'], roles: ['inspector', 'admin'] },
  'checklists.fill': { modules: ['checklists'] },
  'checklists.manage': { modules: ['checklists'], roles: ['inspector', 'admin'] },
  'queue.serve': { modules: ['queue'], roles: ['queue_operator', 'queue_supervisor'] },
  'queue.supervise': { modules: ['queue'], roles: ['queue_supervisor'] },
  'queue.configure': { modules: ['queue'], roles: ['admin'] },
  'requests.handle': { modules: ['requests'] },
  'bookings.handle': { modules: ['bookings'] },
  'passes.check': { modules: ['passes'], roles: ['security'] },
  'tasks.work': { modules: ['tasks'] },
} as const satisfies Record<string, PermissionRule>;

export type Permission = keyof typeof PERMISSION_RULES;

/** A module is visible to an employee who has any of these permissions. */
const MODULE_ENTRY_PERMISSIONS: Record<ModuleName, Permission[]> = {
  orders: ['orders.serve', 'orders.cook', 'orders.deliver'],
  calls: ['calls.answer'],
  time: ['time.mark'],
  checklists: ['checklists.fill'],
  queue: ['queue.serve'],
  requests: ['requests.handle'],
  bookings: ['bookings.handle'],
  passes: ['passes.check'],
  tasks: ['tasks.work'],
};

/** What a permission check needs. The app's session and the server's command context both satisfy it. */
export interface Principal {
  employee: { id: string; roles: readonly Role[] };
  business: { enabledModules: readonly ModuleName[] };
}

export function isPermissionEnabled(business: Principal['business'], permission: Permission): boolean {
  const { modules }: PermissionRule = PERMISSION_RULES[permission];
  return !modules || modules.some((moduleName) => business.enabledModules.includes(moduleName));
}

/** Returns undefined for a permission that every employee has. */
export function getPermittedRoles(permission: Permission): readonly Role[] | undefined {
  const { roles }: PermissionRule = PERMISSION_RULES[permission];
  return roles;
}

export function hasPermission({ employee, business }: Principal, permission: Permission): boolean {
  const roles = getPermittedRoles(permission);
  const hasRole = !roles || roles.some((role) => employee.roles.includes(role));
  return hasRole && isPermissionEnabled(business, permission);
}

export function hasAnyPermission(principal: Principal, permissions: readonly Permission[]): boolean {
  return permissions.some((permission) => hasPermission(principal, permission));
}

export function getVisibleModules(principal: Principal): ModuleName[] {
  return MODULE_NAMES.filter((moduleName) => hasAnyPermission(principal, MODULE_ENTRY_PERMISSIONS[moduleName]));
}

/** Assigned work may be finished or handed over by its assignee or by a manager. */
export function canActOnAssignment(principal: Principal, assigneeId: string | null): boolean {
  return assigneeId === principal.employee.id || hasPermission(principal, 'work.reassign');
}
