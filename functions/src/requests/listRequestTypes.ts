import { sortByName, type RequestType } from '@kezek/domain';
import { queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

/** Lists the types that accept new requests. */
export async function listRequestTypes(
  context: BusinessContext,
): Promise<{ requestTypes: Omit<RequestType, 'isArchived'>[] }> {
  const types = await queryDocumentsUnlocked(context.collections.requestTypes.where('isArchived', '==', false));
  return {
    requestTypes: sortByName(types).map(({ id, name, dueMinutes, fields }) => ({ id, name, dueMinutes, fields })),
  };
}
