import {
  createAttendedQueueFixture,
  createCalledTicketFixture,
  createQueueFixture,
} from '../support/createQueueFixture';
import { launchApp } from '../support/TestPhone';

async function openQueue(employee) {
  const phone = await launchApp(employee);
  await phone.pressControl('Queue');
  return phone;
}

test('an operator picks a window and serves a guest to the end', async () => {
  const { business, operator, addTicket } = await createQueueFixture();
  const { ticketId } = await addTicket();
  const phone = await openQueue(operator);

  await phone.pressControl('Work here: Window 2');
  await phone.pressControl('Call next');
  await phone.pressControl('Start');
  await phone.pressControl('Finish');

  expect(await phone.screen.findByText('Nobody is waiting for this window')).toBeOnTheScreen();
  expect(await business.getDocument('tickets', ticketId)).toMatchObject({ status: 'done', windowLabel: 'Window 2' });
});

test("taking a colleague's window asks first", async () => {
  const { business, secondOperator } = await createAttendedQueueFixture();
  const phone = await openQueue(secondOperator);

  await phone.pressControl('Take over: Window 1');
  await phone.screen.findByText('Take over Window 1?');
  await phone.pressControl('Take over');

  await phone.findControl('Leave the window');
  expect(await business.getDocument('windows', 'window-1')).toMatchObject({ operatorId: secondOperator.id });
});

test('a guest who ignores a second call is closed as a no-show', async () => {
  const { business, operator, ticketId } = await createCalledTicketFixture();
  const phone = await openQueue(operator);
  await phone.pressControl('Call again');
  await phone.screen.findByText(/^Called ×2/);

  await phone.pressControl('No-show');
  await phone.screen.findByText('Close 001 as a no-show?');
  await phone.pressControl('No-show');

  await phone.screen.findByText('Ready for the next guest');
  expect(await business.getDocument('tickets', ticketId)).toMatchObject({ status: 'cancelled', isNoShow: true });
});

test("a new ticket shows the walk-in guest's number", async () => {
  const { business, operator } = await createQueueFixture();
  const phone = await openQueue(operator);

  await phone.pressControl('New ticket');
  await phone.fillField('Guest’s phone number', '8 701 555 01 01');
  await phone.pressControl('Spa');
  await phone.pressControl('Issue ticket');

  expect(await phone.screen.findByRole('heading', { name: 'Ticket 001' })).toBeOnTheScreen();
  expect(await business.listDocuments('tickets')).toMatchObject([{ phone: '+77015550101', serviceName: 'Spa' }]);
});

test('an incomplete new ticket shows an error beside each field', async () => {
  const phone = await openQueue((await createQueueFixture()).operator);

  await phone.pressControl('New ticket');
  await phone.fillField('Guest’s phone number', '701');
  await phone.pressControl('Issue ticket');

  expect(await phone.screen.findByText('Enter the full phone number')).toBeOnTheScreen();
  expect(phone.screen.getByText('Choose a service')).toBeOnTheScreen();
});

test('a supervisor hands a ticket over to a colleague, who is notified', async () => {
  const { supervisor, secondOperator } = await createCalledTicketFixture();
  const phone = await openQueue(supervisor);
  await phone.pressControl('All tickets');

  await phone.pressControl('More actions: 001');
  await phone.pressControl('Hand over');
  await phone.pressControl(/^Marat Ospanov/);

  expect(await phone.screen.findByText('For Marat Ospanov')).toBeOnTheScreen();
  expect(await secondOperator.listNotifications()).toMatchObject([{ type: 'queue.ticketHandedOver' }]);
});

test('a supervisor cancels a ticket after confirming', async () => {
  const { business, supervisor, addTicket } = await createQueueFixture();
  await addTicket();
  const phone = await openQueue(supervisor);
  await phone.pressControl('All tickets');

  await phone.pressControl('More actions: 001');
  await phone.pressControl('Cancel the ticket');
  await phone.screen.findByText('Cancel ticket 001?');
  await phone.pressControl('Cancel the ticket');

  expect(await phone.screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  expect(await business.listDocuments('tickets')).toMatchObject([{ status: 'cancelled', isNoShow: false }]);
});

test("an operator sees all tickets without the supervisor's actions", async () => {
  const { operator, addTicket } = await createQueueFixture();
  await addTicket();
  const phone = await openQueue(operator);

  await phone.pressControl('All tickets');

  expect(await phone.screen.findByText('001')).toBeOnTheScreen();
  expect(phone.screen.queryAllByRole('button', { name: /: 001$/ })).toEqual([]);
});

test('Home shows an operator with no window only the ticket whose service is unattended', async () => {
  const { secondOperator, addTicket } = await createAttendedQueueFixture();
  await addTicket('check-in');
  await addTicket('spa');

  const phone = await launchApp(secondOperator);

  expect(await phone.findControl('Open: Ticket 002 is waiting')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Ticket 001 is waiting')).not.toBeOnTheScreen();
});
