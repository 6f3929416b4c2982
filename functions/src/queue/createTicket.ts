import {
  CommandError,
  formatTicketNumber,
  getBusinessDate,
  MAX_WAITING_TICKET_COUNT,
  selectTicketRecipients,
  WAITING_TICKET_STATE,
  type CommandResult,
  type ParsedInput,
} from '@kezek/domain';
import { listStaffWithPermission, notifyStaff } from '../common/notifications';
import { parsePhoneNumber } from '../common/parsePhoneNumber';
import { getNextDailyNumber, saveDailyNumber } from '../database/dailyNumbers';
import { getRequiredDocument, queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export async function createTicket(
  context: BusinessContext,
  input: ParsedInput<'createTicket'>,
): Promise<CommandResult<'createTicket'>> {
  const { transaction, collections, business, nowMs } = context;
  const phone = parsePhoneNumber(input.phone, business.country);
  const [service, windows, waitingCount, dailyNumber, operators] = await Promise.all([
    getRequiredDocument(transaction, collections.queueServices.doc(input.serviceId)),
    queryDocumentsUnlocked(collections.windows.where('isArchived', '==', false)),
    collections.tickets.where('status', '==', 'waiting').count().get(),
    getNextDailyNumber(context, 'tickets'),
    listStaffWithPermission(context, 'queue.serve'),
  ]);
  const servingWindows = windows.filter(({ serviceIds }) => serviceIds.includes(service.id));

  if (service.isArchived || servingWindows.length === 0) {
    throw new CommandError('service_not_offered', `Service ${service.id} is archived or has no active window.`);
  }
  if (waitingCount.data().count >= MAX_WAITING_TICKET_COUNT) {
    throw new CommandError('queue_full', `${MAX_WAITING_TICKET_COUNT} tickets are already waiting.`);
  }

  const ticketRef = collections.tickets.doc();
  const number = formatTicketNumber(dailyNumber);

  saveDailyNumber(context, 'tickets', dailyNumber);
  transaction.create(ticketRef, {
    ...WAITING_TICKET_STATE,
    id: ticketRef.id,
    number,
    phone,
    serviceId: service.id,
    serviceName: service.name,
    // Unique, and above the position of any ticket that is left from an earlier business day.
    position: Date.parse(getBusinessDate(nowMs, business)) + dailyNumber,
    assigneeId: null,
    createdAt: nowMs,
  });
  notifyStaff(
    context,
    { candidates: selectTicketRecipients(context, operators, servingWindows), assigneeId: null },
    { type: 'queue.ticketCreated', refId: ticketRef.id, params: { number, serviceName: service.name } },
  );
  return { ticketId: ticketRef.id, number };
}
