import type { ParsedInput } from '@kezek/domain';
import { queryDocuments } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { getTicketWithStatus } from './queueRecords';

/** Swaps positions with the adjacent waiting ticket. At either end of the queue, nothing changes. */
export async function moveTicket(context: CommandContext, input: ParsedInput<'moveTicket'>): Promise<void> {
  const { transaction, collections } = context;
  const ticket = await getTicketWithStatus(context, input.ticketId, ['waiting']);
  const [adjacentTicket] = await queryDocuments(
    transaction,
    collections.tickets
      .where('status', '==', 'waiting')
      .orderBy('position', input.direction === 'up' ? 'desc' : 'asc')
      .startAfter(ticket.position)
      .limit(1),
  );

  if (!adjacentTicket) return;

  transaction.update(collections.tickets.doc(ticket.id), { position: adjacentTicket.position });
  transaction.update(collections.tickets.doc(adjacentTicket.id), { position: ticket.position });
}
