import { createAdminFixture, createOneDishFixture } from '../../../../tests/support/adminFixture';
import { httpApi } from '../../../../tests/support/httpApi';

function setArchived(admin, collectionName, id, isArchived = true) {
  return admin.executeCommand('setRecordArchived', { collectionName, id, isArchived });
}

async function createWindowFixture() {
  const { business, admin } = await createAdminFixture();
  const { id: serviceId } = await admin.executeCommand('saveQueueService', { name: 'Check-in' });
  const { id: windowId } = await admin.executeCommand('saveServiceWindow', { label: 'Desk', serviceIds: [serviceId] });
  return { business, admin, serviceId, windowId };
}

describe('saving', () => {
  test('keeps a dish on the stop list when its price changes', async () => {
    const { business, admin, dish } = await createOneDishFixture();
    await business.collections.dishes.doc(dish.id).update({ onStop: true });

    await admin.executeCommand('saveDish', { ...dish, price: 180000 });

    expect(await business.listDocuments('dishes')).toMatchObject([{ price: 180000, onStop: true }]);
  });

  test("refuses another table's label in a different case", async () => {
    const { admin } = await createAdminFixture();
    await admin.executeCommand('saveTable', { label: 'VIP 1' });

    await expect(admin.executeCommand('saveTable', { label: ' vip 1' })).rejects.toMatchObject({ code: 'name_in_use' });
  });

  test('refuses a dish at a station that does not exist', async () => {
    const { admin, dish } = await createOneDishFixture();

    await expect(admin.executeCommand('saveDish', { ...dish, stationId: 'missing' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('puts a new category last', async () => {
    const { business, admin } = await createOneDishFixture();

    const { id } = await admin.executeCommand('saveCategory', { name: 'Drinks' });

    expect(await business.getDocument('categories', id)).toMatchObject({ sortIndex: 1 });
  });
});

describe('renaming', () => {
  test.each(['orders', 'calls'])("relabels a table's open %s", async (collectionName) => {
    const { business, admin, dish, tableId, guestPath } = await createOneDishFixture();
    await httpApi.post(`${guestPath}/${collectionName}`).send({ lines: [{ dishId: dish.id, qty: 1 }] });

    await admin.executeCommand('saveTable', { id: tableId, label: '12' });

    expect(await business.listDocuments(collectionName)).toMatchObject([{ tableLabel: '12' }]);
  });

  test("keeps a table's session state", async () => {
    const { business, admin, tableId } = await createOneDishFixture();
    const sessionState = { tableSession: { id: 'session' }, sessionIndex: 3, unconfirmedOrderIds: ['order'] };
    await business.collections.tables.doc(tableId).update(sessionState);

    await admin.executeCommand('saveTable', { id: tableId, label: '12' });

    expect(await business.getDocument('tables', tableId)).toMatchObject(sessionState);
  });

  test("relabels a window's current ticket, but not a finished one", async () => {
    const { business, admin, serviceId, windowId } = await createWindowFixture();
    await business.setDocuments('tickets', [
      { id: 'current', windowId, windowLabel: 'Desk', status: 'called' },
      { id: 'finished', windowId, windowLabel: 'Desk', status: 'done' },
    ]);

    await admin.executeCommand('saveServiceWindow', { id: windowId, label: 'Window 2', serviceIds: [serviceId] });

    expect(await business.listDocuments('tickets')).toMatchObject([
      { windowLabel: 'Window 2' },
      { windowLabel: 'Desk' },
    ]);
  });

  test('updates the service name on a waiting ticket', async () => {
    const { business, admin, serviceId } = await createWindowFixture();
    await business.setDocuments('tickets', [{ id: 'ticket', serviceId, serviceName: 'Check-in', status: 'waiting' }]);

    await admin.executeCommand('saveQueueService', { id: serviceId, name: 'Arrivals' });

    expect(await business.getDocument('tickets', 'ticket')).toMatchObject({ serviceName: 'Arrivals' });
  });
});

describe('archiving', () => {
  test.each([
    ['categories', 'categoryId'],
    ['stations', 'stationId'],
  ])('refuses one of the %s while a dish uses it', async (collectionName, field) => {
    const { admin, dish } = await createOneDishFixture();

    await expect(setArchived(admin, collectionName, dish[field])).rejects.toMatchObject({
      code: 'used_by_dish',
      params: { name: 'Plov' },
    });
  });

  test("refuses a cook's station", async () => {
    const { business, admin } = await createAdminFixture();
    const { id } = await admin.executeCommand('saveStation', { name: 'Bar' });
    await business.addEmployee({ roles: ['cook'], stationId: id });

    await expect(setArchived(admin, 'stations', id)).rejects.toMatchObject({ code: 'used_by_employee' });
  });

  test('refuses a station that still has an archived dish to prepare', async () => {
    const { admin, dish, tableId } = await createOneDishFixture();
    await admin.executeCommand('sendOrder', { tableId, lines: [{ dishId: dish.id, qty: 1 }] });
    await setArchived(admin, 'dishes', dish.id);

    await expect(setArchived(admin, 'stations', dish.stationId)).rejects.toMatchObject({ code: 'has_open_work' });
  });

  test.each(['orders', 'calls'])('refuses a table whose guest has open %s', async (path) => {
    const { admin, dish, tableId, guestPath } = await createOneDishFixture();
    await httpApi.post(`${guestPath}/${path}`).send({ lines: [{ dishId: dish.id, qty: 1 }] });

    await expect(setArchived(admin, 'tables', tableId)).rejects.toMatchObject({ code: 'has_open_work' });
  });

  test("revokes a table's code", async () => {
    const { admin, tableId, guestPath } = await createOneDishFixture();

    await setArchived(admin, 'tables', tableId);

    expect((await httpApi.post(`${guestPath}/calls`)).status).toBe(401);
  });

  test('refuses a service that a window offers', async () => {
    const { admin, serviceId } = await createWindowFixture();

    await expect(setArchived(admin, 'queueServices', serviceId)).rejects.toMatchObject({
      code: 'used_by_window',
      params: { name: 'Desk' },
    });
  });

  test('refuses a service with a waiting ticket', async () => {
    const { business, admin, serviceId, windowId } = await createWindowFixture();
    await setArchived(admin, 'windows', windowId);
    await business.setDocuments('tickets', [{ id: 'ticket', serviceId, status: 'waiting' }]);

    await expect(setArchived(admin, 'queueServices', serviceId)).rejects.toMatchObject({ code: 'has_open_work' });
  });

  test('refuses a window that is serving a ticket', async () => {
    const { business, admin, windowId } = await createWindowFixture();
    await business.setDocuments('tickets', [{ id: 'ticket', windowId, status: 'serving' }]);

    await expect(setArchived(admin, 'windows', windowId)).rejects.toMatchObject({ code: 'has_open_work' });
  });

  test('refuses to restore a dish into an archived category', async () => {
    const { admin, dish } = await createOneDishFixture();
    await setArchived(admin, 'dishes', dish.id);
    await setArchived(admin, 'categories', dish.categoryId);

    await expect(setArchived(admin, 'dishes', dish.id, false)).rejects.toMatchObject({
      code: 'reference_archived',
      params: { name: 'Mains' },
    });
  });
});
