import { addDays, getCalendarDate } from '@kezek/domain';
import { firestore } from '../../dev/fixtures/emulatorFirestore';
import { RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { generatePhoneNumber } from '../../dev/fixtures/TestBusiness';
import { generateAccessCode } from '../../functions/src/common/secrets';
import { getApiKeyRef } from '../../functions/src/http/apiKeys';
import type { Scenario } from './Scenario';

async function runStaffCommands(sendCommand, today) {
  const details = { name: 'Timur Bekov', phone: generatePhoneNumber(), roles: ['waiter'] };
  const { employeeId } = await sendCommand('createEmployee', details);
  const date = addDays(today, 70);

  await sendCommand('updateEmployee', { ...details, employeeId, roles: ['courier'] });
  await sendCommand('resetEmployeePin', { employeeId });
  await sendCommand('saveShift', { employeeId, date, startTime: '18:00', endTime: '02:00', breakMinutes: 30 });
  await sendCommand('copyPreviousWeekShifts', { date: addDays(date, 7) });
  await sendCommand('deleteShift', { employeeId, date });
  await sendCommand('deactivateEmployee', { employeeId });
  await sendCommand('reactivateEmployee', { employeeId });
  await sendCommand('deactivateEmployee', { employeeId });
}

async function runRecordCommands(sendCommand) {
  const name = generateAccessCode(8);
  const { id: categoryId } = await sendCommand('saveCategory', { name });
  const { id: stationId } = await sendCommand('saveStation', { name });
  const { id: serviceId } = await sendCommand('saveQueueService', { name });
  const { id: tableId } = await sendCommand('saveTable', { label: name });

  await sendCommand('saveDish', { name, price: 150000, categoryId, stationId, allergens: ['nuts'] });
  await sendCommand('reorderCategories', { categoryIds: [categoryId] });
  await sendCommand('saveServiceWindow', { label: name, serviceIds: [serviceId] });
  await sendCommand('saveRequestType', {
    name,
    dueMinutes: 30,
    fields: [{ key: 'size', label: 'Size', kind: 'choice', isRequired: true, options: ['Small', 'Large'] }],
  });
  await sendCommand('ensureGuestCodes', {});
  await sendCommand('replaceGuestCode', { tableId });
  await sendCommand('setRecordArchived', { collectionName: 'tables', id: tableId, isArchived: true });

  const { id: pointId } = await sendCommand('saveCheckPoint', { name, siteId: RESTAURANT_SITE.id });
  await sendCommand('replaceCheckPointCode', { pointId });
  await sendCommand('getCheckPointCodes', {});
  await sendCommand('deleteCheckPoint', { pointId });
}

export const adminScenario: Scenario = {
  async runEveryOperation({ business, staff, nowMs }, driver) {
    const sendCommand = (name, input) => driver.executeCommand(staff.admin, name, input);
    const { timezone, dayStartTime, siteRemindersAllowed } = business.data;

    await runStaffCommands(sendCommand, getCalendarDate(nowMs, timezone));
    await runRecordCommands(sendCommand);
    await sendCommand('updateBusinessSettings', { dayStartTime, siteRemindersAllowed });
    await sendCommand('getApiKeyStatus', {});

    // The driver holds the current API key, so it is put back after the replacement.
    const keySnapshot = await getApiKeyRef(firestore, business.id).get();
    await sendCommand('replaceApiKey', {});
    if (keySnapshot.exists) await keySnapshot.ref.set(keySnapshot.data());

    const guestPath = await business.createGuestPath('table-15');
    await driver.requestAsGuest(guestPath, { method: 'get', path: '/page' });
    await driver.requestAsGuest(guestPath, { method: 'get', path: '/menu' });
  },
};
