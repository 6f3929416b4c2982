import {
  CURRENT_TICKET_STATUSES,
  OPEN_CALL_STATUSES,
  OPEN_TICKET_STATUSES,
  type ArchivableCollectionName,
} from '@kezek/domain';
import type { Query } from 'firebase-admin/firestore';
import type { BusinessCollections } from '../../database/collections';

/** `nameField` is where the query's documents hold a copy of the record's name. */
type OpenWorkQuery = [nameField: 'tableLabel' | 'serviceName' | 'windowLabel', query: Query<{ id: string }>];

/** The queries for the open orders, calls and tickets that refer to record `id`. */
export function listOpenWorkQueries(
  { orders, calls, tickets }: BusinessCollections,
  collectionName: ArchivableCollectionName,
  id: string,
): OpenWorkQuery[] {
  switch (collectionName) {
    case 'tables':
      return [
        ['tableLabel', orders.where('tableId', '==', id).where('isOpen', '==', true)],
        ['tableLabel', calls.where('tableId', '==', id).where('status', 'in', OPEN_CALL_STATUSES)],
      ];
    case 'queueServices':
      return [['serviceName', tickets.where('serviceId', '==', id).where('status', 'in', OPEN_TICKET_STATUSES)]];
    case 'windows':
      return [['windowLabel', tickets.where('windowId', '==', id).where('status', 'in', CURRENT_TICKET_STATUSES)]];
    default:
      return [];
  }
}
