import { CommandError, type CommandResult, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { issueCheckPointCode, listCheckPointCodes, removeCheckPointCode } from '../../time/checkPointCodes';
import { assertModuleEnabled } from '../records/recordChecks';

export async function saveCheckPoint(
  context: CommandContext,
  input: ParsedInput<'saveCheckPoint'>,
): Promise<CommandResult<'saveCheckPoint'>> {
  assertModuleEnabled(context, 'checkPoints');
  const { transaction, collections } = context;
  const pointRef = input.id ? collections.checkPoints.doc(input.id) : collections.checkPoints.doc();
  const [site] = await Promise.all([
    getRequiredDocument(transaction, collections.sites.doc(input.siteId)),
    input.id && getRequiredDocument(transaction, pointRef),
  ]);

  if (site.isArchived)
    throw new CommandError('reference_archived', `Site ${site.id} is archived.`, { name: site.name });

  transaction.set(pointRef, { ...input, id: pointRef.id });
  if (!input.id) issueCheckPointCode(context, pointRef.id);
  return { id: pointRef.id };
}

/** Time marks hold their point's name, so they outlast it. */
export async function deleteCheckPoint(
  context: CommandContext,
  { pointId }: ParsedInput<'deleteCheckPoint'>,
): Promise<void> {
  assertModuleEnabled(context, 'checkPoints');

  context.transaction.delete(context.collections.checkPoints.doc(pointId));
  removeCheckPointCode(context, pointId);
}

export async function replaceCheckPointCode(
  context: CommandContext,
  { pointId }: ParsedInput<'replaceCheckPointCode'>,
): Promise<void> {
  assertModuleEnabled(context, 'checkPoints');
  await getRequiredDocument(context.transaction, context.collections.checkPoints.doc(pointId));

  issueCheckPointCode(context, pointId);
}

export async function getCheckPointCodes(context: CommandContext): Promise<CommandResult<'getCheckPointCodes'>> {
  assertModuleEnabled(context, 'checkPoints');
  return listCheckPointCodes(context);
}
