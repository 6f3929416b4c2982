import {
  CommandError,
  CURRENT_TICKET_STATUSES,
  OPEN_CALL_STATUSES,
  OPEN_TICKET_STATUSES,
  type AdminErrorCode,
  type ArchivableCollectionName,
} from '@kezek/domain';
import type { Query } from 'firebase-admin/firestore';
import type { BusinessCollections } from '../../database/collections';
import { queryDocuments } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';

type DependentQuery = [errorCode: AdminErrorCode, query: Query<{ id: string; name?: string; label?: string }>];

function listDependentQueries(
  { dishes, employees, orders, calls, windows, tickets }: BusinessCollections,
  collectionName: ArchivableCollectionName,
  id: string,
): DependentQuery[] {
  const activeDishes = dishes.where('isArchived', '==', false);

  switch (collectionName) {
    case 'categories':
      return [['used_by_dish', activeDishes.where('categoryId', '==', id)]];
    case 'stations':
      return [
        ['used_by_dish', activeDishes.where('stationId', '==', id)],
        ['used_by_employee', employees.where('stationId', '==', id)],
      ];
    case 'tables':
      return [
        ['has_open_work', orders.where('tableId', '==', id).where('isOpen', '==', true)],
        ['has_open_work', calls.where('tableId', '==', id).where('status', 'in', OPEN_CALL_STATUSES)],
      ];
    case 'queueServices':
      return [
        ['used_by_window', windows.where('isArchived', '==', false).where('serviceIds', 'array-contains', id)],
        ['has_open_work', tickets.where('serviceId', '==', id).where('status', 'in', OPEN_TICKET_STATUSES)],
      ];
    case 'windows':
      return [['has_open_work', tickets.where('windowId', '==', id).where('status', 'in', CURRENT_TICKET_STATUSES)]];
    case 'dishes':
    case 'requestTypes':
      // Orders and requests hold a copy of what they need.
      return [];
  }
}

/** Refuses a record that active records or open work depend on. */
export async function assertRecordUnused(
  context: CommandContext,
  collectionName: ArchivableCollectionName,
  id: string,
): Promise<void> {
  for (const [errorCode, query] of listDependentQueries(context.collections, collectionName, id)) {
    const [dependent] = await queryDocuments(context.transaction, query.limit(1));

    if (dependent) {
      throw new CommandError(errorCode, `Document "${dependent.id}" depends on "${id}" of "${collectionName}".`, {
        name: dependent.name ?? dependent.label ?? '',
      });
    }
  }
}
