import { readFile } from 'node:fs/promises';
import { getCalendarDate } from '@kezek/domain';
import { expect } from '@playwright/test';
import { RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { createAdminFixture, createOneDishFixture } from '../support/adminFixture';
import { openGuestPage, test } from '../support/ConsolePage';
import { PreviewPhone } from '../support/PreviewPhone';

async function openAsAdmin(adminConsole, admin, pageTitleKey) {
  await adminConsole.signIn(admin);
  await adminConsole.openPage(pageTitleKey);
}

test('refuses a manager', async ({ adminConsole, page }) => {
  const { business } = await createAdminFixture();

  await adminConsole.signIn(await business.addEmployee({ roles: ['manager'] }));

  await expect(page.getByRole('alert')).toContainText('The console is for administrators.');
  await expect(page.getByRole('navigation')).toHaveCount(0);
});

test("shows only the enabled modules' pages", async ({ adminConsole, page }) => {
  const { admin } = await createAdminFixture({ enabledModules: ['calls'] });

  await openAsAdmin(adminConsole, admin, 'employees.title');

  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Overview',
    'Employees',
    'Tables',
    'Settings',
  ]);
});

test('keeps the chosen language after a reload, for dates too', async ({ adminConsole, page }) => {
  const { admin } = await createAdminFixture();
  await openAsAdmin(adminConsole, admin, 'shifts.title');
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('menuitem', { name: 'Русский' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: /Пятница.*Добавить смену/ })).toBeVisible();
});

test('names the cause and keeps the form when a phone number is in use', async ({ adminConsole, page }) => {
  const { admin } = await createAdminFixture();
  await openAsAdmin(adminConsole, admin, 'employees.title');

  await adminConsole.pressButton('employees.add');
  await adminConsole.fillFields({
    'employees.name': 'Marat',
    'auth.phone': admin.phone.replace(/^\+7(...)/, '8 ($1) '),
  });
  await adminConsole.pressButton('common.save');

  await expect(page.getByRole('alert')).toContainText('already belongs to another active account');
  await expect(page.getByLabel('Full name')).toHaveValue('Marat');
});

test('stores typed prices in minor units', async ({ adminConsole }) => {
  const { business, admin, dish } = await createOneDishFixture();
  await openAsAdmin(adminConsole, admin, 'dishes.menu');
  const storedPrices = [];

  for (const price of ['1500,50', '1 500', '1500.5']) {
    await adminConsole.pressButton('common.edit', adminConsole.getRow('Plov'));
    await adminConsole.saveForm({ 'dishes.price': price });
    storedPrices.push((await business.getDocument('dishes', dish.id)).price);
  }

  expect(storedPrices).toEqual([150050, 150000, 150050]);
});

test('creates one dish when the reply is lost and Save is pressed again', async ({ adminConsole, page }) => {
  const { admin } = await createOneDishFixture();
  await openAsAdmin(adminConsole, admin, 'dishes.menu');
  await page.route('**/executeCommand', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await adminConsole.pressButton('dishes.add');
  await adminConsole.fillFields({ 'records.name': 'Manty', 'dishes.price': '2600' });
  await adminConsole.pressButton('common.save');
  await expect(page.getByRole('alert')).toHaveText('No connection');

  await adminConsole.saveForm();

  await expect(adminConsole.getRow('Manty')).toHaveCount(1);
});

test('copies an overnight shift to the next week', async ({ adminConsole, page }) => {
  const { admin } = await createAdminFixture();
  await openAsAdmin(adminConsole, admin, 'shifts.title');
  const fridayCell = page.getByRole('button', { name: 'Friday' });
  await fridayCell.click();
  await adminConsole.saveForm({ 'shifts.start': '18:00', 'shifts.end': '02:00' });

  await adminConsole.pressButton('shifts.nextWeek');
  await expect(fridayCell).toHaveAccessibleName(/Add shift$/);
  await adminConsole.pressButton('shifts.copyWeek');

  await expect(fridayCell).toHaveAccessibleName(/18:00–02:00$/);
});

test('keeps the name =1+1 as text on the timesheet and in its CSV', async ({ adminConsole, page }) => {
  const { business, admin } = await createAdminFixture();
  const { id: employeeId } = await business.addEmployee({ name: '=1+1' });
  const date = getCalendarDate(Date.now(), 'Asia/Almaty');
  await admin.executeCommand('saveShift', { employeeId, date, startTime: '09:00', endTime: '18:00', breakMinutes: 0 });
  await openAsAdmin(adminConsole, admin, 'timesheet.title');
  await adminConsole.fillFields({ 'common.dates.rangeStart': date });
  await expect(adminConsole.getRow('=1+1')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), adminConsole.pressButton('timesheet.download')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFEmployee,.*\r\n"'=1\+1",/);
});

