import {
  applyChecklistTemplate,
  CommandError,
  isChecklistAssigned,
  MAX_CHECKLIST_TEMPLATE_COUNT,
  type ChecklistTemplate,
  type CommandResult,
  type ParsedInput,
} from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { loadCurrentChecklists, writeChecklists } from './currentChecklists';

async function createTemplate(
  { transaction, collections }: CommandContext,
  template: ChecklistTemplate,
): Promise<void> {
  const { count } = (await collections.checklistTemplates.count().get()).data();

  if (count >= MAX_CHECKLIST_TEMPLATE_COUNT) {
    throw new CommandError(
      'template_limit_reached',
      `The business has ${count} templates; the limit is ${MAX_CHECKLIST_TEMPLATE_COUNT}.`,
      { maximum: MAX_CHECKLIST_TEMPLATE_COUNT },
    );
  }
  transaction.create(collections.checklistTemplates.doc(template.id), template);
}

async function updateTemplate(context: CommandContext, template: ChecklistTemplate): Promise<void> {
  const templateRef = context.collections.checklistTemplates.doc(template.id);
  const [{ checklists, day }] = await Promise.all([
    loadCurrentChecklists(context, 'templateId', template.id),
    getRequiredDocument(context.transaction, templateRef),
  ]);

  context.transaction.set(templateRef, template);
  for (const { siteId } of checklists.filter(isChecklistAssigned)) {
    const siteChecklists = checklists.filter((checklist) => checklist.siteId === siteId);
    writeChecklists(context, applyChecklistTemplate(template, siteId, siteChecklists, day));
  }
}

export async function saveChecklistTemplate(
  context: CommandContext,
  { templateId, definition }: ParsedInput<'saveChecklistTemplate'>,
): Promise<CommandResult<'saveChecklistTemplate'>> {
  const template = { ...definition, id: templateId ?? context.collections.checklistTemplates.doc().id };

  await (templateId ? updateTemplate(context, template) : createTemplate(context, template));
  return { templateId: template.id };
}
