import { MINUTE_MS, type StaffNotification } from '@kezek/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline, useReconnectCount } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';
import { useUnreadNotifications } from '../../data/useUnreadNotifications';
import { useServices } from '../../services/Services';
import { filterUnhandled } from './filterUnhandled';

/** Transactions commit slightly out of the order of their timestamps. */
const REORDER_TOLERANCE_MS = MINUTE_MS;

/**
 * Old notifications also enter the limited list when newer ones are read, so being absent from `previous` is not
 * enough. `latestInstant` is the latest `at` in any earlier list.
 */
function findNewNotifications(
  previous: StaffNotification[],
  current: StaffNotification[],
  latestInstant: number,
): StaffNotification[] {
  const earliestNewInstant = latestInstant - REORDER_TOLERANCE_MS;
  return current.filter(
    ({ id, at }) => at > earliestNewInstant && !previous.some((notification) => notification.id === id),
  );
}

/**
 * Calls `onBatch` once for each batch of notifications that arrives. The first batch after a start, a resume or an
 * outage may be old, so work that has been handled meanwhile is left out of it.
 */
export function useNewNotifications(onBatch: (notifications: StaffNotification[]) => void): void {
  const { firestore } = useServices().firebase;
  const businessId = useSession().business.id;
  const isOnline = useIsOnline();
  const reconnectCount = useReconnectCount();
  const notifications = useUnreadNotifications().data;
  const previousRef = useRef(notifications);
  const latestInstantRef = useRef(0);
  const caughtUpReconnectCountRef = useRef<number | null>(null);

  const emitBatch = useEffectEvent((batch: StaffNotification[]) => {
    if (batch.length > 0) onBatch(batch);
  });

  useEffect(() => {
    if (!notifications || !isOnline) return;

    // With no earlier list the employee has just signed in, and Home is already showing what waits.
    const previous = previousRef.current ?? notifications;
    latestInstantRef.current = Math.max(latestInstantRef.current, previous[0]?.at ?? 0);
    const batch = findNewNotifications(previous, notifications, latestInstantRef.current);
    previousRef.current = notifications;
    if (batch.length === 0) return;

    if (caughtUpReconnectCountRef.current === reconnectCount) emitBatch(batch);
    else void filterUnhandled(firestore, businessId, batch).then((unhandled) => emitBatch(unhandled));
    caughtUpReconnectCountRef.current = reconnectCount;
  }, [notifications, isOnline, reconnectCount, firestore, businessId]);
}
