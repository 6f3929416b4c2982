import { MODULE_NAMES } from './business';
import { getVisibleModules, hasPermission } from './permissions';

function createPrincipal(roles, enabledModules = MODULE_NAMES) {
  return { employee: { id: 'employee', roles }, business: { enabledModules } };
}

test.each([
  [[], 'time checklists requests bookings tasks'],
  [['waiter'], 'orders calls time checklists requests bookings tasks'],
  [['cook'], 'orders time checklists requests bookings tasks'],
  [['courier'], 'orders time checklists requests bookings tasks'],
  [['manager'], 'orders calls time checklists requests bookings tasks'],
  [['admin'], 'orders calls time checklists requests bookings tasks'],
  [['inspector'], 'time checklists requests bookings tasks'],
  [['queue_operator'], 'time checklists queue requests bookings tasks'],
  [['queue_supervisor'], 'time checklists queue requests bookings tasks'],
  [['security'], 'time checklists requests bookings passes tasks'],
  [['waiter', 'queue_operator', 'security'], 'orders calls time checklists queue requests bookings passes tasks'],
])('shows the roles %j the modules %s', (roles, expectedModules) => {
  expect(getVisibleModules(createPrincipal(roles)).join(' ')).toBe(expectedModules);
});

test('hides a disabled module from an admin', () => {
  expect(getVisibleModules(createPrincipal(['admin'], ['calls']))).toEqual(['calls']);
});

test.each(['time', 'checklists'])('lets an inspector manage sites with only %s enabled', (moduleName) => {
  expect(hasPermission(createPrincipal(['inspector'], [moduleName]), 'sites.manage')).toBe(true);
});
