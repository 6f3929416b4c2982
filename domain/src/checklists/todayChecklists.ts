import {
  compareNames,
  findContainingCircle,
  getBusinessInstant,
  sortByDistance,
  sortByName,
  type Coordinates,
} from '../core';
import { getUnsentRunStatus, type BusinessClock, type ChecklistRun, type RunStatus } from './checklistRun';
import { isChecklistScheduled, type Checklist, type Site } from './sites';

export interface TodayChecklist {
  checklist: Checklist;
  date: string;
  dueAt: number;
  /** Null until it is sent. */
  run: ChecklistRun | null;
  status: RunStatus;
}

/** The checklists that are due today, earliest first. `runs` are today's. */
export function listTodayChecklists(
  checklists: Checklist[],
  runs: ChecklistRun[],
  clock: BusinessClock,
): TodayChecklist[] {
  const { today: date, settings } = clock;
  const runsByChecklistId = new Map(runs.map((run) => [run.checklistId, run]));

  return checklists
    .filter((checklist) => isChecklistScheduled(checklist, date))
    .map((checklist): TodayChecklist => {
      const run = runsByChecklistId.get(checklist.id) ?? null;
      const status = run ? 'done' : getUnsentRunStatus(checklist, date, clock);
      return { checklist, date, dueAt: getBusinessInstant(date, checklist.dueTime, settings), run, status };
    })
    .sort((first, second) => first.dueAt - second.dueAt || compareNames(first.checklist.title, second.checklist.title));
}

/** The nearest site that contains `position`; otherwise the nearest of all; with no position, the first by name. */
export function selectCurrentSite<Candidate extends Site>(
  sites: Candidate[],
  position: Coordinates | null,
): Candidate | undefined {
  if (!position) return sortByName(sites)[0];
  return findContainingCircle(sites, position) ?? sortByDistance(sites, position)[0];
}
