import { getBusinessDayBounds, type Delivery } from '@kezek/domain';
import type { QueryDescriptor } from '../../../data/queries/liveTarget';
import { useLiveQuery, type LiveQuery } from '../../../data/queries/useLiveQuery';
import { useHasPermission, useSession } from '../../../data/session/sessionContexts';
import { useBusinessDate } from '../../../data/useNow';

/** The deliveries closed in this business day, newest first: all for a manager, their own for a courier. */
export function useClosedDeliveries(): LiveQuery<Delivery[]> {
  const { business, employee } = useSession();
  const isManager = useHasPermission('orders.manage');
  const { startMs } = getBusinessDayBounds(useBusinessDate(), business);
  const courierFilters: QueryDescriptor<'deliveries'>['where'] = isManager ? [] : [['courierId', '==', employee.id]];

  return useLiveQuery({
    collection: 'deliveries',
    where: [...courierFilters, ['closedAt', '>=', startMs]],
    orderBy: ['closedAt', 'desc'],
  });
}
