import type { CommandResult, ParsedInput } from '@kezek/domain';
import { queryDocuments, queryDocumentsUnlocked } from '../../database/documents';
import { issueGuestToken } from '../../http/guestTokens';
import type { CommandContext } from '../../pipeline/context';
import { assertActiveRecords, assertModuleEnabled } from '../records/recordChecks';

export async function revokeGuestTokens(context: CommandContext, tableId: string | null): Promise<void> {
  const { transaction, collections } = context;
  const tokens = await queryDocuments(transaction, collections.guestTokens.where('tableId', '==', tableId));

  for (const token of tokens) transaction.delete(collections.guestTokens.doc(token.id));
}

export async function ensureGuestCodes(context: CommandContext): Promise<CommandResult<'ensureGuestCodes'>> {
  assertModuleEnabled(context, 'tables');
  const [tokens, tables] = await Promise.all([
    queryDocuments(context.transaction, context.collections.guestTokens),
    queryDocumentsUnlocked(context.collections.tables.where('isArchived', '==', false)),
  ]);
  const tokenByTableId = new Map(tokens.map((token) => [token.tableId, token.id]));

  return [null, ...tables.map((table) => table.id)].map((tableId) => ({
    tableId,
    guestToken: tokenByTableId.get(tableId) ?? issueGuestToken(context, tableId),
  }));
}

export async function replaceGuestCode(
  context: CommandContext,
  { tableId }: ParsedInput<'replaceGuestCode'>,
): Promise<void> {
  assertModuleEnabled(context, 'tables');
  if (tableId) await assertActiveRecords(context, 'tables', [tableId]);

  await revokeGuestTokens(context, tableId);
  issueGuestToken(context, tableId);
}
