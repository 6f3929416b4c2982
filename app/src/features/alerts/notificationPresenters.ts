import type { NotificationParams, NotificationType } from '@kezek/domain';
import type { NotificationPresenter, NotificationPresenters } from '../../common/NotificationPresenter';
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

export const NOTIFICATION_TYPES = Object.keys(PRESENTERS) as NotificationType[];

export function getPresenter(type: NotificationType): NotificationPresenter {
  return PRESENTERS[type];
}
