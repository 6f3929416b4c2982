import { createBusinessClock, getRunId, type AssignmentDay, type Checklist } from '@kezek/domain';
import { queryDocuments } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';

interface CurrentChecklists {
  /** Those that apply today or later. */
  checklists: Checklist[];
  day: AssignmentDay;
}

/** Loads the checklists of one site or of one template. */
export async function loadCurrentChecklists(
  { transaction, collections, business, nowMs }: CommandContext,
  field: 'siteId' | 'templateId',
  id: string,
): Promise<CurrentChecklists> {
  const clock = createBusinessClock(nowMs, business);
  const query = collections.checklists.where(field, '==', id).where('endDate', '>=', clock.today);
  const checklists = await queryDocuments(transaction, query);
  const runRefs = checklists.map((checklist) => collections.checklistRuns.doc(getRunId(checklist.id, clock.today)));
  const runSnapshots = runRefs.length > 0 ? await transaction.getAll(...runRefs) : [];
  const sentChecklistIds = runSnapshots.flatMap((snapshot) => snapshot.data()?.checklistId ?? []);

  return { checklists, day: { ...clock, sentChecklistIds } };
}

export function writeChecklists({ transaction, collections }: CommandContext, checklists: Checklist[]): void {
  for (const checklist of checklists) transaction.set(collections.checklists.doc(checklist.id), checklist);
}
