import type { ArchivableCollectionName, ArchivableRecord, CollectionTypes } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { assertValidActiveRecord, getRecordCollection } from './recordChecks';

/**
 * Creates a record if `input.id` is null, and otherwise updates it.
 * `initialState` holds the fields of a new record that the admin does not edit.
 */
export async function saveRecord<Name extends ArchivableCollectionName, Input extends { id: string | null }>(
  context: CommandContext,
  collectionName: Name,
  input: Input,
  initialState: Omit<CollectionTypes[Name], keyof Input | 'isArchived'>,
): Promise<{ id: string }> {
  const collection = getRecordCollection(context, collectionName);
  const recordRef = input.id ? collection.doc(input.id) : collection.doc();
  const previousState = input.id
    ? await getRequiredDocument(context.transaction, recordRef)
    : { ...initialState, isArchived: false };
  const record = { ...previousState, ...input, id: recordRef.id } as ArchivableRecord;

  if (!record.isArchived) await assertValidActiveRecord(context, collectionName, record);

  context.transaction.set(recordRef, record);
  return { id: record.id };
}
