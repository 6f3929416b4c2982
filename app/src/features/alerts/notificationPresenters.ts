import type { NotificationParams, NotificationType } from '@kezek/domain';
import { openModule } from '../../common/modules';
import type { NotificationPresenter, NotificationPresenters } from '../../common/NotificationPresenter';
import { BellIcon } from '../../components/icons';
import { bookingNotificationPresenters } from '../bookings';
import { callNotificationPresenters } from '../calls';
import { orderNotificationPresenters } from '../orders';
import { passNotificationPresenters } from '../passes';
import { queueNotificationPresenters } from '../queue';
import { requestNotificationPresenters } from '../requests';
import { taskNotificationPresenters } from '../tasks';
import { timeNotificationPresenters } from '../time';

const PRESENTERS: NotificationPresenters<NotificationParams> = {
  ...orderNotificationPresenters,
  ...callNotificationPresenters,
  ...timeNotificationPresenters,
  ...queueNotificationPresenters,
  ...requestNotificationPresenters,
  ...bookingNotificationPresenters,
  ...passNotificationPresenters,
  ...taskNotificationPresenters,
};

/** For a type that the server has added since this version of the app was released. */
const UNKNOWN_TYPE_PRESENTER: NotificationPresenter = {
  icon: BellIcon,
  tone: 'accent',
  labelKey: 'alerts.unknownTypeTitle',
  formatText: (_params, t) => ({ title: t('alerts.unknownTypeTitle'), body: t('alerts.unknownTypeText') }),
  openRecord: (navigator, { module }) => openModule(navigator, module),
};

export const NOTIFICATION_TYPES = Object.keys(PRESENTERS) as NotificationType[];

export function getPresenter(type: NotificationType): NotificationPresenter {
  return PRESENTERS[type] ?? UNKNOWN_TYPE_PRESENTER;
}
