import { OPEN_TICKET_STATUSES, type ParsedInput } from '@kezek/domain';
import type { BusinessContext } from '../pipeline/context';
import { getTicketWithStatus } from './queueRecords';

export async function cancelTicket(context: BusinessContext, input: ParsedInput<'cancelTicket'>): Promise<void> {
  const ticket = await getTicketWithStatus(context, input.ticketId, OPEN_TICKET_STATUSES);

  context.transaction.update(context.collections.tickets.doc(ticket.id), {
    status: 'cancelled',
    closedAt: context.nowMs,
  });
}
