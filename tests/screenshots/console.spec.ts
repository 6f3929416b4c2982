import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { createAdminFixture } from '../support/adminFixture';
import { test } from '../support/ConsolePage';

const PAGE_TITLE_KEYS = {
  employees: 'employees.title',
  shifts: 'shifts.title',
  timesheet: 'timesheet.title',
  menu: 'dishes.menu',
  tables: 'tables.title',
  points: 'checkPoints.title',
  queue: 'modules.queue',
  requests: 'modules.requests',
  settings: 'settings.title',
};

test.use({ deviceScaleFactor: 1 });

async function captureEveryPage(adminConsole, phone, namePrefix) {
  await adminConsole.page.getByRole('navigation').waitFor();
  await phone.captureScreen(`${namePrefix}-overview`);

  for (const [name, titleKey] of Object.entries(PAGE_TITLE_KEYS)) {
    await adminConsole.openPage(titleKey);
    await phone.captureScreen(`${namePrefix}-${name}`);
  }
}

test('console of a new business', async ({ adminConsole, phone }) => {
  await adminConsole.open();
  await phone.captureScreen('console-sign-in');

  await adminConsole.signIn((await createAdminFixture()).admin);
  await captureEveryPage(adminConsole, phone, 'console-empty');
});

test('console of a working business', async ({ adminConsole, phone }) => {
  const { page, dialog } = adminConsole;
  const { staff } = await seedDemoBusiness({ seededModules: ['orders', 'time', 'queue', 'requests'] });

  async function captureDialog(name) {
    await dialog.waitFor();
    await phone.captureScreen(`console-form-${name}`);
    await adminConsole.pressButton('common.cancel');
  }

  await adminConsole.signIn(staff.admin);
  await captureEveryPage(adminConsole, phone, 'console-page');

  await adminConsole.openPage('employees.title');
  await adminConsole.pressButton('common.edit', adminConsole.getRow(staff.cook.name));
  await captureDialog('employee');
  await adminConsole.pressButton('common.edit', adminConsole.getRow(staff.waiter.name));
  await adminConsole.toggleChip('roles.waiter');
  await captureDialog('role-removed');
  await adminConsole.chooseAction('employees.deactivateEmployee.action', adminConsole.getRow(staff.waiter.name));
  await captureDialog('deactivate');
  await adminConsole.chooseAction('employees.resetEmployeePin.action', adminConsole.getRow(staff.cook.name));
  await adminConsole.pressButton('employees.resetEmployeePin.action', dialog);
  await dialog.getByRole('status').waitFor();
  await phone.captureScreen('console-form-pin');
  await adminConsole.readSecret();

  await adminConsole.openPage('shifts.title');
  await page.getByRole('button', { name: staff.waiter.name }).first().click();
  await adminConsole.fillFields({ 'shifts.start': '18:00', 'shifts.end': '02:00' });
  await captureDialog('shift');

  await adminConsole.openPage('dishes.menu');
  await adminConsole.pressButton('common.edit', adminConsole.getRow('Beshbarmak'));
  await adminConsole.fillFields({ 'dishes.price': '4,900' });
  await adminConsole.pressButton('common.save');
  await captureDialog('dish');

  await adminConsole.openPage('modules.requests');
  await adminConsole.pressButton('common.edit', page.getByRole('row').first());
  await captureDialog('request-type');

  await adminConsole.openPage('timesheet.title');
  await page.getByRole('button', { name: staff.waiter.name }).click();
  await phone.captureScreen('console-timesheet-days');

  await adminConsole.openPage('tables.title');
  await page.setViewportSize({ width: 390, height: 844 });
  await phone.captureScreen('console-narrow');
  await page.setViewportSize({ width: 720, height: 1040 });
  await page.emulateMedia({ media: 'print' });
  await phone.captureScreen('console-print');
});
