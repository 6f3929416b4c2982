import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { createAttendedQueueFixture } from '../support/createQueueFixture';
import { test } from '../support/PreviewPhone';

test('queue', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['queue'] });
  await phone.signIn(staff.queueSupervisor);

  await phone.pressControl(t('modules.queue'));
  await phone.captureScreen('queue-windows');

  await phone.pressControl(t('queue.windows.takeOver'));
  await phone.captureScreen('queue-take-over');

  await phone.pressControl(t('common.close'));
  await phone.pressControl(`${t('queue.windows.take')}: Front desk 2`);
  await phone.waitForText(t('queue.windows.idleTitle'));
  await phone.captureScreen('queue-idle');

  await phone.pressControl(t('queue.callNext'));
  await phone.waitForText(t('queue.callAgain'));
  await phone.captureScreen('queue-called');

  await phone.pressControl(t('queue.noShow'));
  await phone.captureScreen('queue-no-show');

  await phone.pressControl(t('queue.keep'));
  await phone.pressControl(t('queue.start'));
  await phone.waitForText(t('queue.finish'));
  await phone.captureScreen('queue-serving');

  await phone.pressControl(t('queue.ticketsTab'));
  await phone.captureScreen('queue-tickets');

  await phone.pressControl(`${t('common.moreActions')}: 005`);
  await phone.captureScreen('queue-ticket-actions');

  await phone.pressControl(t('common.handover.action'));
  await phone.pressControl(staff.queueOperator.name);
  await phone.waitForText(t('queue.reservedFor', { name: staff.queueOperator.name }));
  await phone.captureScreen('queue-handed-over');

  await phone.pressControl(t('queue.newTicket.title'));
  await phone.fillField(t('queue.newTicket.phone'), '8 701 555 01 01');
  await phone.pressControl('Check-in');
  await phone.captureScreen('queue-new-ticket');

  await phone.pressControl(t('queue.newTicket.submit'));
  await phone.waitForText(t('queue.newTicket.issuedTitle'));
  await phone.captureScreen('queue-ticket-issued');
});

test('queue with no windows', async ({ phone }) => {
  await phone.signIn((await seedDemoBusiness({ seededModules: [] })).staff.queueOperator);

  await phone.pressControl(phone.t('modules.queue'));
  await phone.waitForText(phone.t('queue.windows.emptyTitle'));
  await phone.captureScreen('queue-no-windows');
});

test('empty queue', async ({ phone }) => {
  await phone.signIn((await createAttendedQueueFixture()).operator);

  await phone.pressControl(phone.t('modules.queue'));
  await phone.captureScreen('queue-empty');

  await phone.disconnect();
  await phone.captureScreen('queue-offline');
});
