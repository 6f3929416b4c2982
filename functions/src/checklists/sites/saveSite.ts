import {
  applyChecklistTemplate,
  CommandError,
  MAX_SITE_COUNT,
  unassignChecklist,
  type Checklist,
  type CommandResult,
  type ParsedInput,
} from '@kezek/domain';
import { getOptionalDocument, getRequiredDocument } from '../../database/documents';
import { assertPermission } from '../../pipeline/authorization';
import type { CommandContext } from '../../pipeline/context';
import { loadCurrentChecklists, writeChecklists } from './currentChecklists';

async function assertBelowSiteLimit({ collections }: CommandContext): Promise<void> {
  const { count } = (await collections.sites.where('isArchived', '==', false).count().get()).data();

  if (count >= MAX_SITE_COUNT) {
    throw new CommandError('site_limit_reached', `The business has ${count} sites; the limit is ${MAX_SITE_COUNT}.`, {
      maximum: MAX_SITE_COUNT,
    });
  }
}

async function assertActiveSite({ transaction, collections }: CommandContext, siteId: string): Promise<void> {
  const site = await getRequiredDocument(transaction, collections.sites.doc(siteId));
  if (site.isArchived) throw new CommandError('site_is_archived', `Site ${siteId} has isArchived=true.`);
}

/** Returns the checklist documents to write so that the site has exactly `templateIds`. */
async function planAssignments(context: CommandContext, siteId: string, templateIds: string[]): Promise<Checklist[]> {
  const { transaction, collections } = context;
  const [{ checklists, day }, ...templates] = await Promise.all([
    loadCurrentChecklists(context, 'siteId', siteId),
    ...[...new Set(templateIds)].map((id) => getOptionalDocument(transaction, collections.checklistTemplates.doc(id))),
  ]);

  const unassignedChecklists = checklists
    .filter(({ templateId }) => !templateIds.includes(templateId))
    .map((checklist) => unassignChecklist(checklist, day));
  const assignedChecklists = templates.flatMap((template) => {
    // A template deleted while the form was open is already unassigned from every site.
    if (!template) return [];
    const templateChecklists = checklists.filter(({ templateId }) => templateId === template.id);
    return applyChecklistTemplate(template, siteId, templateChecklists, day);
  });
  return [...unassignedChecklists, ...assignedChecklists];
}

export async function saveSite(
  context: CommandContext,
  { siteId, name, center, radiusM, templateIds }: ParsedInput<'saveSite'>,
): Promise<CommandResult<'saveSite'>> {
  const { transaction, collections, employee } = context;
  if (templateIds) assertPermission(context, 'checklists.manage');

  const siteRef = siteId ? collections.sites.doc(siteId) : collections.sites.doc();
  const [checklists] = await Promise.all([
    templateIds ? planAssignments(context, siteRef.id, templateIds) : [],
    siteId ? assertActiveSite(context, siteId) : assertBelowSiteLimit(context),
  ]);

  const details = { name, radiusM, ...center };
  if (siteId) transaction.update(siteRef, details);
  else transaction.create(siteRef, { id: siteRef.id, ...details, createdBy: employee.id, isArchived: false });
  writeChecklists(context, checklists);
  return { siteId: siteRef.id };
}
