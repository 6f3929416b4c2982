import type { Order } from '@kezek/domain';
import type { BusinessContext } from '../pipeline/context';

type OrderDetails = Pick<Order, 'number' | 'source' | 'items' | 'guestAllergy' | 'comment'> & Partial<Order>;

/** Returns a new, unsaved order: unconfirmed and with no table, unless `details` says otherwise. */
export function buildOrder(context: BusinessContext, details: OrderDetails): Order {
  return {
    id: context.collections.orders.doc().id,
    status: 'pending_confirm',
    tableId: null,
    tableLabel: null,
    tableSessionId: null,
    isOpen: true,
    isPaid: false,
    waiterId: null,
    courierId: null,
    createdAt: context.nowMs,
    sentAt: null,
    ...details,
  };
}
