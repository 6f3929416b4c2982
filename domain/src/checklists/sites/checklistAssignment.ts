import { addDays } from '../../core';
import { createChecklist, isChecklistScheduled, OPEN_END_DATE, type Checklist } from './checklist';
import type { ChecklistTemplate } from './checklistTemplate';

/** The business day on which an assignment changes. */
export interface AssignmentDay {
  date: string;
  /** The checklists whose run for `date` has been sent. */
  sentChecklistIds: readonly string[];
}

export function isChecklistAssigned(checklist: Checklist): boolean {
  return checklist.endDate === OPEN_END_DATE;
}

/** Ends a checklist so that today counts only if its run has been sent. */
export function unassignChecklist(checklist: Checklist, { date, sentChecklistIds }: AssignmentDay): Checklist {
  return { ...checklist, endDate: sentChecklistIds.includes(checklist.id) ? date : addDays(date, -1) };
}

/**
 * Returns the documents to write so that a site follows `template` from `day` on.
 * `currentChecklists` are that site's checklists of this template with `endDate >= day.date`.
 */
export function applyChecklistTemplate(
  template: ChecklistTemplate,
  siteId: string,
  currentChecklists: readonly Checklist[],
  day: AssignmentDay,
): Checklist[] {
  const todayChecklist = currentChecklists.find(({ startDate }) => startDate <= day.date);
  const checklists = todayChecklist
    ? reviseChecklist(todayChecklist, template, day)
    : [createChecklist(template, siteId, day.date)];
  const supersededChecklists = currentChecklists.filter((current) => !checklists.some(({ id }) => id === current.id));

  return [...supersededChecklists.map((checklist) => unassignChecklist(checklist, day)), ...checklists];
}

/** The content changes in place. A new schedule needs a new checklist, or it would change which past dates were due. */
function reviseChecklist(checklist: Checklist, template: ChecklistTemplate, day: AssignmentDay): Checklist[] {
  const { id, repeat, weekday, ...content } = template;
  if (repeat === checklist.repeat && weekday === checklist.weekday) {
    return [{ ...checklist, ...content, endDate: OPEN_END_DATE }];
  }

  const replacement = createChecklist(template, checklist.siteId, day.date);
  const isStillDueToday = isChecklistScheduled(checklist, day.date) && isChecklistScheduled(replacement, day.date);
  if (!isStillDueToday && !day.sentChecklistIds.includes(checklist.id)) return [replacement];

  // Today's run and drafts are keyed by the checklist's id, so it stays in force until the day ends.
  return [
    { ...checklist, ...content, endDate: day.date },
    createChecklist(template, checklist.siteId, addDays(day.date, 1)),
  ];
}
