import type { ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { getAssignedTicket } from './queueRecords';

export async function repeatTicketCall(context: CommandContext, input: ParsedInput<'repeatTicketCall'>): Promise<void> {
  const ticket = await getAssignedTicket(context, input.ticketId, 'called');

  context.transaction.update(context.collections.tickets.doc(ticket.id), {
    callCount: ticket.callCount + 1,
    calledAt: context.nowMs,
  });
}
