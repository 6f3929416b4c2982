import {
  addDays,
  createBusinessClock,
  listRunOutcomes,
  MINUTE_MS,
  type DateRange,
  type RunOutcome,
} from '@kezek/domain';
import { useMemo } from 'react';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../../data/queries/useLiveQuery';
import { useSession } from '../../../data/session/sessionContexts';
import { useNow } from '../../../data/useNow';
import { useChecklistsFrom } from '../useTodayChecklists';

/** Reads one summary for each date of `range`. Without `siteId`, returns the runs of all sites. */
export function useRunOutcomes({ startDate, endDate }: DateRange, siteId?: string): LiveQuery<RunOutcome[]> {
  const { business } = useSession();
  const nowMs = useNow(MINUTE_MS);
  // A checklist that was sent and then unassigned on `startDate` can have ended the day before.
  const checklistsQuery = useChecklistsFrom(addDays(startDate, -1));
  const summariesQuery = useLiveQuery({
    collection: 'checklistSummaries',
    where: [
      ['id', '>=', startDate],
      ['id', '<=', endDate],
    ],
  });

  return useMemo(
    () =>
      combineQueries([checklistsQuery, summariesQuery], (checklists, summaries) =>
        listRunOutcomes(
          checklists.filter((checklist) => siteId === undefined || checklist.siteId === siteId),
          summaries,
          { startDate, endDate },
          createBusinessClock(nowMs, business),
        ),
      ),
    [checklistsQuery, summariesQuery, siteId, startDate, endDate, nowMs, business],
  );
}
