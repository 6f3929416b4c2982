import { CommandError, listRemainingItems, type AdminErrorCode, type ArchivableCollectionName } from '@kezek/domain';
import type { Query } from 'firebase-admin/firestore';
import type { BusinessCollections } from '../../database/collections';
import { queryDocuments, queryDocumentsUnlocked } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { listOpenWorkQueries } from './listOpenWorkQueries';

type DependentQuery = [errorCode: AdminErrorCode, query: Query<{ id: string; name?: string; label?: string }>];

function listDependentQueries(
  { dishes, employees, windows }: BusinessCollections,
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
    case 'queueServices':
      return [['used_by_window', windows.where('isArchived', '==', false).where('serviceIds', 'array-contains', id)]];
    default:
      return [];
  }
}

/** An order item keeps its `stationId` after its dish is moved or archived. */
async function assertStationIdle({ collections }: CommandContext, stationId: string): Promise<void> {
  const orders = await queryDocumentsUnlocked(collections.orders.where('isOpen', '==', true));
  const items = orders.flatMap(listRemainingItems).filter((item) => item.stationId === stationId);

  if (items.some(({ stage }) => stage === 'new' || stage === 'cooking')) {
    throw new CommandError('has_open_work', `Station ${stationId} has an order item with stage "new" or "cooking".`);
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
  for (const [, query] of listOpenWorkQueries(context.collections, collectionName, id)) {
    const [openWork] = await queryDocuments(context.transaction, query.limit(1));

    if (openWork) {
      throw new CommandError(
        'has_open_work',
        `Open document "${openWork.id}" refers to "${id}" of "${collectionName}".`,
      );
    }
  }
  if (collectionName === 'stations') await assertStationIdle(context, id);
}
