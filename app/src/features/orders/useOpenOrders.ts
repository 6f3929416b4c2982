import { hasAnyPermission, type Order } from '@kezek/domain';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';

/** Every open order, deliveries included, oldest first. A courier may not read them all, so none is loaded. */
export function useOpenOrders(): LiveQuery<Order[]> {
  const canReadAllOrders = hasAnyPermission(useSession(), ['orders.serve', 'orders.cook']);

  return useLiveQuery(
    canReadAllOrders ? { collection: 'orders', where: [['isOpen', '==', true]], orderBy: ['createdAt', 'asc'] } : null,
  );
}
