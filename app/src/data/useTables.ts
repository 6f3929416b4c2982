import type { Table } from '@kezek/domain';
import { useLiveQuery, type LiveQuery } from './queries/useLiveQuery';

export function useTables(): LiveQuery<Table[]> {
  return useLiveQuery({ collection: 'tables', where: [['isArchived', '==', false]] });
}
