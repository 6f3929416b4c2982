import {
  canReceiveHandover,
  compareNames,
  OPEN_TICKET_STATUSES,
  selectCallableTickets,
  selectOfferedServices,
  selectWaitingTickets,
  type QueueService,
  type ServiceWindow,
  type Ticket,
} from '@kezek/domain';
import { combineQueries } from '../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { useStaffProfiles } from '../../data/useStaffProfiles';

export interface Queue {
  windows: ServiceWindow[];
  onShiftOperatorIds: string[];
  /** In calling order. */
  waitingTickets: Ticket[];
  /** Called or being served, at any window. */
  currentTickets: Ticket[];
  ownWindow: ServiceWindow | undefined;
  /** The current ticket of `ownWindow`. */
  ownTicket: Ticket | undefined;
  /** The tickets that `ownWindow` can call, in calling order. */
  callableTickets: Ticket[];
}

function useWindows(): LiveQuery<ServiceWindow[]> {
  return useLiveQuery({ collection: 'windows', where: [['isArchived', '==', false]] });
}

export function useOfferedServices(): LiveQuery<QueueService[]> {
  const services = useLiveQuery({ collection: 'queueServices', where: [['isArchived', '==', false]] });
  return combineQueries([services, useWindows()], selectOfferedServices);
}

export function useQueue(): LiveQuery<Queue> {
  const { business, employee } = useSession();
  const nowMs = useNow();
  const openTickets = useLiveQuery({ collection: 'tickets', where: [['status', 'in', OPEN_TICKET_STATUSES]] });

  return combineQueries([openTickets, useWindows(), useStaffProfiles()], (tickets, windows, profiles) => {
    const ownWindow = windows.find(({ operatorId }) => operatorId === employee.id);
    const onShiftOperatorIds = profiles
      .filter((profile) => canReceiveHandover({ business, nowMs }, profile, 'queue.serve'))
      .map(({ id }) => id);

    return {
      windows: [...windows].sort((first, second) => compareNames(first.label, second.label)),
      onShiftOperatorIds,
      waitingTickets: selectWaitingTickets(tickets),
      currentTickets: tickets.filter(({ status }) => status !== 'waiting'),
      ownWindow,
      ownTicket: ownWindow && tickets.find(({ windowId }) => windowId === ownWindow.id),
      callableTickets: ownWindow ? selectCallableTickets(tickets, ownWindow, onShiftOperatorIds) : [],
    };
  });
}
