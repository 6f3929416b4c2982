import { getIsoWeekday } from '../../core';
import type { ChecklistDefinition, ChecklistTemplate } from './checklistTemplate';

/** The `endDate` of a checklist that is still assigned. Unlike null, it matches the filter `endDate >= date`. */
export const OPEN_END_DATE = '9999-12-31';

/**
 * A template assigned to a site for a range of business dates. It is never deleted, and its `repeat` and `weekday`
 * never change for a past date, so the dates on which it was due can always be recomputed.
 * The query `endDate >= date` returns every checklist that can be due on or after `date`.
 */
export interface Checklist extends ChecklistDefinition {
  id: string;
  siteId: string;
  templateId: string;
  /** Inclusive. */
  startDate: string;
  /** Inclusive. It is before `startDate` if the checklist was unassigned before it ever applied. */
  endDate: string;
}

export function createChecklist(template: ChecklistTemplate, siteId: string, startDate: string): Checklist {
  const id = `${siteId}_${template.id}_${startDate}`;
  return { ...template, id, siteId, templateId: template.id, startDate, endDate: OPEN_END_DATE };
}

/** True if a run of `checklist` is expected on the business date `date`. */
export function isChecklistScheduled(checklist: Checklist, date: string): boolean {
  const isAssigned = checklist.startDate <= date && date <= checklist.endDate;
  return isAssigned && (checklist.repeat === 'daily' || checklist.weekday === getIsoWeekday(date));
}
