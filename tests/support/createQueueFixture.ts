import { createTestBusiness, generatePhoneNumber } from '../../dev/fixtures/TestBusiness';

/** Windows 1 and 2 serve Check-in, and window 3 serves Spa. All three are free. */
export async function createQueueFixture() {
  const business = await createTestBusiness({ enabledModules: ['queue'], dayStartTime: '05:00' });
  const [operator, secondOperator, supervisor] = await Promise.all([
    business.addEmployee({ roles: ['queue_operator'], name: 'Madina Yesenova' }),
    business.addEmployee({ roles: ['queue_operator'], name: 'Marat Ospanov' }),
    business.addEmployee({ roles: ['queue_supervisor'], name: 'Li Wei' }),
    business.setDocuments('queueServices', [
      { id: 'check-in', name: 'Check-in', isArchived: false },
      { id: 'spa', name: 'Spa', isArchived: false },
    ]),
    business.setDocuments(
      'windows',
      ['check-in', 'check-in', 'spa'].map((serviceId, index) => ({
        id: `window-${index + 1}`,
        label: `Window ${index + 1}`,
        serviceIds: [serviceId],
        operatorId: null,
        isArchived: false,
      })),
    ),
  ]);

  async function addTicket(serviceId = 'check-in') {
    const { ticketId } = await supervisor.executeCommand('createTicket', { phone: generatePhoneNumber(), serviceId });
    return { ticketId };
  }

  return { business, operator, secondOperator, supervisor, addTicket };
}

/** `operator` is at window 1. */
export async function createAttendedQueueFixture() {
  const fixture = await createQueueFixture();
  await fixture.operator.executeCommand('takeWindow', { windowId: 'window-1' });
  return fixture;
}

/** `operator` has called ticket 001 to window 1. */
export async function createCalledTicketFixture() {
  const fixture = await createAttendedQueueFixture();
  await fixture.addTicket();
  const { ticketId } = await fixture.operator.executeCommand('callNextTicket', { windowId: 'window-1' });
  return { ...fixture, ticketId };
}
