import { addDays, listDates, sortByDistance, sortByName, type Coordinates } from '../../core';
import { getRunId } from '../checklistRun';
import { isChecklistScheduled, type Checklist } from './checklist';
import type { Site } from './site';

/** iOS monitors at most 20 regions for an app. */
export const MAX_REMINDER_SITE_COUNT = 20;
/** A closed app cannot update its geofences, so they carry the reminders of this many business days. */
const REMINDER_DAY_COUNT = 14;

export interface ReminderSources {
  sites: readonly Site[];
  /** Those that can be due on or after `today`. */
  checklists: readonly Checklist[];
  sentRunIds: ReadonlySet<string>;
  today: string;
  position: Coordinates | null;
}

interface SiteReminderPlan {
  site: Site;
  /** Each business date on which the site has an unsent run, with the titles of those checklists. */
  days: { date: string; titles: string[] }[];
}

/** Plans for the nearest sites that have an unsent run today or on a coming day; with no `position`, the first by name. */
export function planSiteReminders({
  sites,
  checklists,
  sentRunIds,
  today,
  position,
}: ReminderSources): SiteReminderPlan[] {
  const dates = listDates({ startDate: today, endDate: addDays(today, REMINDER_DAY_COUNT - 1) });
  const plans: SiteReminderPlan[] = [];

  for (const site of position ? sortByDistance(sites, position) : sortByName(sites)) {
    const siteChecklists = checklists.filter(({ siteId }) => siteId === site.id);
    const days = dates.flatMap((date) => {
      const titles = siteChecklists
        .filter((checklist) => isChecklistScheduled(checklist, date) && !sentRunIds.has(getRunId(checklist.id, date)))
        .map(({ title }) => title);
      return titles.length > 0 ? [{ date, titles }] : [];
    });

    if (days.length > 0) plans.push({ site, days });
    if (plans.length === MAX_REMINDER_SITE_COUNT) break;
  }
  return plans;
}
