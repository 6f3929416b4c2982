import { getVisibleModules, type StaffNotification } from '@kezek/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Navigator } from '../../common/NotificationPresenter';
import { useSession } from '../../data/session/sessionContexts';
import { useMarkNotificationsRead } from '../../data/useUnreadNotifications';
import { showToast } from '../../services/showToast';
import { getPresenter } from './notificationPresenters';

/** Returns a function that marks a notification read and opens its record. */
export function useOpenNotification(navigator: Navigator): (notification: StaffNotification) => void {
  const { t } = useTranslation();
  const session = useSession();
  const markNotificationsRead = useMarkNotificationsRead();

  return useCallback(
    (notification) => {
      if (!notification.read) void markNotificationsRead([notification.id]);

      if (getVisibleModules(session).includes(notification.module))
        getPresenter(notification.type).openRecord(navigator, notification);
      else showToast({ kind: 'error', message: t('common.states.missingTitle') });
    },
    [navigator, session, markNotificationsRead, t],
  );
}
