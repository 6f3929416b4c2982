import {
  createAttendedQueueFixture,
  createCalledTicketFixture,
  createQueueFixture,
} from '../../../tests/support/createQueueFixture';

const FIRST_WINDOW = { windowId: 'window-1' };
const SECOND_WINDOW = { windowId: 'window-2' };
const SPA_WINDOW = { windowId: 'window-3' };

async function listNumbersByPosition(business) {
  const tickets = await business.listDocuments('tickets');
  return tickets.sort((first, second) => first.position - second.position).map(({ number }) => number);
}

describe('windows', () => {
  test("rejects taking a colleague's window without confirmation", async () => {
    const { secondOperator } = await createAttendedQueueFixture();

    await expect(secondOperator.executeCommand('takeWindow', FIRST_WINDOW)).rejects.toMatchObject({
      code: 'already_taken',
    });
  });

  test('passes the current ticket to the operator who takes a window over', async () => {
    const { business, operator, secondOperator, ticketId } = await createCalledTicketFixture();

    await secondOperator.executeCommand('takeWindow', { ...FIRST_WINDOW, replacedOperatorId: operator.id });

    expect(await business.getDocument('tickets', ticketId)).toMatchObject({
      status: 'called',
      assigneeId: secondOperator.id,
    });
  });

  test('notifies the operator whose window is taken over', async () => {
    const { operator, supervisor } = await createAttendedQueueFixture();

    await supervisor.executeCommand('takeWindow', { ...FIRST_WINDOW, replacedOperatorId: operator.id });

    expect(await operator.listNotifications()).toMatchObject([
      { type: 'queue.windowTakenOver', params: { windowLabel: 'Window 1', colleagueName: 'Li Wei' } },
    ]);
  });

  test('frees a window that its operator leaves', async () => {
    const { business, operator } = await createAttendedQueueFixture();

    await operator.executeCommand('leaveWindow', FIRST_WINDOW);

    expect(await business.getDocument('windows', 'window-1')).toMatchObject({ operatorId: null });
  });

  test('frees the previous window when an operator takes another', async () => {
    const { business, operator } = await createAttendedQueueFixture();

    await operator.executeCommand('takeWindow', SECOND_WINDOW);

    expect(await business.getDocument('windows', 'window-1')).toMatchObject({ operatorId: null });
  });

  test.each([
    ['leaveWindow', FIRST_WINDOW],
    ['takeWindow', SECOND_WINDOW],
  ])('rejects %s while the operator has a current ticket', async (name, input) => {
    const { operator } = await createCalledTicketFixture();

    await expect(operator.executeCommand(name, input)).rejects.toMatchObject({
      code: 'window_busy',
      params: { number: '001' },
    });
  });
});

describe('callNextTicket', () => {
  test('gives different tickets to two windows that call at once', async () => {
    const { business, operator, secondOperator, addTicket } = await createAttendedQueueFixture();
    await secondOperator.executeCommand('takeWindow', SECOND_WINDOW);
    await addTicket();
    await addTicket();

    await Promise.all([
      operator.executeCommand('callNextTicket', FIRST_WINDOW),
      secondOperator.executeCommand('callNextTicket', SECOND_WINDOW),
    ]);

    expect((await business.listDocuments('tickets')).map(({ windowId }) => windowId).sort()).toEqual([
      'window-1',
      'window-2',
    ]);
  });

  test('calls one ticket when one window calls twice at once', async () => {
    const { business, operator, addTicket } = await createAttendedQueueFixture();
    await addTicket();
    await addTicket();

    await Promise.all([
      operator.executeCommand('callNextTicket', FIRST_WINDOW),
      operator.executeCommand('callNextTicket', FIRST_WINDOW),
    ]);

    expect((await business.listDocuments('tickets')).map(({ status }) => status).sort()).toEqual(['called', 'waiting']);
  });

  test("skips a ticket for another window's service", async () => {
    const { operator, addTicket } = await createAttendedQueueFixture();
    await addTicket('spa');
    const checkInTicket = await addTicket('check-in');

    expect(await operator.executeCommand('callNextTicket', FIRST_WINDOW)).toEqual(checkInTicket);
  });

  test('does not call a cancelled ticket', async () => {
    const { operator, supervisor, addTicket } = await createAttendedQueueFixture();
    await supervisor.executeCommand('cancelTicket', await addTicket());

    await expect(operator.executeCommand('callNextTicket', FIRST_WINDOW)).rejects.toMatchObject({
      code: 'queue_empty',
    });
  });

  test("rejects a call to a colleague's window", async () => {
    const { secondOperator } = await createAttendedQueueFixture();

    await expect(secondOperator.executeCommand('callNextTicket', FIRST_WINDOW)).rejects.toMatchObject({
      code: 'window_not_selected',
    });
  });
});

