import { getDepartureReminderInstant, isOnShift } from '@kezek/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectivityMonitor } from '../../data/connectivity/ConnectivityProvider';
import { useLiveDocument } from '../../data/queries/useLiveQuery';
import { useHasPermission, useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { usePreferences } from '../../data/usePreferences';
import { useServices } from '../../services/Services';
import { useOwnWorkDays } from './useOwnWorkDays';

const DEPARTURE_REMINDER_ID = 'departure-reminder';

function useDepartureReminder(): void {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { push } = useServices();
  const { clockOffsetMs } = useConnectivityMonitor();
  const scheduledAtRef = useRef<number | null>(null);
  const canMarkTime = useHasPermission('time.mark');
  const day = useOwnWorkDays().data?.currentDay;

  const isLoading = canMarkTime && !day;
  const reminderAt = day ? getDepartureReminderInstant(day) : null;
  const title = t('time.reminder.title');
  const body = day?.shift ? t('time.reminder.body', { time: formatTime(day.shift.plannedEnd) }) : '';

  // There is no cleanup, because the reminder must outlive the app's process. Sign-out unregisters the gateway.
  useEffect(() => {
    if (isLoading) return;

    const delayMs = reminderAt === null ? 0 : reminderAt - Date.now() - clockOffsetMs;
    // A reminder that is merely past is kept: it may be in the tray, or Android may be delivering it late.
    const isObsolete = reminderAt === null || reminderAt !== (scheduledAtRef.current ?? reminderAt);
    scheduledAtRef.current = reminderAt;

    if (delayMs > 0) void push.schedule({ id: DEPARTURE_REMINDER_ID, module: 'time', title, body }, delayMs);
    else if (isObsolete) void push.cancel(DEPARTURE_REMINDER_ID);
  }, [isLoading, reminderAt, title, body, push, clockOffsetMs]);
}

function useShiftWakeLock(): void {
  const { device } = useServices();
  const { business, employee } = useSession();
  const { keepScreenOn } = usePreferences();
  const nowMs = useNow();
  const profile = useLiveDocument('staffProfiles', keepScreenOn ? employee.id : null).data;
  const needsWakeLock = !!profile && isOnShift({ business, nowMs }, profile);

  useEffect(() => (needsWakeLock ? device.acquireWakeLock() : undefined), [needsWakeLock, device]);
}

/** Keeps the departure reminder and the wake lock in step with the employee's shift. */
export function useShiftEffects(): void {
  useDepartureReminder();
  useShiftWakeLock();
}
