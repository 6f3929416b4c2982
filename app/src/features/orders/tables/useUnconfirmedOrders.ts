import { isUnconfirmedOrder, type Order } from '@kezek/domain';
import { useIsResponsible } from '../../../data/useIsResponsible';
import { useOpenOrders } from '../useOpenOrders';

/** The QR orders that this employee must confirm or reject. */
export function useUnconfirmedOrders(): Order[] {
  const isResponsible = useIsResponsible('orders.serve');
  return (useOpenOrders().data ?? []).filter((order) => isUnconfirmedOrder(order) && isResponsible(order));
}
