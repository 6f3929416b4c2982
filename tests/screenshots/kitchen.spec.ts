import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { test } from '../support/PreviewPhone';

test('kitchen and stop list', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['orders'] });
  await phone.signIn(staff.cook);
  await phone.getControl(t('common.open')).waitFor();
  await phone.captureScreen('kitchen-home');

  await phone.pressControl(t('modules.orders'));
  await phone.captureScreen('kitchen-board');

  await phone.pressControl(t('kitchen.recall.title'));
  await phone.captureScreen('kitchen-recall');

  await phone.pressControl(t('common.close'));
  await phone.pressControl(t('kitchen.sections.stopList'));
  await phone.captureScreen('kitchen-stop-list');

  await phone.fillField(t('common.search'), 'pizza');
  await phone.captureScreen('kitchen-stop-list-no-results');

  await phone.pressControl(t('kitchen.sections.kitchen'));
  await phone.pressControl(`${t('kitchen.stages.cooking.action')}:`);
  await phone.getControl(t('common.undo')).waitFor();
  await phone.captureScreen('kitchen-undo');

  await phone.disconnect();
  await phone.captureScreen('kitchen-offline');
});

test('kitchen with stopped and voided lines', async ({ phone }) => {
  const { t } = phone;
  const { business, staff } = await seedDemoBusiness({ seededModules: ['orders'] });
  const lines = [
    { dishId: 'kazy', qty: 3, note: 'Thin slices' },
    { dishId: 'olivier', qty: 1 },
    { dishId: 'funchoza', qty: 1 },
  ];
  const { orderId } = await staff.waiter.executeCommand('sendOrder', { tableId: 'table-15', lines });
  for (const item of (await business.getDocument('orders', orderId)).items.slice(0, 2)) {
    await staff.waiter.executeCommand('voidOrderItem', { orderId, itemId: item.id, qty: 1, reason: 'Guest left' });
  }
  await staff.cook.executeCommand('setDishStop', { dishId: 'funchoza', onStop: true });
  await phone.signIn(staff.manager);

  await phone.pressControl(t('modules.orders'));
  await phone.pressControl(t('kitchen.sections.kitchen'));
  await phone.pressControl('Cold kitchen');
  await phone.captureScreen('kitchen-flagged');
});

test('empty kitchen', async ({ phone }) => {
  const { t } = phone;
  const business = await createTestBusiness({ enabledModules: ['orders'] });
  await phone.signIn(await business.addEmployee({ roles: ['cook'] }));

  await phone.pressControl(t('modules.orders'));
  await phone.captureScreen('kitchen-empty');

  await phone.pressControl(t('kitchen.recall.title'));
  await phone.captureScreen('kitchen-recall-empty');
});
