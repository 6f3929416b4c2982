import { getFirstReadyAt, type Order } from '@kezek/domain';
import { useIsResponsible } from '../../../data/useIsResponsible';
import { useOpenOrders } from '../useOpenOrders';

/** The table orders with ready dishes that this employee must bring out. */
export function useOrdersToServe(): Order[] {
  const isResponsible = useIsResponsible('orders.serve');

  return (useOpenOrders().data ?? []).filter((order) => {
    const readyAt = getFirstReadyAt(order);
    return (
      order.tableId !== null && readyAt !== null && isResponsible({ waiterId: order.waiterId, createdAt: readyAt })
    );
  });
}
