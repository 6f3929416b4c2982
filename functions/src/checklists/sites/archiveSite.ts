import { unassignChecklist, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { loadCurrentChecklists, writeChecklists } from './currentChecklists';

export async function archiveSite(context: CommandContext, { siteId }: ParsedInput<'archiveSite'>): Promise<void> {
  const siteRef = context.collections.sites.doc(siteId);
  const [{ checklists, day }] = await Promise.all([
    loadCurrentChecklists(context, 'siteId', siteId),
    getRequiredDocument(context.transaction, siteRef),
  ]);

  context.transaction.update(siteRef, { isArchived: true });
  writeChecklists(
    context,
    checklists.map((checklist) => unassignChecklist(checklist, day)),
  );
}
