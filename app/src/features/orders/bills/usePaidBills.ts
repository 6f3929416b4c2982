import type { Bill } from '@kezek/domain';
import { usePagedLiveQuery, type PagedLiveQuery } from '../../../data/queries/usePagedLiveQuery';

const PAGE_SIZE = 30;

/** Newest first. Only a paid bill has a `businessDate`. */
export function usePaidBills(businessDate: string): PagedLiveQuery<Bill> {
  return usePagedLiveQuery(
    { collection: 'bills', where: [['businessDate', '==', businessDate]], orderBy: ['paidAt', 'desc'] },
    PAGE_SIZE,
  );
}
