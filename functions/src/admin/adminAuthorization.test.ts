import { adminCommands, ARCHIVABLE_COLLECTION_NAMES, ROLES } from '@kezek/domain';
import { createAdminFixture } from '../../../tests/support/adminFixture';

let business;
let admin;
let manager;

beforeAll(async () => {
  ({ business, admin } = await createAdminFixture({ enabledModules: [] }));
  manager = await business.addEmployee({ roles: ROLES.filter((role) => role !== 'admin') });
});

test.each(Object.keys(adminCommands))('refuses %s from a manager with every role but admin', async (name) => {
  await expect(manager.executeCommand(name, {})).rejects.toMatchObject({ code: 'permission_denied' });
});

test.each([
  ['saveCategory', { name: 'Soups' }],
  ['saveStation', { name: 'Bar' }],
  ['saveDish', { name: 'Plov', price: 1, categoryId: 'a', stationId: 'a', allergens: [] }],
  ['reorderCategories', { categoryIds: ['a'] }],
  ['saveTable', { label: '1' }],
  ['ensureGuestCodes', {}],
  ['replaceGuestCode', { tableId: null }],
  ['saveQueueService', { name: 'Check-in' }],
  ['saveServiceWindow', { label: 'Window 1', serviceIds: ['a'] }],
  ['saveRequestType', { name: 'Repair', dueMinutes: null, fields: [] }],
  ['saveShift', { employeeId: 'a', date: '2027-01-08', startTime: '09:00', endTime: '18:00', breakMinutes: 0 }],
  ['deleteShift', { employeeId: 'a', date: '2027-01-08' }],
  ['copyPreviousWeekShifts', { date: '2027-01-08' }],
  ['saveCheckPoint', { name: 'Entrance', siteId: 'a' }],
  ['deleteCheckPoint', { pointId: 'a' }],
  ['replaceCheckPointCode', { pointId: 'a' }],
  ['getCheckPointCodes', {}],
  ...ARCHIVABLE_COLLECTION_NAMES.map((collectionName) => [
    'setRecordArchived',
    { collectionName, id: 'a', isArchived: true },
  ]),
])('refuses %s %j while its module is disabled', async (name, input) => {
  await expect(admin.executeCommand(name, input)).rejects.toMatchObject({ code: 'module_disabled' });
});

test('saves the settings and ignores enabledModules in the input', async () => {
  await admin.executeCommand('updateBusinessSettings', {
    dayStartTime: '05:00',
    siteRemindersAllowed: false,
    enabledModules: ['orders'],
  });

  const snapshot = await business.collections.employees.parent.get();
  expect(snapshot.data()).toMatchObject({ dayStartTime: '05:00', siteRemindersAllowed: false, enabledModules: [] });
});

test("refuses to reset the PIN of another business's employee", async () => {
  const { admin: otherAdmin } = await createAdminFixture();

  const result = admin.executeCommand('resetEmployeePin', { employeeId: otherAdmin.id });

  await expect(result).rejects.toMatchObject({ code: 'not_found' });
});
