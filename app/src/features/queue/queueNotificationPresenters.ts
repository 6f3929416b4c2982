import type { QueueNotificationParams } from '@kezek/domain';
import type { Navigator, NotificationPresenters } from '../../common/NotificationPresenter';
import { MonitorIcon, SwapIcon, TicketIcon } from '../../components/icons';

function openWindowTab(navigator: Navigator): void {
  navigator.navigate('Queue', { tab: 'window' });
}

export const queueNotificationPresenters: NotificationPresenters<QueueNotificationParams> = {
  'queue.ticketCreated': {
    icon: TicketIcon,
    tone: 'warning',
    labelKey: 'queue.newTicket.title',
    formatText: ({ number, serviceName }, t) => ({
      title: t('queue.notifications.createdTitle', { number }),
      body: serviceName,
    }),
    openRecord: openWindowTab,
  },
  'queue.ticketHandedOver': {
    icon: SwapIcon,
    tone: 'info',
    labelKey: 'queue.notifications.handedOverLabel',
    formatText: ({ number, colleagueName }, t) => ({
      title: t('queue.ticket', { number }),
      body: t('queue.notifications.handedOverBody', { name: colleagueName }),
    }),
    openRecord: openWindowTab,
  },
  'queue.windowTakenOver': {
    icon: MonitorIcon,
    tone: 'info',
    labelKey: 'queue.notifications.takenOverLabel',
    formatText: ({ windowLabel, colleagueName }, t) => ({
      title: windowLabel,
      body: t('queue.notifications.takenOverBody', { name: colleagueName }),
    }),
    openRecord: openWindowTab,
  },
};
