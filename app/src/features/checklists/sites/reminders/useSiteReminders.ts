import { MAX_REMINDER_SITE_COUNT, type Coordinates } from '@kezek/domain';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground, useReconnectCount } from '../../../../data/connectivity/ConnectivityProvider';
import { useSession, useSignOutListener } from '../../../../data/session/sessionContexts';
import { useSites } from '../../../../data/useSites';
import type { Geofence } from '../../../../services/GeofenceService';
import { useServices } from '../../../../services/Services';
import { useTodayChecklists } from '../../useTodayChecklists';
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
  const { isSwitchedOn, backgroundPermission } = useReminderAccess();
  const isActive = isSwitchedOn && backgroundPermission.status === 'granted';
  const sites = useSites().data;
  const todayChecklists = useTodayChecklists().data;
  const position = useForegroundPosition(isActive && (sites?.length ?? 0) > MAX_REMINDER_SITE_COUNT);

  if (backgroundPermission.status === undefined) return null;
  if (!isActive) return [];
  return sites && todayChecklists ? buildGeofences(t, { business, sites, todayChecklists, position }) : null;
}

/** Keeps the phone's geofences equal to the sites that need a reminder. */
export function useSiteReminders(): void {
  const { geofences } = useServices();
  const reconnectCount = useReconnectCount();
  // The list is rebuilt on each render; its JSON changes only when the geofences do.
  const serializedGeofences = JSON.stringify(useRequiredGeofences());

  // Android drops geofences while location is switched off, so each return to the foreground registers them again.
  useEffect(() => {
    const requiredGeofences: Geofence[] | null = JSON.parse(serializedGeofences);
    if (requiredGeofences) void geofences.setGeofences(requiredGeofences);
  }, [geofences, serializedGeofences, reconnectCount]);

  useSignOutListener(useCallback(() => void geofences.setGeofences([]), [geofences]));
}
