import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { siteScenario } from '../scenarios/siteScenario';
import { test, type PreviewPhone } from '../support/PreviewPhone';
import { createSitesFixture } from '../support/siteFixtures';

async function openSiteMap(phone: PreviewPhone) {
  await phone.pressControl(phone.t('modules.checklists'));
  await phone.pressControl(phone.t('checklists.today.siteMap'));
}

async function signInToDemoBusiness(phone: PreviewPhone, role: 'waiter' | 'inspector') {
  const { staff } = await seedDemoBusiness({ seededModules: ['checklists'] });
  await phone.signIn(staff[role]);
}

test('site map', async ({ phone }) => {
  const { t, page } = phone;
  const position = { ...createPosition(RESTAURANT_SITE, 25, 58), accuracy: 28 };
  await signInToDemoBusiness(phone, 'waiter');
  await page.evaluate((reading) => window.fakes.location.setReading(reading), { position });
  await openSiteMap(phone);
  await phone.waitForText(t('sites.inside'));
  await phone.captureScreen('sites-map');

  await phone.pressControl(t('sites.map.showAll'));
  await phone.captureScreen('sites-overview');

  await phone.pressControl(t('sites.search'));
  await phone.captureScreen('sites-list');

  await phone.fillField(t('common.search'), 'airport');
  await phone.captureScreen('sites-no-results');

  await phone.fillField(t('common.search'), 'hotel');
  await phone.pressControl(/hotel/i);
  await phone.waitForText(t('sites.outside'));
  await phone.captureScreen('sites-outside');

  await phone.disconnect();
  await phone.captureScreen('sites-offline');
});

test('sites that are not loaded yet', async ({ phone }) => {
  await phone.page.route('**/Listen/channel*', (route, request) =>
    request.postData()?.includes('%22sites%22') ? undefined : route.continue(),
  );
  await phone.signIn((await createSitesFixture([])).inspector);
  await openSiteMap(phone);
  await phone.captureScreen('sites-loading', { isLoading: true });

  await phone.disconnect();
  await phone.captureScreen('sites-unavailable');
});

test('sites that fail to load', async ({ phone }) => {
  // The rules refuse a query on an unknown collection.
  await phone.page.route('**/Listen/channel*', (route, request) =>
    route.continue({ postData: request.postData()?.replace('%22sites%22', '%22unknown%22') }),
  );
  await phone.signIn((await createSitesFixture([])).inspector);
  await openSiteMap(phone);
  await phone.waitForText(phone.t('common.states.errorTitle'));
  await phone.captureScreen('sites-error');
});

test('200 sites', async ({ phone }) => {
  const { t, page } = phone;
  const context = await seedDemoBusiness({ seededModules: ['checklists'] });
  await siteScenario.addScale(context);
  await phone.signIn(context.staff.waiter);
  await openSiteMap(phone);
  await phone.pressControl(t('sites.search'));
  await phone.fillField(t('common.search'), 'kiosk 113');
  await phone.pressControl('Kiosk 113');

  await page.mouse.move(30, 200);
  await page.mouse.down();
  await page.mouse.move(130, 200, { steps: 4 });
  await page.mouse.up();
  await page.mouse.wheel(0, 1600);
  await phone.captureScreen('sites-many');
});

