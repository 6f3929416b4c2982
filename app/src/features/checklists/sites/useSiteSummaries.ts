import {
  calculateSiteProgress,
  groupRunsBySiteId,
  sortByName,
  type Site,
  type SiteProgress,
  type TodayChecklist,
} from '@kezek/domain';
import { useMemo } from 'react';
import { combineQueries } from '../../../data/queries/combineQueries';
import type { LiveQuery } from '../../../data/queries/useLiveQuery';
import { useHasPermission } from '../../../data/session/sessionContexts';
import { useSites } from '../../../data/useSites';
import { useTodayChecklists } from '../useTodayChecklists';

export interface SiteSummary extends Site, SiteProgress {
  checklists: TodayChecklist[];
}

function summarizeSites(sites: Site[], todayChecklists: TodayChecklist[] = []): SiteSummary[] {
  const checklistsBySiteId = groupRunsBySiteId(todayChecklists);

  return sortByName(sites).map((site) => {
    const checklists = checklistsBySiteId.get(site.id) ?? [];
    return { ...site, ...calculateSiteProgress(checklists), checklists };
  });
}

/** The active sites by name, each with today's checklists, or with none where that module is disabled. */
export function useSiteSummaries(): LiveQuery<SiteSummary[]> {
  const hasChecklists = useHasPermission('checklists.fill');
  const sites = useSites();
  const todayChecklists = useTodayChecklists();

  return useMemo(
    () =>
      hasChecklists
        ? combineQueries([sites, todayChecklists], summarizeSites)
        : combineQueries([sites], summarizeSites),
    [hasChecklists, sites, todayChecklists],
  );
}
