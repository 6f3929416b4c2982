import { CURRENT_TICKET_STATUSES, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { assertWindowIdle, getOperatedWindow, listTickets } from './queueRecords';

export async function leaveWindow(context: CommandContext, input: ParsedInput<'leaveWindow'>): Promise<void> {
  const [serviceWindow, currentTickets] = await Promise.all([
    getOperatedWindow(context, input.windowId),
    listTickets(context, CURRENT_TICKET_STATUSES),
  ]);

  assertWindowIdle(serviceWindow, currentTickets);

  context.transaction.update(context.collections.windows.doc(serviceWindow.id), { operatorId: null });
}
