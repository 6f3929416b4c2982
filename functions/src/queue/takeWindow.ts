import { CommandError, CURRENT_TICKET_STATUSES, type ParsedInput } from '@kezek/domain';
import { notifyEmployee } from '../common/notifications';
import { queryDocuments } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { assertWindowIdle, listTickets } from './queueRecords';

/** The caller leaves their previous window, and inherits the ticket that is at the new one. */
export async function takeWindow(context: CommandContext, input: ParsedInput<'takeWindow'>): Promise<void> {
  const { transaction, collections, employee } = context;
  const [windows, currentTickets] = await Promise.all([
    queryDocuments(transaction, collections.windows.where('isArchived', '==', false)),
    listTickets(context, CURRENT_TICKET_STATUSES),
  ]);
  const targetWindow = windows.find(({ id }) => id === input.windowId);
  const previousWindow = windows.find(({ operatorId }) => operatorId === employee.id);
  const inheritedTicket = currentTickets.find(({ windowId }) => windowId === input.windowId);

  if (!targetWindow) throw new CommandError('not_found', `No active window has the id "${input.windowId}".`);
  if (targetWindow === previousWindow) return;
  if (targetWindow.operatorId !== null && targetWindow.operatorId !== input.replacedOperatorId) {
    throw new CommandError('already_taken', `Window ${targetWindow.id} has operatorId "${targetWindow.operatorId}".`);
  }
  if (previousWindow) assertWindowIdle(previousWindow, currentTickets);

  transaction.update(collections.windows.doc(targetWindow.id), { operatorId: employee.id });
  if (previousWindow) transaction.update(collections.windows.doc(previousWindow.id), { operatorId: null });
  if (inheritedTicket) transaction.update(collections.tickets.doc(inheritedTicket.id), { assigneeId: employee.id });
  if (targetWindow.operatorId !== null) {
    notifyEmployee(context, targetWindow.operatorId, {
      type: 'queue.windowTakenOver',
      refId: targetWindow.id,
      params: { windowLabel: targetWindow.label, colleagueName: employee.name },
    });
  }
}
