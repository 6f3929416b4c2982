import type { ServiceRequest } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export async function getRequestStatus(
  context: BusinessContext,
  { requestId }: { requestId: string },
): Promise<Pick<ServiceRequest, 'status' | 'assigneeName' | 'resolution' | 'dueAt' | 'doneAt'>> {
  const request = await getRequiredDocument(context.transaction, context.collections.requests.doc(requestId));
  const { status, assigneeName, resolution, dueAt, doneAt } = request;
  return { status, assigneeName, resolution, dueAt, doneAt };
}
