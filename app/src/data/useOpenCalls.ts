import { OPEN_CALL_STATUSES, type Call } from '@kezek/domain';
import { useLiveQuery, type LiveQuery } from './queries/useLiveQuery';

/** Queued and taken calls, oldest first. */
export function useOpenCalls(): LiveQuery<Call[]> {
  return useLiveQuery({
    collection: 'calls',
    where: [['status', 'in', OPEN_CALL_STATUSES]],
    orderBy: ['createdAt', 'asc'],
  });
}