test('saves a request type with a choice field', async ({ adminConsole, page }) => {
  const { business, admin } = await createAdminFixture();
  await openAsAdmin(adminConsole, admin, 'modules.requests');

  await adminConsole.pressButton('records.add');
  await adminConsole.pressButton('requestTypes.addField');
  await adminConsole.selectOption('requestTypes.fieldKind', 'One of a list');
  await page.getByRole('textbox', { name: 'Options' }).pressSequentially('Towels\nWater, 0,5 l\n');
  await adminConsole.saveForm({ 'records.name': 'Housekeeping', 'requestTypes.fieldLabel': 'What to bring' });

  expect(await business.listDocuments('requestTypes')).toMatchObject([
    { dueMinutes: null, fields: [{ label: 'What to bring', kind: 'choice', options: ['Towels', 'Water, 0,5 l'] }] },
  ]);
});

test('archives and restores a dish', async ({ adminConsole, page }) => {
  const { admin } = await createOneDishFixture();
  await openAsAdmin(adminConsole, admin, 'dishes.menu');
  await adminConsole.pressButton('records.archive', adminConsole.getRow('Plov'));
  await expect(adminConsole.getRow('Plov')).toHaveCount(0);

  await page.getByText('Archived: 1').click();
  await adminConsole.pressButton('records.restore');

  await expect(adminConsole.getRow('Plov')).toBeVisible();
});

test('adds a queue window that offers the existing service', async ({ adminConsole }) => {
  const { admin } = await createAdminFixture();
  await openAsAdmin(adminConsole, admin, 'modules.queue');
  await adminConsole.addRecord('queueServices.title', 'Check-in');

  await adminConsole.addRecord('windows.title', 'Front desk');

  await expect(adminConsole.getRow('Front desk')).toContainText('Check-in');
});

test("shows a new check-in point's code", async ({ adminConsole, page }) => {
  const { business, admin } = await createAdminFixture();
  await business.setDocuments('sites', [RESTAURANT_SITE]);
  await openAsAdmin(adminConsole, admin, 'checkPoints.title');

  await adminConsole.pressButton('checkPoints.add');
  await adminConsole.saveForm({ 'records.name': 'Back door' });

  await expect(page.getByRole('article', { name: 'Back door' })).toContainText(/[A-Z\d]{4}-[A-Z\d]{4}$/);
});

test('shows a new API key only once', async ({ adminConsole, page }) => {
  const { admin } = await createAdminFixture();
  await openAsAdmin(adminConsole, admin, 'settings.title');

  await adminConsole.pressButton('apiKey.create');
  await adminConsole.pressButton('apiKey.create', adminConsole.dialog);
  const apiKey = await adminConsole.readSecret();

  expect(apiKey).toMatch(/^\w+\.[\da-f]{32}$/);
  await expect(page.getByRole('button', { name: 'Replace key' })).toBeVisible();
  await expect(page.getByText(apiKey)).toHaveCount(0);
});

test("tells a guest that a table's replaced code is no longer in use", async ({ adminConsole, page }) => {
  const { admin, guestPath } = await createOneDishFixture();
  await openAsAdmin(adminConsole, admin, 'tables.title');
  await adminConsole.chooseAction('codes.replace', page.getByRole('article', { name: 'Table 4' }));
  await adminConsole.pressButton('codes.replace', adminConsole.dialog);
  await expect(adminConsole.dialog).toHaveCount(0);

  await openGuestPage(page, guestPath);

  await expect(page.getByText('This QR code is no longer in use.')).toBeVisible();
});

test('shows admins their own new PIN, although the reset signs them out', async ({ adminConsole, page }) => {
  const { admin } = await createAdminFixture();
  await openAsAdmin(adminConsole, admin, 'employees.title');
  await adminConsole.chooseAction('employees.resetEmployeePin.action', adminConsole.getRow(admin.name));
  await adminConsole.pressButton('employees.resetEmployeePin.action', adminConsole.dialog);

  await adminConsole.signIn({ phone: admin.phone, pin: await adminConsole.readSecret() });

  await expect(page.getByRole('navigation')).toBeVisible();
});

test('signs out the phone of a waiter who is deactivated in mid-shift', async ({ adminConsole, browser }) => {
  const { business, admin } = await createAdminFixture();
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  const waiterPhone = new PreviewPhone(await browser.newPage());
  await waiterPhone.signIn(waiter);
  await openAsAdmin(adminConsole, admin, 'employees.title');

  await adminConsole.chooseAction('employees.deactivateEmployee.action', adminConsole.getRow(waiter.name));
  await adminConsole.pressButton('employees.deactivateEmployee.action', adminConsole.dialog);

  await waiterPhone.waitForText('Your role, PIN or account was changed. Sign in again.');
  await waiterPhone.page.close();
});
