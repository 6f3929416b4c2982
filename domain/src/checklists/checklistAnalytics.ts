import { listDates, type DateRange } from '../core';
import { getRunId, getUnsentRunStatus, type BusinessClock, type RunStatus } from './checklistRun';
import { isChecklistScheduled, type Checklist } from './sites';

/** One document for each business date, so that analytics read no runs. */
export interface ChecklistSummary {
  /** The business date. */
  id: string;
  /** Has an entry for each checklist that was sent. */
  isLateByChecklistId: Record<string, boolean>;
}

/** What became of one checklist on one date. */
export interface RunOutcome {
  id: string;
  checklist: Checklist;
  date: string;
  status: RunStatus;
  isLate: boolean;
}

/** `late` is a part of `done`. */
export type RunCounts = Record<RunStatus | 'late', number>;

/** Every run that was due or sent in `range`, up to today, latest date first. */
export function listRunOutcomes(
  checklists: Checklist[],
  summaries: ChecklistSummary[],
  range: DateRange,
  clock: BusinessClock,
): RunOutcome[] {
  const summariesByDate = new Map(summaries.map((summary) => [summary.id, summary]));
  const dates = listDates(range).filter((date) => date <= clock.today);

  return dates.reverse().flatMap((date) =>
    checklists.flatMap((checklist): RunOutcome[] => {
      const id = getRunId(checklist.id, date);
      const isLate = summariesByDate.get(date)?.isLateByChecklistId[checklist.id];

      if (isLate !== undefined) return [{ id, checklist, date, status: 'done', isLate }];
      if (!isChecklistScheduled(checklist, date)) return [];
      return [{ id, checklist, date, status: getUnsentRunStatus(checklist, date, clock), isLate: false }];
    }),
  );
}

export function countRuns(runs: readonly { status: RunStatus; isLate?: boolean }[]): RunCounts {
  const counts: RunCounts = { done: 0, late: 0, pending: 0, overdue: 0, missed: 0 };

  for (const { status, isLate } of runs) {
    counts[status] += 1;
    if (isLate) counts.late += 1;
  }
  return counts;
}

export function groupRunsBySiteId<Run extends { checklist: Checklist }>(runs: readonly Run[]): Map<string, Run[]> {
  const runsBySiteId = new Map<string, Run[]>();

  for (const run of runs) {
    const siteRuns = runsBySiteId.get(run.checklist.siteId) ?? [];
    siteRuns.push(run);
    runsBySiteId.set(run.checklist.siteId, siteRuns);
  }
  return runsBySiteId;
}

/** The share of due runs that were sent, rounded down so that 100 means all. Null if none has fallen due. */
export function calculateDonePercent({ done, overdue, missed }: RunCounts): number | null {
  const dueCount = done + overdue + missed;
  return dueCount === 0 ? null : Math.floor((100 * done) / dueCount);
}
