import { getRunId, type Checklist, type ChecklistRun, type Site } from '@kezek/domain';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useLiveDocument, type LiveQuery } from '../../../data/queries/useLiveQuery';
import { useSites } from '../../../data/useSites';
import { applyOfflineDefault, useChecklistsFrom, useTodayChecklists } from '../useTodayChecklists';

interface RunDetails {
  /** Undefined once the checklist is unassigned. */
  checklist: Checklist | undefined;
  /** Undefined once the site is archived. */
  site: Site | undefined;
  /** Null until it is sent. */
  run: ChecklistRun | null;
}

/** Uses the lists that Home has already stored, so that a checklist opens offline even for the first time. */
export function useRunDetails(checklistId: string, date: string): LiveQuery<RunDetails> {
  const todayRun = combineQueries(
    [useTodayChecklists()],
    (checklists) =>
      checklists.find((candidate) => candidate.checklist.id === checklistId && candidate.date === date)?.run,
  );
  const isUnlisted = todayRun.status === 'ready' && todayRun.data === undefined;
  const unlistedRun = useLiveDocument('checklistRuns', isUnlisted ? getRunId(checklistId, date) : null);
  const runQuery = isUnlisted ? applyOfflineDefault(unlistedRun, null) : todayRun;

  return combineQueries([useChecklistsFrom(date), useSites(), runQuery], (checklists, sites, run) => {
    const checklist = checklists.find(({ id }) => id === checklistId);
    return { checklist, site: sites.find(({ id }) => id === (run ?? checklist)?.siteId), run: run ?? null };
  });
}
