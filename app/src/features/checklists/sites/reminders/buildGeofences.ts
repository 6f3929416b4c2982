import {
  getBusinessDayBounds,
  selectReminderSites,
  type BusinessDaySettings,
  type Coordinates,
  type Site,
  type TodayChecklist,
} from '@kezek/domain';
import type { TFunction } from 'i18next';
import type { Geofence } from '../../../../services/GeofenceService';

interface GeofenceSources {
  business: BusinessDaySettings;
  sites: Site[];
  todayChecklists: TodayChecklist[];
  position: Coordinates | null;
}

export function buildGeofences(
  t: TFunction,
  { business, sites, todayChecklists, position }: GeofenceSources,
): Geofence[] {
  const date = todayChecklists[0]?.date;
  if (!date) return [];

  const expiresAt = getBusinessDayBounds(date, business).endMs;
  const unsentChecklists = todayChecklists.filter(({ run }) => !run).map(({ checklist }) => checklist);

  return selectReminderSites(sites, unsentChecklists, position).map(({ id, name, lat, lng, radiusM }) => {
    const titles = unsentChecklists.filter(({ siteId }) => siteId === id).map(({ title }) => title);
    return {
      lat,
      lng,
      radiusM,
      expiresAt,
      message: {
        id: `site-reminder-${id}-${date}`,
        module: 'checklists',
        title: t('sites.reminders.alertTitle', { name }),
        body: t('sites.reminders.alertBody', { titles: titles.join(', ') }),
      },
    };
  });
}
