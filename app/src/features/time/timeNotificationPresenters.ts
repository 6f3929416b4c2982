import type { TimeNotificationParams } from '@kezek/domain';
import type { NotificationPresenter, NotificationPresenters } from '../../common/NotificationPresenter';
import { EditIcon, HourglassIcon } from '../../components/icons';

function createMarkChangePresenter(
  labelKey: 'time.notifications.markAdded' | 'time.notifications.markCorrected',
): NotificationPresenter<'time.markAdded' | 'time.markCorrected'> {
  return {
    icon: EditIcon,
    tone: 'info',
    labelKey,
    formatText: ({ kind, at, managerName }, t, { formatDateTime }) => ({
      title: t(labelKey),
      body: [t(`time.kinds.${kind}`), formatDateTime(at), managerName].join(' · '),
    }),
    openRecord: (navigator, { employeeId, params }) => navigator.navigate('WorkDay', { employeeId, date: params.date }),
  };
}

export const timeNotificationPresenters: NotificationPresenters<TimeNotificationParams> = {
  'time.markAdded': createMarkChangePresenter('time.notifications.markAdded'),
  'time.markCorrected': createMarkChangePresenter('time.notifications.markCorrected'),
  'time.departureMissed': {
    icon: HourglassIcon,
    tone: 'warning',
    labelKey: 'time.incompleteTitle',
    formatText: ({ employeeName, arrivedAt }, t, { formatDateTime }) => ({
      title: t('time.incompleteTitle'),
      body: `${employeeName} · ${t('time.kinds.arrival')}: ${formatDateTime(arrivedAt)}`,
    }),
    openRecord: (navigator, { params: { employeeId, date } }) => navigator.navigate('WorkDay', { employeeId, date }),
  },
};
