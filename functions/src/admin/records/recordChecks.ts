import {
  ADMIN_COLLECTION_PERMISSIONS,
  CommandError,
  compareNames,
  getRecordName,
  type AdminCollectionName,
  type ArchivableCollectionName,
  type ArchivableRecord,
} from '@kezek/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import { getRequiredDocument, queryDocumentsUnlocked } from '../../database/documents';
import { assertPermission } from '../../pipeline/authorization';
import type { CommandContext } from '../../pipeline/context';

export function assertModuleEnabled(context: CommandContext, collectionName: AdminCollectionName): void {
  assertPermission(context, ADMIN_COLLECTION_PERMISSIONS[collectionName]);
}

/** Refuses a collection whose module is disabled. */
export function getRecordCollection(
  context: CommandContext,
  collectionName: ArchivableCollectionName,
): CollectionReference<ArchivableRecord, ArchivableRecord> {
  assertModuleEnabled(context, collectionName);
  return context.collections[collectionName] as CollectionReference<ArchivableRecord, ArchivableRecord>;
}

export async function assertActiveRecords(
  context: CommandContext,
  collectionName: ArchivableCollectionName,
  ids: string[],
): Promise<void> {
  const collection = getRecordCollection(context, collectionName);
  const records = await Promise.all(ids.map((id) => getRequiredDocument(context.transaction, collection.doc(id))));
  const archivedRecord = records.find((record) => record.isArchived);

  if (archivedRecord) {
    throw new CommandError(
      'reference_archived',
      `Document "${archivedRecord.id}" of "${collectionName}" is archived.`,
      {
        name: getRecordName(archivedRecord),
      },
    );
  }
}

async function assertUniqueName(
  context: CommandContext,
  collectionName: ArchivableCollectionName,
  record: ArchivableRecord,
): Promise<void> {
  const name = getRecordName(record);
  // A lock on every table would stall orders in progress.
  const records = await queryDocumentsUnlocked(
    getRecordCollection(context, collectionName).where('isArchived', '==', false),
  );

  if (records.some((other) => other.id !== record.id && compareNames(getRecordName(other), name) === 0)) {
    throw new CommandError('name_in_use', `Collection "${collectionName}" already has an active "${name}".`, { name });
  }
}

/** An active record refers only to active records. Its name is unique, except that dishes may share one. */
export async function assertValidActiveRecord(
  context: CommandContext,
  collectionName: ArchivableCollectionName,
  record: ArchivableRecord,
): Promise<void> {
  await Promise.all([
    'categoryId' in record && assertActiveRecords(context, 'categories', [record.categoryId]),
    'stationId' in record && assertActiveRecords(context, 'stations', [record.stationId]),
    'serviceIds' in record && assertActiveRecords(context, 'queueServices', record.serviceIds),
    collectionName !== 'dishes' && assertUniqueName(context, collectionName, record),
  ]);
}
