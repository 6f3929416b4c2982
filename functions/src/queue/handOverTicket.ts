import { OPEN_TICKET_STATUSES, WAITING_TICKET_STATE, type ParsedInput } from '@kezek/domain';
import { getHandoverTarget } from '../common/assignments';
import { notifyEmployee } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';
import { getTicketWithStatus } from './queueRecords';

/** The ticket keeps its position and waits for the colleague, which frees the window that it was at. */
export async function handOverTicket(context: CommandContext, input: ParsedInput<'handOverTicket'>): Promise<void> {
  const [ticket, colleague] = await Promise.all([
    getTicketWithStatus(context, input.ticketId, OPEN_TICKET_STATUSES),
    getHandoverTarget(context, input.colleagueId, 'queue.serve'),
  ]);

  context.transaction.update(context.collections.tickets.doc(ticket.id), {
    ...WAITING_TICKET_STATE,
    assigneeId: colleague.id,
  });
  notifyEmployee(context, colleague.id, {
    type: 'queue.ticketHandedOver',
    refId: ticket.id,
    params: { number: ticket.number, colleagueName: context.employee.name },
  });
}
