import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { createRestaurantFixture } from '../support/orderFixtures';
import { test } from '../support/PreviewPhone';

async function openAnalytics(phone, manager) {
  await phone.signIn(manager);
  await phone.pressControl(phone.t('modules.orders'));
  await phone.pressControl(phone.t('analytics.title'));
}

test('sales analytics', async ({ phone }) => {
  const { t, page } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['orders'] });
  await openAnalytics(phone, staff.manager);
  await phone.captureScreen('analytics-week');

  await phone.pressControl(t('common.dates.today'));
  await phone.pressControl(t('analytics.dimensions.tables'));
  await phone.captureScreen('analytics-today');

  await phone.pressControl(t('common.units.days', { count: 30 }));
  await phone.captureScreen('analytics-month');

  await phone.pressControl(t('analytics.dimensions.staff'));
  await page.getByRole('progressbar', { name: staff.courier.name }).scrollIntoViewIfNeeded();
  await phone.captureScreen('analytics-staff');

  await phone.pressControl(t('common.dates.customRange'));
  await phone.captureScreen('analytics-range');
});

test('sales analytics with no sales', async ({ phone }) => {
  const { manager } = await createRestaurantFixture();
  await openAnalytics(phone, manager);
  await phone.captureScreen('analytics-empty');
});
