import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { BOOL_ITEM, createChecklistFixture, TEXT_ITEM } from '../support/checklistFixtures';
import { test, type PreviewPhone } from '../support/PreviewPhone';

async function openToday(phone: PreviewPhone, employee) {
  await phone.signIn(employee);
  await phone.pressControl(phone.t('modules.checklists'));
}

function setDistance(phone: PreviewPhone, southMeters: number) {
  const position = createPosition(RESTAURANT_SITE, -southMeters);
  return phone.page.evaluate((reading) => window.fakes.location.setReading(reading), { position });
}

test('filling in a checklist', async ({ phone }) => {
  const { t, page } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['checklists'] });
  await openToday(phone, staff.allRoles);
  await phone.captureScreen('checklists-today');

  await phone.pressControl('Closing the hall');
  await phone.pressControl(`${t('common.yes')}: Tables`);
  await phone.pressControl(`${t('common.no')}: Lost property`);
  await page.evaluate(() => (window.fakes.photos.gallerySelection = ['hall', 'sink']));
  await phone.pressControl(t('photos.gallery'));
  await page.getByLabel(t('photos.uploaded', { number: 2 })).waitFor();
  await phone.captureScreen('checklists-fill');

  await phone.pressControl(t('common.send'));
  await phone.captureScreen('checklists-incomplete');

  await phone.fillField('Notes for the morning shift', 'Order napkins');
  await phone.pressControl(`${t('common.yes')}: The windows`);
  await setDistance(phone, 300);
  await page
    .getByText(t('checklists.fill.outsideText', { radius: t('common.units.meters', { value: 100 }) }))
    .scrollIntoViewIfNeeded();
  await phone.captureScreen('checklists-outside');

  await setDistance(phone, 20);
  await page.route('**/photos/**', (route) => route.abort());
  await phone.pressControl(t('photos.camera'));
  await phone.getControl(t('photos.retry', { number: 3 })).scrollIntoViewIfNeeded();
  await phone.captureScreen('checklists-upload-failed');

  await phone.disconnect();
  await phone.pressControl(t('common.send'));
  await phone.captureScreen('checklists-queued');

  await phone.pressControl(t('common.back'));
  await phone.captureScreen('checklists-offline');
});

test('site analytics', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['checklists'] });
  await openToday(phone, staff.inspector);

  await phone.pressControl(t('checklists.analytics.title'));
  await phone.captureScreen('checklists-analytics');

  await phone.pressControl('Dastarkhan');
  await phone.captureScreen('checklists-site-runs');

  await phone.page
    .getByRole('button', { name: /^Opening the hall/ })
    .first()
    .click();
  await phone.page.locator('img[src^="blob:"]').waitFor();
  await phone.captureScreen('checklists-sent');

  await phone.page.route('**/photos/**', (route) => route.abort());
  await phone.pressControl(t('photos.position', { number: 1, total: 1 }));
  await phone.waitForText(t('photos.loadFailed'));
  await phone.captureScreen('checklists-photo-error');

  await phone.page.unroute('**/photos/**');
  await phone.pressControl(t('common.retry'));
  await phone.page.getByRole('dialog').locator('img[src^="blob:"]').waitFor();
  await phone.captureScreen('checklists-photo-viewer');
});

test('drafts that cannot be sent', async ({ phone }) => {
  const { t } = phone;
  const { business, employee, checklist, sendInput } = await createChecklistFixture({ items: [BOOL_ITEM, TEXT_ITEM] });
  const colleague = await business.addEmployee({ name: 'Marat Ospanov' });
  await openToday(phone, employee);
  await phone.pressControl('Closing the hall');
  await phone.fillField('Notes', 'Order napkins');

  await business.setDocuments('checklists', [{ ...checklist, endDate: '2020-01-01' }]);
  await phone.waitForText(t('errors.run_not_scheduled'));
  await phone.captureScreen('checklists-unassigned');

  await phone.pressControl(t('common.back'));
  await phone.captureScreen('checklists-earlier-drafts');

  await phone.pressControl('Closing the hall');
  await business.setDocuments('checklists', [checklist]);
  await colleague.executeCommand('sendChecklistRun', { ...sendInput, answers: { tables: true, notes: 'All fine' } });
  await phone.waitForText(t('checklists.fill.ownAnswersKept'));
  await phone.captureScreen('checklists-conflict');

  await phone.pressControl(t('checklists.fill.deleteDraft'));
  await phone.captureScreen('checklists-delete-draft');
});

test('no checklists', async ({ phone }) => {
  const business = await createTestBusiness({ enabledModules: ['checklists'] });
  await openToday(phone, await business.addEmployee({ roles: ['inspector'] }));
  await phone.captureScreen('checklists-empty');

  await phone.pressControl(phone.t('checklists.analytics.title'));
  await phone.captureScreen('checklists-analytics-empty');
});
