import { CommandError, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { revokeGuestTokens } from '../codes/guestCodes';
import { assertRecordUnused } from './assertRecordUnused';
import { assertValidActiveRecord, getRecordCollection } from './recordChecks';

export async function setRecordArchived(
  context: CommandContext,
  { collectionName, id, isArchived }: ParsedInput<'setRecordArchived'>,
): Promise<void> {
  const recordRef = getRecordCollection(context, collectionName).doc(id);
  const record = await getRequiredDocument(context.transaction, recordRef);

  if (!isArchived) {
    await assertValidActiveRecord(context, collectionName, record);
    context.transaction.update(recordRef, { isArchived });
    return;
  }

  if ('tableSession' in record && (record.tableSession || record.mergedIntoId)) {
    throw new CommandError('has_open_work', `Table ${id} has an open tableSession.`);
  }
  await assertRecordUnused(context, collectionName, id);

  if (collectionName === 'tables') await revokeGuestTokens(context, id);
  context.transaction.update(recordRef, { isArchived, ...(collectionName === 'windows' && { operatorId: null }) });
}
