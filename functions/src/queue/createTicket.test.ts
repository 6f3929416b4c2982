import {
  createAttendedQueueFixture,
  createCalledTicketFixture,
  createQueueFixture,
} from '../../../tests/support/createQueueFixture';
import { createPlatformClient } from '../../../tests/support/httpApi';

const NEW_TICKET = { phone: '+77015550101', serviceId: 'check-in' };
const BEFORE_DAY_START = { nowMs: Date.parse('2027-03-02T04:59:00+05:00') };
const AT_DAY_START = { nowMs: Date.parse('2027-03-02T05:00:00+05:00') };

describe('createTicket', () => {
  test('gives five tickets created at once five different numbers', async () => {
    const { operator } = await createQueueFixture();

    const results = await Promise.all(
      Array.from({ length: 5 }, () => operator.executeCommand('createTicket', NEW_TICKET)),
    );

    expect(results.map(({ number }) => number).sort()).toEqual(['001', '002', '003', '004', '005']);
  });

  test('restarts numbers when the business day starts', async () => {
    const { operator } = await createQueueFixture();
    await operator.executeCommand('createTicket', NEW_TICKET, BEFORE_DAY_START);

    expect(await operator.executeCommand('createTicket', NEW_TICKET, AT_DAY_START)).toMatchObject({ number: '001' });
  });

  test('keeps a ticket from the previous business day ahead of a lower number', async () => {
    const { operator, supervisor } = await createAttendedQueueFixture();
    await supervisor.executeCommand(
      'cancelTicket',
      await operator.executeCommand('createTicket', NEW_TICKET, BEFORE_DAY_START),
    );
    const { ticketId } = await operator.executeCommand('createTicket', NEW_TICKET, BEFORE_DAY_START);
    await operator.executeCommand('createTicket', NEW_TICKET, AT_DAY_START);

    expect(await operator.executeCommand('callNextTicket', { windowId: 'window-1' })).toEqual({ ticketId });
  });

  test('normalizes a typed phone number', async () => {
    const { business, operator } = await createQueueFixture();

    await operator.executeCommand('createTicket', { ...NEW_TICKET, phone: '8 (701) 555-01-01' });

    expect(await business.listDocuments('tickets')).toMatchObject([{ phone: '+77015550101' }]);
  });

  test('rejects a service that no active window serves', async () => {
    const { business, addTicket } = await createQueueFixture();
    await business.collections.windows.doc('window-3').update({ isArchived: true });

    await expect(addTicket('spa')).rejects.toMatchObject({ code: 'service_not_offered' });
  });

  test('rejects a ticket when 300 are waiting', async () => {
    const { business, addTicket } = await createQueueFixture();
    await business.setDocuments(
      'tickets',
      Array.from({ length: 300 }, (_, index) => ({ id: `ticket-${index}`, status: 'waiting' })),
    );

    await expect(addTicket()).rejects.toMatchObject({ code: 'queue_full' });
  });

  test("notifies only the operator of the service's window", async () => {
    const { business, operator, addTicket } = await createAttendedQueueFixture();

    await addTicket();

    expect(await business.listDocuments('notifications')).toMatchObject([
      { employeeId: operator.id, type: 'queue.ticketCreated', params: { number: '001', serviceName: 'Check-in' } },
    ]);
  });

  test("notifies every other operator when the service's window is unattended", async () => {
    const { business, addTicket } = await createAttendedQueueFixture();

    await addTicket('spa');

    expect(await business.listDocuments('notifications')).toHaveLength(2);
  });
});

describe('platform routes', () => {
  test('creates one ticket when the platform posts it twice', async () => {
    const { business } = await createQueueFixture();
    const platform = await createPlatformClient(business);

    await platform.post('/tickets', NEW_TICKET, 'same-key');
    await platform.post('/tickets', NEW_TICKET, 'same-key');

    expect(await business.listDocuments('tickets')).toHaveLength(1);
  });

  test('counts only the tickets ahead that are for the same service', async () => {
    const { business, addTicket } = await createQueueFixture();
    const platform = await createPlatformClient(business);
    await addTicket();
    await addTicket('spa');
    const { ticketId } = await addTicket();

    expect((await platform.get(`/tickets/${ticketId}`)).body).toMatchObject({ number: '003', aheadCount: 1 });
  });

  test('reports the window and the number of calls', async () => {
    const { business, operator, ticketId } = await createCalledTicketFixture();
    const platform = await createPlatformClient(business);

    await operator.executeCommand('repeatTicketCall', { ticketId });

    expect((await platform.get(`/tickets/${ticketId}`)).body).toMatchObject({
      status: 'called',
      windowLabel: 'Window 1',
      callCount: 2,
    });
  });
});
