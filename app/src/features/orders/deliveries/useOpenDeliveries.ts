import { OPEN_DELIVERY_STATUSES, sortDeliveries, type Delivery } from '@kezek/domain';
import { useMemo } from 'react';
import { combineQueries } from '../../../data/queries/combineQueries';
import type { QueryDescriptor } from '../../../data/queries/liveTarget';
import { useLiveQuery, type LiveQuery } from '../../../data/queries/useLiveQuery';
import { useHasPermission, useSession } from '../../../data/session/sessionContexts';
import { mergeById } from '../mergeById';

const OPEN_DELIVERIES_QUERY = {
  collection: 'deliveries',
  where: [['status', 'in', OPEN_DELIVERY_STATUSES]],
} satisfies QueryDescriptor<'deliveries'>;

function buildCourierQuery(courierId: string | null): QueryDescriptor<'deliveries'> {
  return { collection: 'deliveries', where: [...OPEN_DELIVERIES_QUERY.where, ['courierId', '==', courierId]] };
}

/** Every open delivery for a manager; the unclaimed ones and their own for a courier. */
export function useOpenDeliveries(): LiveQuery<Delivery[]> {
  const employeeId = useSession().employee.id;
  const isManager = useHasPermission('orders.manage');
  // An `in` filter never matches null, so a courier needs two queries. A manager's two share one listener.
  const unclaimed = useLiveQuery(isManager ? OPEN_DELIVERIES_QUERY : buildCourierQuery(null));
  const assigned = useLiveQuery(isManager ? OPEN_DELIVERIES_QUERY : buildCourierQuery(employeeId));

  return useMemo(
    () => combineQueries([unclaimed, assigned], (...lists) => sortDeliveries(mergeById(...lists), employeeId)),
    [unclaimed, assigned, employeeId],
  );
}
