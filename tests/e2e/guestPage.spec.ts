import { expect } from '@playwright/test';
import { createOneDishFixture } from '../support/adminFixture';
import { openGuestPage, test } from '../support/ConsolePage';

async function openCartWithPlov(page) {
  const fixture = await createOneDishFixture();
  await openGuestPage(page, fixture.guestPath);
  await page.getByRole('button', { name: 'Add: Plov' }).click();
  await page.getByRole('button', { name: 'Your order' }).click();
  return fixture;
}

test('places one order when the reply is lost and the guest reloads and retries', async ({ page }) => {
  const { business } = await openCartWithPlov(page);
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Place order' }).click();
  await expect(page.getByRole('alert')).toContainText('it will not be placed twice');

  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('article', { name: 'Order 1' })).toBeVisible();
  expect(await business.listDocuments('orders')).toHaveLength(1);
});

test('keeps the cart and flags a dish that sold out meanwhile', async ({ page }) => {
  const { admin, dish } = await openCartWithPlov(page);
  await page.getByLabel('Any allergies?').fill('Nuts');
  await admin.executeCommand('setDishStop', { dishId: dish.id, onStop: true });

  await page.getByRole('button', { name: 'Place order' }).click();

  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText('Sold out');
  await expect(page.getByLabel('Any allergies?')).toHaveValue('Nuts');
});

test("names the cause when the table's code is replaced while the cart is open", async ({ page }) => {
  const { admin, tableId } = await openCartWithPlov(page);
  await admin.executeCommand('replaceGuestCode', { tableId });

  await page.getByRole('button', { name: 'Place order' }).click();

  await expect(page.getByRole('alert')).toContainText('This QR code is no longer in use.');
});

test('replaces the cart of an older tab with the order that a newer tab placed', async ({ page, context }) => {
  await openCartWithPlov(page);
  const newerPage = await context.newPage();
  await newerPage.goto(page.url());
  await newerPage.getByRole('button', { name: 'Your order' }).click();
  await newerPage.getByRole('button', { name: 'Place order' }).click();
  await expect(newerPage.getByRole('article', { name: 'Order 1' })).toBeVisible();

  // Playwright keeps every tab visible, so switching tabs fires no event.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('article', { name: 'Order 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Place order' })).toHaveCount(0);
});

test("the business's own code shows only the call button, and follows the call", async ({ page }) => {
  const { business, admin } = await createOneDishFixture();
  await openGuestPage(page, await business.createGuestPath(null));

  await page.getByRole('button', { name: 'Call a waiter' }).click();
  await expect(page.getByRole('button')).toHaveText([/A waiter has been called/]);
  const [call] = await business.listDocuments('calls');
  await admin.executeCommand('takeCall', { callId: call.id });

  await expect(page.getByRole('button')).toHaveText([/A waiter is on the way/]);
});

test('serves the scripts compressed', async ({ page }) => {
  const scriptResponse = page.waitForResponse(/assets\/guest-.*\.js$/);

  await openGuestPage(page, 'unknown/unknown');

  expect((await scriptResponse).headers()['content-encoding']).toMatch(/^(gzip|br)$/);
});
