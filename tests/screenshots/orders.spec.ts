import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { test, type PreviewPhone } from '../support/PreviewPhone';

async function openTables(phone: PreviewPhone, role: 'waiter' | 'manager') {
  const context = await seedDemoBusiness({ seededModules: ['orders', 'calls'] });
  await phone.signIn(context.staff[role]);
  await phone.page.getByRole('link', { name: phone.t('modules.orders'), exact: true }).click();
  return context;
}

function pressTable(phone: PreviewPhone, label: string) {
  return phone.pressControl(phone.t('calls.table', { label }));
}

test('tables and QR orders', async ({ phone }) => {
  const { t } = phone;
  const { business } = await openTables(phone, 'waiter');
  await phone.captureScreen('orders-tables');

  await pressTable(phone, '7');
  await phone.captureScreen('orders-table-call');
  await phone.pressControl(t('common.back'));
  await pressTable(phone, '4');
  await phone.captureScreen('orders-table');

  await phone.pressControl(t('orders.qr.reject'));
  await phone.captureScreen('orders-qr-reject');
  await phone.pressControl(t('common.cancel'));

  await business.collections.dishes.doc('honey-cake').update({ onStop: true });
  await phone.waitForText(t('orders.removeStoppedDish'));
  await phone.captureScreen('orders-qr-stopped');
  await phone.pressControl(t('common.edit'));
  await phone.waitForText(t('orders.editor.unavailable'));
  await phone.captureScreen('orders-qr-edit');

  await phone.pressControl(t('common.remove'));
  await phone.pressControl(t('common.back'));
  await phone.captureScreen('orders-qr-edited');

  await phone.disconnect();
  await phone.captureScreen('orders-table-offline');
});

test('order editor', async ({ phone }) => {
  const { t } = phone;
  await openTables(phone, 'waiter');
  await pressTable(phone, '5');
  await phone.captureScreen('orders-table-free');

  await phone.pressControl(t('orders.newOrder'));
  for (const name of ['Beshbarmak', 'Beshbarmak', 'Lagman']) await phone.pressControl(name);
  await phone.captureScreen('orders-editor-menu');
  await phone.fillField(t('orders.editor.search'), 'sh');
  await phone.captureScreen('orders-editor-search');
  await phone.fillField(t('orders.editor.search'), 'sushi');
  await phone.captureScreen('orders-editor-no-results');

  await phone.pressControl(t('orders.editor.review', { count: 3 }));
  await phone.pressControl(t('orders.editor.lineNote', { name: 'Lagman' }));
  await phone.fillField(t('orders.editor.lineNote', { name: 'Lagman' }), 'Not spicy');
  await phone.fillField(t('orders.editor.allergy'), 'sesame');
  await phone.captureScreen('orders-editor-review');

  await phone.pressControl(t('common.back'));
  await phone.captureScreen('orders-table-draft');

  await phone.pressControl(t('orders.table.unsentOrder'));
  await phone.page.route('**/executeCommand', (route) => route.abort());
  await phone.pressControl(t('common.send'));
  await phone.waitForText(t('orders.editor.unsettledText'));
  await phone.captureScreen('orders-editor-no-reply');
});

test("an unsent order from a table's earlier guests", async ({ phone }) => {
  const { t } = phone;
  const { staff } = await openTables(phone, 'waiter');
  await pressTable(phone, '8');
  for (const name of [t('orders.newOrder'), 'Beshbarmak', 'Koktal']) await phone.pressControl(name);

  await staff.manager.executeCommand('closeTable', { tableId: 'table-8', reason: 'Guests left' });
  await phone.waitForText(t('orders.editor.stale.text'));
  await phone.captureScreen('orders-editor-stale');
});

test('table actions', async ({ phone }) => {
  const { t } = phone;
  await openTables(phone, 'manager');
  await phone.captureScreen('orders-tables-manager');
  await pressTable(phone, '10');

  await phone.pressControl(t('common.moreActions'));
  await phone.captureScreen('orders-actions');
  await phone.pressControl(t('orders.table.merge.action'));
  await pressTable(phone, '12');
  await phone.captureScreen('orders-actions-merge');
  await phone.pressControl(t('common.close'));

  for (const action of ['move', 'handover', 'close'] as const) {
    await phone.pressControl(t('common.moreActions'));
    await phone.pressControl(t(`orders.table.${action}.action`));
    await phone.captureScreen(`orders-actions-${action}`);
    await phone.pressControl(new RegExp(`^${t('common.close')}$`));
  }

  await phone.pressControl(/Samsa/);
  await phone.pressControl(t('orders.void.action', { name: 'Samsa' }));
  await phone.pressControl(t('common.decrease', { name: 'Samsa' }));
  await phone.pressControl(t('orders.void.reasons.declined'));
  await phone.captureScreen('orders-actions-void');
  await phone.pressControl(/· 1\s600/);
  await phone.waitForText(t('orders.void.success', { qty: 2, name: 'Samsa' }));
  await phone.captureScreen('orders-actions-voided');
});

test('bills', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await openTables(phone, 'waiter');
  await pressTable(phone, '2+3');
  await phone.pressControl(t('orders.bill.title'));
  await phone.pressControl(t('orders.paymentMethods.card'));
  await phone.captureScreen('orders-bill');

  await staff.secondWaiter.executeCommand('sendOrder', { tableId: 'table-2', lines: [{ dishId: 'ayran', qty: 1 }] });
  await phone.waitForText(t('orders.bill.changedTitle'));
  await phone.captureScreen('orders-bill-changed');

  await phone.pressControl(t('orders.bill.update'));
  await phone.pressControl(t('orders.paymentMethods.card'));
  await phone.pressControl(t('orders.bill.markPaid'));
  await phone.getControl(t('orders.bill.backToTables')).waitFor();
  await phone.captureScreen('orders-bill-paid');

  await phone.pressControl(t('orders.bill.backToTables'));
  await phone.pressControl(t('orders.bill.today'));
  await phone.captureScreen('orders-bills-today');
});

test('a business with no tables', async ({ phone }) => {
  const business = await createTestBusiness({ enabledModules: ['orders'] });
  await phone.signIn(await business.addEmployee({ roles: ['waiter'] }));

  await phone.pressControl(phone.t('modules.orders'));
  await phone.captureScreen('orders-tables-empty');
  await phone.pressControl(phone.t('orders.bill.today'));
  await phone.captureScreen('orders-bills-empty');
});
