import type { Ticket } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

async function countPrecedingTickets(context: BusinessContext, ticket: Ticket): Promise<number> {
  const snapshot = await context.collections.tickets
    .where('status', '==', 'waiting')
    .where('serviceId', '==', ticket.serviceId)
    .where('position', '<', ticket.position)
    .count()
    .get();
  return snapshot.data().count;
}

export async function getTicketStatus(context: BusinessContext, { ticketId }: { ticketId: string }): Promise<object> {
  const ticket = await getRequiredDocument(context.transaction, context.collections.tickets.doc(ticketId));
  const { number, status, isNoShow, windowLabel, callCount } = ticket;
  const aheadCount = status === 'waiting' ? await countPrecedingTickets(context, ticket) : 0;

  return { ticketId, number, status, isNoShow, windowLabel, callCount, aheadCount };
}
