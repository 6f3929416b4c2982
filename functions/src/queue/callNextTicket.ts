import {
  CommandError,
  isOnShift,
  OPEN_TICKET_STATUSES,
  selectCallableTickets,
  type CommandResult,
  type ParsedInput,
} from '@kezek/domain';
import { listStaffWithPermission } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';
import { getOperatedWindow, listTickets } from './queueRecords';

/** A window has one current ticket: calling again before it is closed returns it. */
export async function callNextTicket(
  context: CommandContext,
  input: ParsedInput<'callNextTicket'>,
): Promise<CommandResult<'callNextTicket'>> {
  const [serviceWindow, tickets, operators] = await Promise.all([
    getOperatedWindow(context, input.windowId),
    listTickets(context, OPEN_TICKET_STATUSES),
    listStaffWithPermission(context, 'queue.serve'),
  ]);
  const currentTicket = tickets.find(({ windowId }) => windowId === serviceWindow.id);
  const onShiftOperatorIds = operators.filter((operator) => isOnShift(context, operator)).map(({ id }) => id);
  const [nextTicket] = selectCallableTickets(tickets, serviceWindow, onShiftOperatorIds);

  if (currentTicket) return { ticketId: currentTicket.id };
  if (!nextTicket) throw new CommandError('queue_empty', `No ticket is waiting for window ${serviceWindow.id}.`);

  context.transaction.update(context.collections.tickets.doc(nextTicket.id), {
    status: 'called',
    windowId: serviceWindow.id,
    windowLabel: serviceWindow.label,
    assigneeId: context.employee.id,
    callCount: 1,
    calledAt: context.nowMs,
  });
  return { ticketId: nextTicket.id };
}
