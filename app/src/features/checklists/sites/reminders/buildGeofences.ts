import { getBusinessDayBounds, planSiteReminders, type BusinessDaySettings, type ReminderSources } from '@kezek/domain';
import type { TFunction } from 'i18next';
import type { Geofence } from '../../../../services/GeofenceService';

export function buildGeofences(t: TFunction, settings: BusinessDaySettings, sources: ReminderSources): Geofence[] {
  return planSiteReminders(sources).map(({ site: { id, name, lat, lng, radiusM }, days }) => ({
    id,
    lat,
    lng,
    radiusM,
    periods: days.map(({ date, titles }) => ({
      ...getBusinessDayBounds(date, settings),
      message: {
        id: `site-reminder-${id}-${date}`,
        module: 'checklists',
        title: t('sites.reminders.alertTitle', { name }),
        body: t('sites.reminders.alertBody', { titles: titles.join(', ') }),
      },
    })),
  }));
}
