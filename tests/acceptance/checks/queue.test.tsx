import { waitFor } from '@testing-library/react-native';
import { createAttendedQueueFixture } from '../../support/createQueueFixture';
import { launchApp } from '../../support/TestPhone';

test('check 10: the third ticket is called next after the supervisor moves it up twice', async () => {
  const { business, operator, supervisor, addTicket } = await createAttendedQueueFixture();
  await addTicket();
  await addTicket();
  const { ticketId } = await addTicket();
  const supervisorPhone = await launchApp(supervisor);
  const operatorPhone = await launchApp(operator);
  await supervisorPhone.pressControl('Queue');
  await supervisorPhone.pressControl('All tickets');

  await supervisorPhone.pressControl('Move up: 003');
  await supervisorPhone.pressControl('Move up: 003');
  await waitFor(() => expect(supervisorPhone.screen.getByRole('button', { name: 'Move up: 001' })).toBeEnabled());
  await operatorPhone.pressControl('Queue');
  await operatorPhone.pressControl('Call next');

  expect(await operatorPhone.screen.findByRole('heading', { name: 'Ticket 003' })).toBeOnTheScreen();
  expect(await business.getDocument('tickets', ticketId)).toMatchObject({ status: 'called', windowId: 'window-1' });
});
