import { MAX_REMINDER_SITE_COUNT, type Coordinates } from '@kezek/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground, useReconnectCount } from '../../../../data/connectivity/ConnectivityProvider';
import { useSession, useSignOutListener } from '../../../../data/session/sessionContexts';
import { useBusinessDate } from '../../../../data/useNow';
import { usePreferences } from '../../../../data/usePreferences';
import { useSites } from '../../../../data/useSites';
import type { Geofence } from '../../../../services/GeofenceService';
import { useServices } from '../../../../services/Services';
import { useChecklistsFrom, useSentRuns } from '../../useTodayChecklists';
import { buildGeofences } from './buildGeofences';
import { useReminderAccess } from './useReminderAccess';

/** Reads the position once each time the app comes to the foreground. */
function useForegroundPosition(isEnabled: boolean): Coordinates | null {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (!isEnabled || !isForeground) return;
    void location.getCurrentPosition().then((reading) => 'position' in reading && setPosition(reading.position));
  }, [isEnabled, isForeground, location]);

  return position;
}

/** Null while loading, so that the geofences of the app's previous run stay registered. */
function useRequiredGeofences(): Geofence[] | null {
  const { t } = useTranslation();
  const { business } = useSession();
  const { siteRemindersOn } = usePreferences();
  const { isSwitchedOn, backgroundPermission } = useReminderAccess();
  const isAccessKnown = siteRemindersOn !== undefined && backgroundPermission.status !== undefined;
  const isActive = isSwitchedOn && backgroundPermission.status === 'granted';
  const sites = useSites().data;
  const today = useBusinessDate();
  const checklists = useChecklistsFrom(today).data;
  const runs = useSentRuns(today).data;
  const position = useForegroundPosition(isActive && (sites?.length ?? 0) > MAX_REMINDER_SITE_COUNT);

  return useMemo(() => {
    if (!isAccessKnown) return null;
    if (!isActive) return [];
    if (!sites || !checklists || !runs) return null;

    const sentRunIds = new Set(runs.map(({ id }) => id));
    return buildGeofences(t, business, { sites, checklists, sentRunIds, today, position });
  }, [t, business, isAccessKnown, isActive, sites, checklists, runs, today, position]);
}

/** Keeps the phone's geofences equal to the sites that need a reminder. */
export function useSiteReminders(): void {
  const { geofences } = useServices();
  const reconnectCount = useReconnectCount();
  const requiredGeofences = useRequiredGeofences();

  // Android drops geofences while location is switched off, so each return to the foreground registers them again.
  useEffect(() => {
    if (requiredGeofences) void geofences.setGeofences(requiredGeofences);
  }, [geofences, requiredGeofences, reconnectCount]);

  useSignOutListener(useCallback(() => void geofences.setGeofences([]), [geofences]));
}
