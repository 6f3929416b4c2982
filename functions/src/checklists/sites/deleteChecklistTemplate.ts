import { unassignChecklist, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { loadCurrentChecklists, writeChecklists } from './currentChecklists';

/** Checklists hold their own copy of the template, so history does not depend on it. */
export async function deleteChecklistTemplate(
  context: CommandContext,
  { templateId }: ParsedInput<'deleteChecklistTemplate'>,
): Promise<void> {
  const { checklists, day } = await loadCurrentChecklists(context, 'templateId', templateId);

  context.transaction.delete(context.collections.checklistTemplates.doc(templateId));
  writeChecklists(
    context,
    checklists.map((checklist) => unassignChecklist(checklist, day)),
  );
}
