import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { test } from '../support/PreviewPhone';

test('calls', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['calls'] });
  await phone.signIn(staff.waiter);

  await phone.pressControl(t('modules.calls'));
  await phone.captureScreen('calls-queue');

  await phone.pressControl(t('common.mine'));
  await phone.captureScreen('calls-empty');

  await phone.pressControl(t('calls.queueTab'));
  await phone.pressControl(t('common.take'));
  await phone.pressControl(t('common.mine'));
  await phone.getControl(t('common.done')).waitFor();
  await phone.captureScreen('calls-taken');

  await phone.pressControl(t('common.moreActions'));
  await phone.captureScreen('calls-actions');

  await phone.pressControl(t('common.handover.action'));
  await phone.captureScreen('calls-handover');

  await phone.pressControl(t('common.close'));
  await phone.disconnect();
  await phone.captureScreen('calls-offline');
});
