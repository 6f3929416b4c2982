import type { ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { getAssignedTicket } from './queueRecords';

export async function markTicketNoShow(context: CommandContext, input: ParsedInput<'markTicketNoShow'>): Promise<void> {
  const ticket = await getAssignedTicket(context, input.ticketId, 'called');

  context.transaction.update(context.collections.tickets.doc(ticket.id), {
    status: 'cancelled',
    isNoShow: true,
    closedAt: context.nowMs,
  });
}
