import type { Site } from '@kezek/domain';
import { useLiveQuery, type LiveQuery } from './queries/useLiveQuery';

export function useSites(): LiveQuery<Site[]> {
  return useLiveQuery({ collection: 'sites', where: [['isArchived', '==', false]] });
}
