import { formatTicketNumber, HOUR_MS } from '@kezek/domain';
import type { Scenario } from './Scenario';

const WINDOW = { windowId: 'window-3' };
const NEW_TICKET = { phone: '+77015550101', serviceId: 'takeaway' };

export const queueScenario: Scenario = {
  async runEveryOperation({ staff: { queueSupervisor: supervisor, queueOperator } }, driver) {
    await driver.executeCommand(supervisor, 'takeWindow', WINDOW);
    await driver.executeCommand(supervisor, 'createTicket', NEW_TICKET);
    const calledTicket = await driver.executeCommand(supervisor, 'callNextTicket', WINDOW);
    await driver.executeCommand(supervisor, 'repeatTicketCall', calledTicket);
    await driver.executeCommand(supervisor, 'startTicket', calledTicket);
    await driver.executeCommand(supervisor, 'finishTicket', calledTicket);

    await supervisor.executeCommand('createTicket', NEW_TICKET);
    await driver.executeCommand(
      supervisor,
      'markTicketNoShow',
      await supervisor.executeCommand('callNextTicket', WINDOW),
    );
    await driver.executeCommand(supervisor, 'leaveWindow', WINDOW);

    const { ticketId } = await supervisor.executeCommand('createTicket', NEW_TICKET);
    await driver.executeCommand(supervisor, 'moveTicket', { ticketId, direction: 'up' });
    await driver.executeCommand(supervisor, 'handOverTicket', { ticketId, colleagueId: queueOperator.id });
    await driver.executeCommand(supervisor, 'cancelTicket', { ticketId });

    await driver.requestAsPlatform({ method: 'get', path: '/queue-services' });
    const platformTicket = await driver.requestAsPlatform({ method: 'post', path: '/tickets', input: NEW_TICKET });
    const params = { ticketId: platformTicket.ticketId };
    await driver.requestAsPlatform({ method: 'get', path: '/tickets/:ticketId', params });
    await driver.requestAsPlatform({ method: 'post', path: '/tickets/:ticketId/cancel', params });
  },

  async addHistory({ business, nowMs }) {
    const finishedTicket = await business.getDocument('tickets', 'ticket-1');
    await business.setDocuments(
      'tickets',
      Array.from({ length: 2000 }, (_, index) => ({
        ...finishedTicket,
        id: `past-${index}`,
        createdAt: nowMs - (24 + index * 4) * HOUR_MS,
      })),
    );
  },

  async addScale({ business }) {
    const waitingTicket = await business.getDocument('tickets', 'ticket-7');
    const positions = Array.from({ length: 50 }, (_, index) => 500 + index);
    await business.setDocuments(
      'tickets',
      positions.map((position) => ({
        ...waitingTicket,
        id: `waiting-${position}`,
        number: formatTicketNumber(position),
        position,
      })),
    );
  },
};
