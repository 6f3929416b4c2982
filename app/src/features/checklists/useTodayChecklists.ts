import {
  createBusinessClock,
  listTodayChecklists,
  OPEN_END_DATE,
  type Checklist,
  type ChecklistRun,
  type TodayChecklist,
} from '@kezek/domain';
import { useMemo } from 'react';
import { combineQueries } from '../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { useAssignedChecklists } from './sites/useAssignedChecklists';

/** A query by date has no stored copy on a day that starts offline, when checklists must still open. */
export function applyOfflineDefault<Data>(query: LiveQuery<Data>, defaultData: Data): LiveQuery<Data> {
  return query.status === 'unavailable' ? { ...query, status: 'ready', data: defaultData } : query;
}

/** Every checklist that can be due on or after `date`. */
export function useChecklistsFrom(date: string): LiveQuery<Checklist[]> {
  // Two queries, so that the large one has no date in its key and its stored copy outlasts the day.
  const assigned = useAssignedChecklists();
  const unassigned = useLiveQuery({
    collection: 'checklists',
    where: [
      ['endDate', '>=', date],
      ['endDate', '<', OPEN_END_DATE],
    ],
  });

  return useMemo(
    () =>
      combineQueries([assigned, applyOfflineDefault(unassigned, [])], (...lists) => [
        // The two snapshots arrive separately, so a checklist can be in both for a moment.
        ...new Map(lists.flat().map((checklist) => [checklist.id, checklist])).values(),
      ]),
    [assigned, unassigned],
  );
}

export function useSentRuns(date: string): LiveQuery<ChecklistRun[]> {
  const runs = useLiveQuery({ collection: 'checklistRuns', where: [['date', '==', date]] });
  return useMemo(() => applyOfflineDefault(runs, []), [runs]);
}

/** Today's checklists at every site, each with its run and status, earliest due first. */
export function useTodayChecklists(): LiveQuery<TodayChecklist[]> {
  const { business } = useSession();
  const nowMs = useNow();
  const clock = useMemo(() => createBusinessClock(nowMs, business), [nowMs, business]);
  const checklists = useChecklistsFrom(clock.today);
  const runs = useSentRuns(clock.today);

  return useMemo(
    () => combineQueries([checklists, runs], (...inputs) => listTodayChecklists(...inputs, clock)),
    [checklists, runs, clock],
  );
}
