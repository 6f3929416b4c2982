import type { ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { getAssignedTicket } from './queueRecords';

export async function startTicket(context: CommandContext, input: ParsedInput<'startTicket'>): Promise<void> {
  const ticket = await getAssignedTicket(context, input.ticketId, 'called');

  context.transaction.update(context.collections.tickets.doc(ticket.id), {
    status: 'serving',
    startedAt: context.nowMs,
  });
}
