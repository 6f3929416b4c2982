import {
  getRecordName,
  type ArchivableCollectionName,
  type ArchivableRecord,
  type CollectionTypes,
} from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { listOpenWorkQueries } from './listOpenWorkQueries';
import { assertValidActiveRecord, getRecordCollection } from './recordChecks';

/** Finished work keeps the name that the record had at the time. */
async function copyNameToOpenWork(
  { transaction, collections }: CommandContext,
  collectionName: ArchivableCollectionName,
  record: ArchivableRecord,
): Promise<void> {
  const results = await Promise.all(
    listOpenWorkQueries(collections, collectionName, record.id).map(async ([nameField, query]) => ({
      nameField,
      snapshot: await transaction.get(query),
    })),
  );

  for (const { nameField, snapshot } of results) {
    for (const document of snapshot.docs) transaction.update(document.ref, nameField, getRecordName(record));
  }
}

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
  const previousRecord = input.id ? await getRequiredDocument(context.transaction, recordRef) : null;
  const previousState = previousRecord ?? { ...initialState, isArchived: false };
  const record = { ...previousState, ...input, id: recordRef.id } as ArchivableRecord;

  if (!record.isArchived) await assertValidActiveRecord(context, collectionName, record);
  if (previousRecord && getRecordName(previousRecord) !== getRecordName(record)) {
    await copyNameToOpenWork(context, collectionName, record);
  }

  context.transaction.set(recordRef, record);
  return { id: record.id };
}
