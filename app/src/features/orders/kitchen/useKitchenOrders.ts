import type { Order } from '@kezek/domain';
import { useMemo } from 'react';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../../data/queries/useLiveQuery';
import { mergeById } from '../mergeById';
import { useOpenOrders } from '../useOpenOrders';

const CANCELLED_ORDER_LIMIT = 10;

/** The open orders and the latest cancelled ones, whose voided lines the board still has to flag. */
export function useKitchenOrders(): LiveQuery<Order[]> {
  const openOrders = useOpenOrders();
  const cancelledOrders = useLiveQuery({
    collection: 'orders',
    where: [['status', '==', 'cancelled']],
    orderBy: ['sentAt', 'desc'],
    limit: CANCELLED_ORDER_LIMIT,
  }).data;

  return useMemo(
    () => combineQueries([openOrders], (orders) => mergeById(orders, cancelledOrders ?? [])),
    [openOrders, cancelledOrders],
  );
}
