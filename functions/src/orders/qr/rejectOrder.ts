import type { ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { getTableOrder } from '../getTableOrder';
import { removeUnconfirmedOrderId } from '../tables/unconfirmedOrderIds';
import { assertUnconfirmed } from './assertUnconfirmed';

export async function rejectOrder(context: CommandContext, input: ParsedInput<'rejectOrder'>): Promise<void> {
  const order = await getTableOrder(context, input.orderId);

  assertUnconfirmed(order);

  context.transaction.update(context.collections.orders.doc(order.id), {
    status: 'cancelled',
    isOpen: false,
    waiterId: context.employee.id,
  });
  removeUnconfirmedOrderId(context, order.tableId, order.id);
}
