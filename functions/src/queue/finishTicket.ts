import type { ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { getAssignedTicket } from './queueRecords';

export async function finishTicket(context: CommandContext, input: ParsedInput<'finishTicket'>): Promise<void> {
  const ticket = await getAssignedTicket(context, input.ticketId, 'serving');

  context.transaction.update(context.collections.tickets.doc(ticket.id), { status: 'done', closedAt: context.nowMs });
}
