import { expect } from '@playwright/test';
import { createRestaurantFixture } from '../support/orderFixtures';
import { PreviewPhone, test } from '../support/PreviewPhone';

test("a waiter and a cook see each other's changes live", async ({ phone: waiterPhone, browser }) => {
  const { waiter, cook } = await createRestaurantFixture();
  const cookPhone = new PreviewPhone(await browser.newPage());
  await Promise.all([waiterPhone.signIn(waiter), cookPhone.signIn(cook)]);
  await cookPhone.pressControl('Orders');
  await cookPhone.waitForText('Nothing to cook');

  for (const name of ['Orders', 'Table 4', 'New order', 'Lagman', 'Send']) await waiterPhone.pressControl(name);
  await expect(cookPhone.getControl('Start: 1× Lagman, Table 4')).toBeVisible();

  await cookPhone.pressControl('Start: 1× Lagman');
  await expect(waiterPhone.getControl('1× Lagman')).toContainText('Cooking');

  await cookPhone.pressControl('Ready: 1× Lagman');
  await expect(waiterPhone.getControl('1× Lagman')).toContainText('Ready');

  await waiterPhone.pressControl('Mark ready dishes served');
  await expect(waiterPhone.getControl('1× Lagman')).toContainText('Served');
  await cookPhone.page.close();
});
