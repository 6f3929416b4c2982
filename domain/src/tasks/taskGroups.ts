import { compareNames } from '../core';
import { TASK_PRIORITIES, type TaskSummary } from './task';

const TASK_GROUPS = ['overdue', 'today', 'later', 'undated', 'finished'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** `today` is a calendar date. */
export function getTaskGroup({ status, dueDate }: TaskSummary, today: string): TaskGroup {
  if (status === 'finished') return 'finished';
  if (dueDate === null) return 'undated';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'later';
}

function compareTasks(first: TaskSummary, second: TaskSummary): number {
  const priorityDifference = TASK_PRIORITIES.indexOf(second.priority) - TASK_PRIORITIES.indexOf(first.priority);
  return (first.dueAt ?? 0) - (second.dueAt ?? 0) || priorityDifference || compareNames(first.title, second.title);
}

/** The non-empty groups, most urgent first; within each, by due date, priority and title. */
export function groupTasks(tasks: readonly TaskSummary[], today: string): { group: TaskGroup; tasks: TaskSummary[] }[] {
  return TASK_GROUPS.map((group) => ({
    group,
    tasks: tasks.filter((task) => getTaskGroup(task, today) === group).sort(compareTasks),
  })).filter((section) => section.tasks.length > 0);
}
