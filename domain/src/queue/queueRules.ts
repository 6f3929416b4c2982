import { isOnShift, sortByName, type Business, type StaffProfile } from '../core';
import type { QueueService, ServiceWindow, Ticket } from './ticket';

const TICKET_NUMBER_LENGTH = 3;

export function formatTicketNumber(dailyNumber: number): string {
  return String(dailyNumber).padStart(TICKET_NUMBER_LENGTH, '0');
}

/** The services that at least one of `windows` serves, sorted by name. */
export function selectOfferedServices(services: QueueService[], windows: ServiceWindow[]): QueueService[] {
  return sortByName(services.filter(({ id }) => windows.some(({ serviceIds }) => serviceIds.includes(id))));
}

/** The on-shift operators of `servingWindows`; if those windows are unattended, all `operators`. */
export function selectTicketRecipients(
  context: { business: Business; nowMs: number },
  operators: StaffProfile[],
  servingWindows: ServiceWindow[],
): StaffProfile[] {
  const windowOperators = operators.filter(
    (operator) => isOnShift(context, operator) && servingWindows.some(({ operatorId }) => operatorId === operator.id),
  );
  return windowOperators.length > 0 ? windowOperators : operators;
}

/** In calling order. */
export function selectWaitingTickets(tickets: readonly Ticket[]): Ticket[] {
  return tickets.filter(({ status }) => status === 'waiting').sort((first, second) => first.position - second.position);
}

/**
 * The tickets that `serviceWindow` can call, in calling order. A handed-over ticket is reserved for its assignee,
 * whatever its service, for as long as they are in `onShiftOperatorIds`.
 */
export function selectCallableTickets(
  tickets: readonly Ticket[],
  serviceWindow: Pick<ServiceWindow, 'operatorId' | 'serviceIds'>,
  onShiftOperatorIds: readonly string[],
): Ticket[] {
  return selectWaitingTickets(tickets).filter(({ assigneeId, serviceId }) => {
    if (assigneeId !== null && assigneeId === serviceWindow.operatorId) return true;

    const isReserved = assigneeId !== null && onShiftOperatorIds.includes(assigneeId);
    return !isReserved && serviceWindow.serviceIds.includes(serviceId);
  });
}

/** The ids of the services that no window with an on-shift operator serves. */
export function selectUnattendedServiceIds(windows: ServiceWindow[], onShiftOperatorIds: readonly string[]): string[] {
  const attendedServiceIds = windows
    .filter(({ operatorId }) => operatorId !== null && onShiftOperatorIds.includes(operatorId))
    .flatMap(({ serviceIds }) => serviceIds);
  return windows.flatMap(({ serviceIds }) => serviceIds).filter((id) => !attendedServiceIds.includes(id));
}
