import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { saveMenu } from '../../dev/seed/menu';
import { guestCatalog } from '../../web/src/guest/i18n/guestCatalog';
import { createTranslator, openGuestPage, test } from '../support/ConsolePage';

test('guest page', async ({ phone, page, locale }) => {
  const t = createTranslator(guestCatalog, locale);
  const business = await createTestBusiness();
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  const table = await business.addTable('4');
  await saveMenu(business);
  await business.collections.dishes.doc('koktal').update({ onStop: true });

  await openGuestPage(page, await business.createGuestPath(table.id));
  await phone.waitForText('Beshbarmak');
  await phone.captureScreen('guest-menu');
  for (const name of ['Beshbarmak', 'Beshbarmak', 'Lagman']) await phone.pressControl(t('menu.add', { name }));
  await phone.captureScreen('guest-menu-selected');

  await page.getByRole('button', { name: t('cart.title') }).click();
  await page.getByLabel(t('cart.allergy')).fill('Nuts');
  await phone.captureScreen('guest-cart');

  await page.route('**/orders', (route) => route.abort(), { times: 1 });
  await phone.pressControl(t('cart.send'));
  await phone.waitForText(t('cart.unsettled'));
  await phone.captureScreen('guest-cart-no-reply');

  await phone.pressControl(t('retry'));
  await phone.waitForText(t('order.statuses.pending_confirm'));
  await phone.captureScreen('guest-order-placed');

  const [order] = await business.listDocuments('orders');
  await waiter.executeCommand('confirmOrder', { orderId: order.id });
  await phone.pressControl(t('call.action'));
  await phone.waitForText(t('order.statuses.sent'));
  await phone.captureScreen('guest-order-cooking');

  await openGuestPage(page, await business.createGuestPath(null));
  await phone.waitForText(t('call.action'));
  await phone.captureScreen('guest-call');
  await phone.pressControl(t('call.action'));
  await phone.waitForText(t('call.queued'));
  await phone.captureScreen('guest-call-sent');

  await openGuestPage(page, `${business.id}/replaced`);
  await phone.waitForText(t('errors.invalidCode'));
  await phone.captureScreen('guest-invalid-code');
});
