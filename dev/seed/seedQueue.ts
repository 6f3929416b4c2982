import { formatTicketNumber, WAITING_TICKET_STATE, type Ticket } from '@kezek/domain';
import { saveDailyNumber } from '../../functions/src/database/dailyNumbers';
import type { SeedContext } from './SeedContext';

const SERVICE_NAMES = {
  'check-in': 'Check-in',
  'check-out': 'Check-out',
  luggage: 'Luggage storage',
  takeaway: 'Takeaway pickup',
};

export async function seedQueue({ business, staff, nowMs, getPastInstant }: SeedContext): Promise<void> {
  function buildFrontDeskVisit(minutesAgo: number): Partial<Ticket> {
    return {
      windowId: 'window-1',
      windowLabel: 'Front desk 1',
      assigneeId: staff.queueOperator.id,
      callCount: 1,
      calledAt: getPastInstant(minutesAgo + 1),
      startedAt: getPastInstant(minutesAgo),
    };
  }

  const ticketRows: [
    serviceId: keyof typeof SERVICE_NAMES,
    minutesAgo: number,
    phone: string,
    overrides?: Partial<Ticket>,
  ][] = [
    ['check-out', 48, '+77015550134', { ...buildFrontDeskVisit(44), status: 'done', closedAt: getPastInstant(38) }],
    ['check-in', 35, '+77025550187', { ...buildFrontDeskVisit(30), status: 'done', closedAt: getPastInstant(6) }],
    ['check-in', 21, '+77775550142', { ...buildFrontDeskVisit(4), status: 'serving' }],
    ['check-out', 13, '+77055550119'],
    ['check-in', 8, '+77085550163'],
    ['luggage', 5, '+77015550178'],
    ['check-in', 2, '+77475550125'],
  ];
  const tickets = ticketRows.map(([serviceId, minutesAgo, phone, overrides], index): Ticket => ({
    id: `ticket-${index + 1}`,
    number: formatTicketNumber(index + 1),
    position: index + 1,
    createdAt: getPastInstant(minutesAgo),
    phone,
    serviceId,
    serviceName: SERVICE_NAMES[serviceId],
    ...WAITING_TICKET_STATE,
    assigneeId: null,
    ...overrides,
  }));
  const windows = [
    { label: 'Front desk 1', serviceIds: ['check-in', 'check-out', 'luggage'], operatorId: staff.queueOperator.id },
    { label: 'Front desk 2', serviceIds: ['check-in', 'check-out'], operatorId: null },
    { label: 'Pickup counter', serviceIds: ['luggage', 'takeaway'], operatorId: null },
  ];

  await Promise.all([
    business.setDocuments(
      'queueServices',
      Object.entries(SERVICE_NAMES).map(([id, name]) => ({ id, name, isArchived: false })),
    ),
    business.setDocuments(
      'windows',
      windows.map((fields, index) => ({ ...fields, id: `window-${index + 1}`, isArchived: false })),
    ),
    business.setDocuments('tickets', tickets),
    business.runTransaction((context) => saveDailyNumber(context, 'tickets', tickets.length), nowMs),
  ]);
}
