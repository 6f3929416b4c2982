import { sortByDistance, sortByName, type Coordinates } from '../../core';
import type { Checklist } from './checklist';
import type { Site } from './site';

/** iOS monitors at most 20 regions for an app. */
export const MAX_REMINDER_SITE_COUNT = 20;

/** Returns the nearest sites that have an unsent checklist; with no `position`, the first by name. */
export function selectReminderSites(
  sites: readonly Site[],
  unsentChecklists: readonly Pick<Checklist, 'siteId'>[],
  position: Coordinates | null,
): Site[] {
  const siteIds = new Set(unsentChecklists.map(({ siteId }) => siteId));
  const candidates = sites.filter(({ id }) => siteIds.has(id));
  return (position ? sortByDistance(candidates, position) : sortByName(candidates)).slice(0, MAX_REMINDER_SITE_COUNT);
}
