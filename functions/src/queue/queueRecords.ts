import { CommandError, type ServiceWindow, type Ticket, type TicketStatus } from '@kezek/domain';
import { assertStatus } from '../common/assignments';
import { getRequiredDocument, queryDocuments } from '../database/documents';
import type { BusinessContext, CommandContext } from '../pipeline/context';

export function listTickets(context: BusinessContext, statuses: TicketStatus[]): Promise<Ticket[]> {
  return queryDocuments(context.transaction, context.collections.tickets.where('status', 'in', statuses));
}

export async function getTicketWithStatus(
  context: BusinessContext,
  ticketId: string,
  expectedStatuses: TicketStatus[],
): Promise<Ticket> {
  const ticket = await getRequiredDocument(context.transaction, context.collections.tickets.doc(ticketId));
  assertStatus(ticket, expectedStatuses);
  return ticket;
}

/** Loads a ticket that is at the caller's own window. */
export async function getAssignedTicket(
  context: CommandContext,
  ticketId: string,
  expectedStatus: TicketStatus,
): Promise<Ticket> {
  const ticket = await getTicketWithStatus(context, ticketId, [expectedStatus]);

  if (ticket.assigneeId !== context.employee.id) {
    throw new CommandError(
      'not_assignee',
      `Ticket ${ticket.id} has assigneeId "${ticket.assigneeId}", expected "${context.employee.id}".`,
    );
  }
  return ticket;
}

export async function getOperatedWindow(context: CommandContext, windowId: string): Promise<ServiceWindow> {
  const serviceWindow = await getRequiredDocument(context.transaction, context.collections.windows.doc(windowId));

  if (serviceWindow.isArchived || serviceWindow.operatorId !== context.employee.id) {
    throw new CommandError(
      'window_not_selected',
      `Employee ${context.employee.id} does not operate window ${windowId}.`,
    );
  }
  return serviceWindow;
}

export function assertWindowIdle(serviceWindow: ServiceWindow, currentTickets: Ticket[]): void {
  const ticket = currentTickets.find(({ windowId }) => windowId === serviceWindow.id);

  if (ticket) {
    throw new CommandError('window_busy', `Window ${serviceWindow.id} has the unfinished ticket ${ticket.id}.`, {
      number: ticket.number,
    });
  }
}
