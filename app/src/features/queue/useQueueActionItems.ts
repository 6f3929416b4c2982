import { selectCallableTickets, selectUnattendedServiceIds, type Ticket } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { TicketIcon } from '../../components/icons';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { formatTicketStatus } from './formatTicketStatus';
import { useQueue, type Queue } from './useQueue';

/** An employee with no window is shown only a ticket that no colleague would call. */
function selectUrgentTicket(queue: Queue, employeeId: string): Ticket | undefined {
  if (queue.ownWindow) return queue.ownTicket ?? queue.callableTickets[0];

  const serviceIds = selectUnattendedServiceIds(queue.windows, queue.onShiftOperatorIds);
  return selectCallableTickets(
    queue.waitingTickets,
    { operatorId: employeeId, serviceIds },
    queue.onShiftOperatorIds,
  )[0];
}

export function useQueueActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsed } = useFormatters();
  const { employee } = useSession();
  const nowMs = useNow();
  const queue = useQueue().data;
  const ticket = queue && selectUrgentTicket(queue, employee.id);
  if (!ticket) return [];

  const isWaiting = ticket.status === 'waiting';
  return [
    {
      id: `ticket-${ticket.id}`,
      urgency: isWaiting ? 'critical' : 'normal',
      since: ticket.createdAt,
      icon: TicketIcon,
      tone: isWaiting ? 'warning' : 'info',
      title: t(isWaiting ? 'queue.notifications.createdTitle' : 'queue.ticket', { number: ticket.number }),
      subtitle: `${ticket.serviceName} · ${isWaiting ? formatElapsed(nowMs - ticket.createdAt) : formatTicketStatus(t, ticket)}`,
      onPress: () => navigation.navigate('Queue', { tab: 'window' }),
      action: t('common.open'),
    },
  ];
}
