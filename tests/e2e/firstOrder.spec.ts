import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { EMULATOR_PROJECT_ID, LOCAL_EMULATORS } from '../../dev/emulatorConfig';
import { generatePhoneNumber } from '../../dev/fixtures/TestBusiness';
import { test, type ConsolePage } from '../support/ConsolePage';
import { PreviewPhone } from '../support/PreviewPhone';

// Every page that shows the dish must show these tags as text.
const DISH_NAME = '<b>Плов</b>';

async function createBusinessAsOperator() {
  const phone = generatePhoneNumber();
  const { stdout } = await promisify(exec)(
    'npm run manage-business -- create --name Navat --timezone Asia/Almaty --currency KZT --country KZ ' +
      `--modules orders,calls --admin-name Arman --admin-phone ${phone}`,
    {
      env: {
        ...process.env,
        GOOGLE_CLOUD_PROJECT: EMULATOR_PROJECT_ID,
        FIRESTORE_EMULATOR_HOST: `${LOCAL_EMULATORS.host}:${LOCAL_EMULATORS.firestorePort}`,
        METADATA_SERVER_DETECTION: 'none',
      },
    },
  );
  return { phone, pin: /PIN.*: (\d+)/.exec(stdout)[1] };
}

async function addEmployee(adminConsole: ConsolePage, name: string, role: string) {
  const phone = generatePhoneNumber();
  await adminConsole.pressButton('employees.add');
  await adminConsole.toggleChip(`roles.${role}`);
  await adminConsole.saveForm({ 'employees.name': name, 'auth.phone': phone });
  return { phone, pin: await adminConsole.readSecret() };
}

test('a business with no data gets to its first paid order', async ({ adminConsole, page, browser }) => {
  test.slow();

  async function openOrdersOnPhone(login) {
    const phone = new PreviewPhone(await browser.newPage());
    await phone.signIn(login);
    await phone.pressControl('Orders');
    return phone;
  }

  const admin = await test.step('the operator creates the business', createBusinessAsOperator);

  const [waiter, cook] = await test.step('the admin adds a waiter and a cook', async () => {
    await adminConsole.signIn(admin);
    await expect(page.getByRole('heading', { name: 'Add your employees' })).toBeVisible();
    await page.getByRole('link', { name: 'Set up now' }).click();
    return [await addEmployee(adminConsole, 'Aigerim', 'waiter'), await addEmployee(adminConsole, 'Yerlan', 'cook')];
  });

  await test.step('the admin adds a dish and a table', async () => {
    await adminConsole.openPage('dishes.menu');
    await adminConsole.addRecord('categories.title', 'Mains');
    await adminConsole.addRecord('stations.title', 'Hot kitchen');
    await adminConsole.pressButton('dishes.add');
    await adminConsole.toggleChip('allergens.sesame');
    await adminConsole.saveForm({ 'records.name': DISH_NAME, 'dishes.price': '1 500' });
    await expect(adminConsole.getRow(DISH_NAME)).toContainText('1 500 ₸');

    await adminConsole.openPage('tables.title');
    await adminConsole.pressButton('tables.add');
    await adminConsole.saveForm({ 'tables.label': '4' });
  });

  const guestOrder = page.getByRole('article', { name: 'Order 1' });
  await test.step("a guest orders through the table's code", async () => {
    await page.goto(await page.getByRole('article', { name: 'Table 4' }).getByRole('link').getAttribute('href'));
    await expect(page.getByRole('listitem')).toContainText('Allergens: sesame');
    await page.getByRole('button', { name: `Add: ${DISH_NAME}` }).dblclick();
    await page.getByRole('button', { name: 'Your order' }).click();
    await page.getByLabel('Any allergies?').fill('nuts');
    await page.getByLabel('Comment').fill('No onion');
    await page.getByRole('button', { name: 'Place order' }).click();
    await expect(guestOrder).toContainText(`With the waiter2×${DISH_NAME}`);
  });

  const waiterPhone = await openOrdersOnPhone(waiter);
  await test.step('the waiter confirms', async () => {
    await waiterPhone.pressControl('Table 4');
    await waiterPhone.pressControl('Confirm');
    await expect(guestOrder.getByRole('status')).toHaveText('Being prepared');
  });

  await test.step('the cook prepares', async () => {
    const cookPhone = await openOrdersOnPhone(cook);
    for (const text of [DISH_NAME, 'nuts', 'No onion']) await cookPhone.waitForText(text);
    await cookPhone.pressControl(cookPhone.t('kitchen.stages.new.action'));
    await cookPhone.pressControl(cookPhone.t('kitchen.stages.cooking.action'));
    await expect(guestOrder.getByRole('status')).toHaveText('On its way');
    await cookPhone.page.close();
  });

  await test.step('the waiter serves and takes payment', async () => {
    await waiterPhone.pressControl('Mark ready dishes served');
    await expect(guestOrder.getByRole('status')).toHaveText('Served');
    for (const name of ['Bill', 'Card', 'Mark paid', 'Back to tables']) await waiterPhone.pressControl(name);
    await waiterPhone.page.close();
  });

  await test.step('analytics show the sale', async () => {
    const adminPhone = await openOrdersOnPhone(admin);
    await adminPhone.pressControl(adminPhone.t('analytics.title'));
    for (const text of [DISH_NAME, '3 000 ₸']) await adminPhone.waitForText(text);
    await adminPhone.page.close();
  });
});
