import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { test } from '../support/PreviewPhone';

test('request lists and details', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['requests'] });
  await phone.signIn(staff.manager);

  await phone.pressControl(t('modules.requests'));
  await phone.captureScreen('requests-new');
  await phone.pressControl('Room 210');
  await phone.waitForText(t('conversations.emptyTitle'));
  await phone.captureScreen('requests-detail-new');
  await phone.pressControl(t('conversations.title'));
  await phone.captureScreen('conversations-empty');
  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('common.back'));

  await phone.pressControl(t('requests.tabs.assigned'));
  await phone.captureScreen('requests-assigned');
  await phone.pressControl('Room 302');
  await phone.waitForText('We are at dinner');
  await phone.captureScreen('requests-detail-taken');
  await phone.pressControl(t('common.handover.action'));
  await phone.captureScreen('requests-handover');
  await phone.pressControl(t('common.close'));
  await phone.pressControl(t('requests.finish'));
  await phone.pressControl(t('requests.resolutions.completed'));
  await phone.captureScreen('requests-finish');
  await phone.pressControl(t('requests.finishRequest'));
  await phone.waitForText(t('requests.finished'));
  await phone.captureScreen('requests-detail-finished');
  await phone.pressControl(t('common.back'));

  await phone.pressControl(t('requests.tabs.done'));
  await phone.captureScreen('requests-finished');
  await phone.fillField(t('common.search'), 'piano');
  await phone.captureScreen('requests-no-results');
  await phone.pressControl(t('requests.tabs.team'));
  await phone.disconnect();
  await phone.captureScreen('requests-team-offline');
});

test('request form', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['requests'] });
  await phone.signIn(staff.housekeeper);

  await phone.pressControl(t('modules.requests'));
  await phone.pressControl(t('requests.newRequest'));
  await phone.captureScreen('requests-form');
  await phone.pressControl('Transfer');
  await phone.pressControl(t('requests.create'));
  await phone.captureScreen('requests-form-errors');
  await phone.pressControl(t('requests.setDueTime'));
  await phone.fillField(t('requests.contactEmail'), 'guest@');
  await phone.captureScreen('requests-form-contact');
});

test('requests of a new business', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn((await seedDemoBusiness({ seededModules: [] })).staff.housekeeper);

  await phone.pressControl(t('modules.requests'));
  await phone.captureScreen('requests-empty');
  await phone.pressControl(t('requests.newRequest'));
  await phone.captureScreen('requests-no-types');
});
