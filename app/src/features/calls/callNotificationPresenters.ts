import type { CallNotificationParams } from '@kezek/domain';
import type { NotificationPresenters } from '../../common/NotificationPresenter';
import { BellIcon, SwapIcon } from '../../components/icons';
import { formatCallTitle } from '../../common/calls/callText';

export const callNotificationPresenters: NotificationPresenters<CallNotificationParams> = {
  'calls.created': {
    icon: BellIcon,
    tone: 'danger',
    labelKey: 'calls.notifications.createdLabel',
    formatText: ({ tableLabel }, t) => ({
      title: formatCallTitle(t, tableLabel),
      body: t('calls.notifications.createdBody'),
    }),
    openRecord: (navigator) => navigator.navigate('Calls', { tab: 'queue' }),
  },
  'calls.returned': {
    icon: BellIcon,
    tone: 'danger',
    labelKey: 'calls.notifications.returnedLabel',
    formatText: ({ tableLabel, colleagueName }, t) => ({
      title: formatCallTitle(t, tableLabel),
      body: t('calls.notifications.returnedBody', { name: colleagueName }),
    }),
    openRecord: (navigator) => navigator.navigate('Calls', { tab: 'queue' }),
  },
  'calls.handedOver': {
    icon: SwapIcon,
    tone: 'info',
    labelKey: 'calls.notifications.handedOverLabel',
    formatText: ({ tableLabel, colleagueName }, t) => ({
      title: formatCallTitle(t, tableLabel),
      body: t('calls.notifications.handedOverBody', { name: colleagueName }),
    }),
    openRecord: (navigator) => navigator.navigate('Calls', { tab: 'assigned' }),
  },
};