test('site editor', async ({ phone }) => {
  const { t, page } = phone;
  await signInToDemoBusiness(phone, 'inspector');
  await openSiteMap(phone);
  await phone.waitForText(t('sites.inside'));
  await phone.captureScreen('sites-map-inspector');

  await phone.pressControl(t('sites.edit'));
  await phone.captureScreen('sites-editor');

  await phone.pressControl(t('sites.editor.archive'));
  await phone.captureScreen('sites-archive');

  await phone.pressControl(t('common.cancel'));
  await phone.pressControl(t('common.back'));
  await page.mouse.click(24, 110);
  await phone.waitForText(t('sites.map.addHere'));
  await phone.captureScreen('sites-point');

  await phone.pressControl(t('sites.map.addHere'));
  await phone.getControl(t('sites.editor.pin')).hover();
  await page.mouse.down();
  await page.mouse.move(150, 170, { steps: 6 });
  await page.mouse.up();
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('validation.required'));
  await phone.captureScreen('sites-editor-invalid');

  await phone.pressControl(t('sites.assign'));
  await page.getByRole('switch').first().click();
  await phone.captureScreen('sites-assign');

  await phone.pressControl('Opening the hall');
  await phone.pressControl(t('common.done'));
  await phone.fillField(t('sites.editor.name'), 'Summer terrace');
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('sites.editor.saved'));
  await page.getByText(t('sites.editor.saved')).waitFor({ state: 'detached' });
  await phone.captureScreen('sites-saved');
});

test('checklist templates', async ({ phone }) => {
  const { t } = phone;
  await signInToDemoBusiness(phone, 'inspector');
  await openSiteMap(phone);
  await phone.pressControl(t('sites.templates.title'));
  await phone.captureScreen('sites-templates');

  await phone.pressControl(/^Closing/);
  await phone.pressControl(t('sites.templates.repeats.weekly'));
  await phone.captureScreen('sites-template-editor');

  await phone.pressControl(t('sites.templates.addItem'));
  await phone.pressControl(t('common.save'));
  await phone.getControl(t('sites.templates.addItem')).scrollIntoViewIfNeeded();
  await phone.captureScreen('sites-template-items');

  await phone.pressControl(t('sites.templates.delete'));
  await phone.captureScreen('sites-template-delete');
});

test('first site', async ({ phone }) => {
  const { t } = phone;
  const { business, inspector, template } = await createSitesFixture([]);
  await inspector.executeCommand('deleteChecklistTemplate', { templateId: template.id });
  await phone.signIn(inspector);
  await openSiteMap(phone);
  await phone.captureScreen('sites-empty');

  await phone.pressControl(t('sites.templates.title'));
  await phone.captureScreen('sites-templates-empty');

  await phone.pressControl(t('common.back'));
  await business.update({ enabledModules: ['time'] });
  await phone.getControl(t('sites.templates.title')).waitFor({ state: 'detached' });
  await phone.pressControl(t('sites.add'));
  await phone.fillField(t('sites.editor.name'), 'Aru beauty salon and day spa on Dostyk Avenue');
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('sites.map.markHint'));
  await phone.captureScreen('sites-time-only');
});

test('sites without location or a Maps key', async ({ phone }) => {
  const { t, page } = phone;
  await page.goto('/');
  await phone.waitForText(t('auth.title'));
  await page.evaluate(() => (window.fakes.location.permissionStatus = 'denied'));
  await signInToDemoBusiness(phone, 'inspector');
  await openSiteMap(phone);
  await phone.captureScreen('sites-location-denied');

  await phone.pressControl(t('common.back'));
  await page.evaluate(() => {
    window.fakes.location.permissionStatus = 'granted';
    window.fakes.map.isAvailable = false;
  });
  await phone.pressControl(t('checklists.today.siteMap'));
  await phone.captureScreen('sites-no-key');

  await phone.pressControl(/hotel/i);
  await phone.captureScreen('sites-no-key-details');

  await phone.pressControl(t('sites.edit'));
  await phone.captureScreen('sites-no-key-editor');
});

test('site reminders', async ({ phone }) => {
  const { t, page } = phone;
  await phone.signIn((await createSitesFixture([])).inspector);
  await page.evaluate(() => (window.fakes.geofences.promptResult = 'denied'));
  await phone.pressControl(t('settings.title'));
  await phone.pressControl(t('sites.reminders.title'));
  await phone.captureScreen('sites-reminders-explainer');

  await phone.pressControl(t('location.explainer.confirm'));
  await phone.getControl(t('settings.signOut')).scrollIntoViewIfNeeded();
  await phone.captureScreen('sites-reminders-denied');
});
