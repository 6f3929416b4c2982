import { selectOfferedServices } from '@kezek/domain';
import { queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export async function listQueueServices({ collections }: BusinessContext): Promise<object> {
  const [services, windows] = await Promise.all([
    queryDocumentsUnlocked(collections.queueServices.where('isArchived', '==', false)),
    queryDocumentsUnlocked(collections.windows.where('isArchived', '==', false)),
  ]);
  return { services: selectOfferedServices(services, windows).map(({ id, name }) => ({ id, name })) };
}
