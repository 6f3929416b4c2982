import { addDays } from '../../core';
import { getUnsentRunStatus, type BusinessClock } from '../checklistRun';
import { createChecklist, isChecklistScheduled, OPEN_END_DATE, type Checklist } from './checklist';
import type { ChecklistTemplate } from './checklistTemplate';

/** The business day on which an assignment changes. */
export interface AssignmentDay extends BusinessClock {
  /** The checklists whose run for `today` has been sent. */
  sentChecklistIds: readonly string[];
}

export function isChecklistAssigned(checklist: Checklist): boolean {
  return checklist.endDate === OPEN_END_DATE;
}

/** Starts today, or tomorrow if today's run would be overdue before anyone could have seen it. */
function assignChecklist(template: ChecklistTemplate, siteId: string, day: AssignmentDay): Checklist {
  const checklist = createChecklist(template, siteId, day.today);
  const isOverdue =
    isChecklistScheduled(checklist, day.today) && getUnsentRunStatus(checklist, day.today, day) === 'overdue';
  return isOverdue ? createChecklist(template, siteId, addDays(day.today, 1)) : checklist;
}

/** Ends a checklist so that today counts only if its run has been sent. */
export function unassignChecklist(checklist: Checklist, { today, sentChecklistIds }: AssignmentDay): Checklist {
  return { ...checklist, endDate: sentChecklistIds.includes(checklist.id) ? today : addDays(today, -1) };
}

/**
 * Returns the documents to write so that a site follows `template` from `day` on.
 * `currentChecklists` are that site's checklists of this template with `endDate >= day.today`.
 */
export function applyChecklistTemplate(
  template: ChecklistTemplate,
  siteId: string,
  currentChecklists: readonly Checklist[],
  day: AssignmentDay,
): Checklist[] {
  const todayChecklist = currentChecklists.find(({ startDate }) => startDate <= day.today);
  const checklists = todayChecklist
    ? reviseChecklist(todayChecklist, template, day)
    : [assignChecklist(template, siteId, day)];
  const supersededChecklists = currentChecklists.filter((current) => !checklists.some(({ id }) => id === current.id));

  return [...supersededChecklists.map((checklist) => unassignChecklist(checklist, day)), ...checklists];
}

/** The content changes in place. A new schedule needs a new checklist, or it would change which past dates were due. */
function reviseChecklist(checklist: Checklist, template: ChecklistTemplate, day: AssignmentDay): Checklist[] {
  const { id, repeat, weekday, ...content } = template;
  if (repeat === checklist.repeat && weekday === checklist.weekday) {
    return [{ ...checklist, ...content, endDate: OPEN_END_DATE }];
  }

  const replacement = createChecklist(template, checklist.siteId, day.today);
  const isStillDueToday = isChecklistScheduled(checklist, day.today) && isChecklistScheduled(replacement, day.today);
  if (!isStillDueToday && !day.sentChecklistIds.includes(checklist.id)) {
    return [assignChecklist(template, checklist.siteId, day)];
  }

  // Today's run and drafts are keyed by the checklist's id, so it stays in force until the day ends.
  return [
    { ...checklist, ...content, endDate: day.today },
    createChecklist(template, checklist.siteId, addDays(day.today, 1)),
  ];
}
