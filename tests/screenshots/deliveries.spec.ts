import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { createNewDeliveryFixture } from '../support/deliveryFixtures';
import { test } from '../support/PreviewPhone';

test('deliveries', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['orders'] });
  await phone.signIn(staff.courier);

  await phone.pressControl(t('modules.orders'));
  await phone.captureScreen('deliveries-list');

  await phone.pressControl(/Dostyk Ave/);
  await phone.captureScreen('deliveries-order');

  await phone.pressControl(t('common.moreActions'));
  await phone.captureScreen('deliveries-actions');

  await phone.pressControl(t('deliveries.failure.title'));
  await phone.pressControl(t('deliveries.failure.reasons.noAnswer'));
  await phone.captureScreen('deliveries-failure');

  await phone.pressControl(new RegExp(`^${t('common.close')}$`));
  await phone.pressControl(t('deliveries.complete'));
  await phone.pressControl(t('orders.paymentMethods.cash'));
  await phone.captureScreen('deliveries-payment');

  await phone.pressControl(t('deliveries.payment.confirm'));
  await phone.waitForText(t('deliveries.paidWith', { method: t('orders.paymentMethods.cash') }));
  await phone.captureScreen('deliveries-delivered');

  await phone.pressControl(t('common.back'));
  await phone.pressControl(/Abay Ave/);
  await phone.waitForText(t('deliveries.amountDue'));
  await phone.pressControl(`${t('common.take')}:`);
  await phone.waitForText(t('errors.delivery_not_ready'));
  await phone.captureScreen('deliveries-no-coordinates');

  await phone.pressControl(t('common.moreActions'));
  await phone.pressControl(t('deliveries.failure.title'));
  await phone.pressControl(t('deliveries.failure.reasons.refused'));
  await phone.pressControl(t('deliveries.failure.confirm'));
  await phone.waitForText(t('deliveries.unpaid'));
  await phone.captureScreen('deliveries-failed');

  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('deliveries.lists.closed'));
  await phone.waitForText(t('deliveries.collectedCash'));
  await phone.captureScreen('deliveries-finished');
});

test('a delivery with no location permission, then taken by a colleague', async ({ phone }) => {
  const { t } = phone;
  const { courier, secondCourier, deliveryId } = await createNewDeliveryFixture();
  await phone.page.goto('/');
  await phone.page.evaluate(() => (window.fakes.location.permissionStatus = 'denied'));
  await phone.signIn(courier);

  await phone.pressControl(t('modules.orders'));
  await phone.pressControl(/Dostyk Ave/);
  await phone.captureScreen('deliveries-location-denied');

  await secondCourier.executeCommand('takeDelivery', { deliveryId });
  await phone.waitForText(t('errors.not_assignee'));
  await phone.captureScreen('deliveries-conflict');

  await phone.pressControl(t('common.back'));
  await phone.captureScreen('deliveries-empty');

  await phone.pressControl(t('deliveries.lists.closed'));
  await phone.captureScreen('deliveries-finished-empty');
});
