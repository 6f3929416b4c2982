import type { CommandResult, ParsedInput } from '@kezek/domain';
import { getBusinessRef } from '../database/collections';
import { getOptionalDocument } from '../database/documents';
import { getApiKeyRef, issueApiKey } from '../http/apiKeys';
import type { CommandContext } from '../pipeline/context';

export async function updateBusinessSettings(
  { firestore, transaction, business }: CommandContext,
  { dayStartTime, siteRemindersAllowed }: ParsedInput<'updateBusinessSettings'>,
): Promise<void> {
  transaction.update(getBusinessRef(firestore, business.id), { dayStartTime, siteRemindersAllowed });
}

export async function getApiKeyStatus(context: CommandContext): Promise<CommandResult<'getApiKeyStatus'>> {
  const storedKey = await getOptionalDocument(
    context.transaction,
    getApiKeyRef(context.firestore, context.business.id),
  );
  return { createdAt: storedKey?.createdAt ?? null };
}

export async function replaceApiKey(context: CommandContext): Promise<CommandResult<'replaceApiKey'>> {
  return { apiKey: issueApiKey(context) };
}