describe('ticket commands', () => {
  test("rejects startTicket on a colleague's ticket", async () => {
    const { secondOperator, ticketId } = await createCalledTicketFixture();

    await expect(secondOperator.executeCommand('startTicket', { ticketId })).rejects.toMatchObject({
      code: 'not_assignee',
    });
  });

  test.each(['repeatTicketCall', 'startTicket', 'moveTicket', 'handOverTicket', 'cancelTicket'])(
    'rejects %s on a cancelled ticket',
    async (name) => {
      const { operator, supervisor, ticketId } = await createCalledTicketFixture();
      await supervisor.executeCommand('cancelTicket', { ticketId });

      const result = supervisor.executeCommand(name, { ticketId, direction: 'up', colleagueId: operator.id });

      await expect(result).rejects.toMatchObject({ code: 'status_changed' });
    },
  );

  test.each(['moveTicket', 'handOverTicket', 'cancelTicket'])('rejects %s from an operator', async (name) => {
    const { operator, supervisor, addTicket } = await createQueueFixture();

    const result = operator.executeCommand(name, {
      ...(await addTicket()),
      direction: 'up',
      colleagueId: supervisor.id,
    });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test.each([
    ['down', ['002', '001', '003']],
    ['up', ['001', '002', '003']],
  ])('orders the queue after the first ticket is moved %s', async (direction, expectedNumbers) => {
    const { business, supervisor, addTicket } = await createQueueFixture();
    const { ticketId } = await addTicket();
    await addTicket();
    await addTicket();

    await supervisor.executeCommand('moveTicket', { ticketId, direction });

    expect(await listNumbersByPosition(business)).toEqual(expectedNumbers);
  });

  test("lets the colleague call a handed-over ticket from another service's window", async () => {
    const { secondOperator, supervisor, ticketId } = await createCalledTicketFixture();
    await secondOperator.executeCommand('takeWindow', SPA_WINDOW);

    await supervisor.executeCommand('handOverTicket', { ticketId, colleagueId: secondOperator.id });

    expect(await secondOperator.executeCommand('callNextTicket', SPA_WINDOW)).toEqual({ ticketId });
  });

  test('does not return a handed-over ticket to the window that it left', async () => {
    const { operator, secondOperator, supervisor, ticketId } = await createCalledTicketFixture();

    await supervisor.executeCommand('handOverTicket', { ticketId, colleagueId: secondOperator.id });

    await expect(operator.executeCommand('callNextTicket', FIRST_WINDOW)).rejects.toMatchObject({
      code: 'queue_empty',
    });
  });

  test('rejects a handover to a colleague with no queue role', async () => {
    const { business, supervisor, ticketId } = await createCalledTicketFixture();
    const waiter = await business.addEmployee({ roles: ['waiter'] });

    const result = supervisor.executeCommand('handOverTicket', { ticketId, colleagueId: waiter.id });

    await expect(result).rejects.toMatchObject({ code: 'colleague_unavailable' });
  });
});
