import type { StaffNotification } from '@kezek/domain';
import { useIsFocused } from '@react-navigation/native';
import { doc, updateDoc } from 'firebase/firestore';
import { useCallback, useEffect } from 'react';
import { useServices } from '../services/Services';
import { useIsForeground, useIsOnline } from './connectivity/ConnectivityProvider';
import type { QueryDescriptor } from './queries/liveTarget';
import { useLiveQuery, type LiveQuery } from './queries/useLiveQuery';
import { useSession } from './session/sessionContexts';

/** Badges show "99+" from here on. */
const UNREAD_QUERY_LIMIT = 100;

export function getUnreadDescriptor(employeeId: string, limit: number): QueryDescriptor<'notifications'> {
  return {
    collection: 'notifications',
    where: [
      ['employeeId', '==', employeeId],
      ['read', '==', false],
    ],
    orderBy: ['at', 'desc'],
    limit,
  };
}

/** Newest first. */
export function useUnreadNotifications(): LiveQuery<StaffNotification[]> {
  return useLiveQuery(getUnreadDescriptor(useSession().employee.id, UNREAD_QUERY_LIMIT));
}

export function useMarkNotificationsRead(): (notificationIds: string[]) => Promise<unknown> {
  const { firestore } = useServices().firebase;
  const businessId = useSession().business.id;

  // Separate writes, so that one expired notification does not fail the others.
  return useCallback(
    (notificationIds) =>
      Promise.allSettled(
        notificationIds.map((id) =>
          updateDoc(doc(firestore, 'businesses', businessId, 'notifications', id), { read: true }),
        ),
      ),
    [firestore, businessId],
  );
}

/** While the calling screen is in view, marks the notifications about what it shows as read. */
export function useMarkReadWhileFocused(isShown: (notification: StaffNotification) => boolean): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const markNotificationsRead = useMarkNotificationsRead();
  const joinedIds = (useUnreadNotifications().data ?? [])
    .filter(isShown)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (isFocused && isForeground && isOnline && joinedIds) void markNotificationsRead(joinedIds.split(','));
  }, [isFocused, isForeground, isOnline, joinedIds, markNotificationsRead]);
}
