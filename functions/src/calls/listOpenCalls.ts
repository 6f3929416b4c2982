import { OPEN_CALL_STATUSES, type Call } from '@kezek/domain';
import { queryDocuments } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

/** With a null `tableId`, lists the open calls made from the business's own page. */
export function listOpenCalls(context: BusinessContext, tableId: string | null): Promise<Call[]> {
  const query = context.collections.calls.where('tableId', '==', tableId).where('status', 'in', OPEN_CALL_STATUSES);
  return queryDocuments(context.transaction, query);
}
