import type { CollectionTypes } from '../collections';
import { compareNames, hasAnyPermission, type Permission, type Principal } from '../core';

/** To edit a collection, an admin also needs one of these, which ties the collection to its modules. */
export const ADMIN_COLLECTION_PERMISSIONS = {
  employees: ['business.administer'],
  categories: ['orders.manage'],
  stations: ['orders.manage'],
  dishes: ['orders.manage'],
  tables: ['orders.serve', 'calls.answer'],
  shifts: ['time.manage'],
  checkPoints: ['time.manage'],
  queueServices: ['queue.configure'],
  windows: ['queue.configure'],
  requestTypes: ['requests.handle'],
} satisfies Record<string, Permission[]>;
export type AdminCollectionName = keyof typeof ADMIN_COLLECTION_PERMISSIONS;

/** Other documents refer to these records by id, so they are archived and never deleted. */
export const ARCHIVABLE_COLLECTION_NAMES = [
  'categories',
  'stations',
  'dishes',
  'tables',
  'queueServices',
  'windows',
  'requestTypes',
] as const;
export type ArchivableCollectionName = (typeof ARCHIVABLE_COLLECTION_NAMES)[number];
export type ArchivableRecord = CollectionTypes[ArchivableCollectionName];

export function canEditCollection(principal: Principal, collectionName: AdminCollectionName): boolean {
  return hasAnyPermission(principal, ADMIN_COLLECTION_PERMISSIONS[collectionName]);
}

export function getRecordName(record: ArchivableRecord): string {
  return 'label' in record ? record.label : record.name;
}

/** Categories keep their menu order; other records sort by name. */
export function sortRecords<Item extends ArchivableRecord>(records: readonly Item[]): Item[] {
  const getSortIndex = (record: ArchivableRecord): number => ('sortIndex' in record ? record.sortIndex : 0);
  return [...records].sort(
    (first, second) =>
      getSortIndex(first) - getSortIndex(second) || compareNames(getRecordName(first), getRecordName(second)),
  );
}
