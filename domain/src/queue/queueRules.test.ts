import { formatTicketNumber, selectCallableTickets, selectUnattendedServiceIds } from './queueRules';

const FRONT_DESK = { operatorId: 'madina', serviceIds: ['check-in'] };

function createTicket(id, overrides = {}) {
  return { id, status: 'waiting', position: 1, serviceId: 'check-in', assigneeId: null, ...overrides };
}

test.each([
  [1, '001'],
  [42, '042'],
  [1000, '1000'],
])('formats daily number %i as %s', (dailyNumber, expected) => {
  expect(formatTicketNumber(dailyNumber)).toBe(expected);
});

test('orders callable tickets by position', () => {
  const tickets = [createTicket('second', { position: 9 }), createTicket('first', { position: 2 })];

  expect(selectCallableTickets(tickets, FRONT_DESK, []).map(({ id }) => id)).toEqual(['first', 'second']);
});

test.each([
  ['is for another service', { serviceId: 'spa' }, 0],
  ['is cancelled', { status: 'cancelled' }, 0],
  ['was handed over to a colleague on shift', { assigneeId: 'li' }, 0],
  ['was handed over to a colleague who has left', { assigneeId: 'dana' }, 1],
  ['is for another service but was handed over to the operator', { serviceId: 'spa', assigneeId: 'madina' }, 1],
])('counts the callable tickets when the only ticket %s', (_description, overrides, expectedCount) => {
  expect(selectCallableTickets([createTicket('only', overrides)], FRONT_DESK, ['madina', 'li'])).toHaveLength(
    expectedCount,
  );
});

test('treats a service as unattended when its only operator is off shift', () => {
  const windows = [FRONT_DESK, { operatorId: 'dana', serviceIds: ['check-in', 'spa'] }];

  expect(selectUnattendedServiceIds(windows, ['madina'])).toEqual(['spa']);
});
