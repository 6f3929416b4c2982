import { applyItemVoid, canVoidItem, CommandError, deriveOrderState, type ParsedInput } from '@kezek/domain';
import { assertStatus } from '../common/assignments';
import { listStaffWithPermission } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';
import { buildItemVoid } from './buildItemVoid';
import { getTableOrder } from './getTableOrder';
import { notifyStationsOfVoid } from './notifyStations';

/** Keeps an order below Firestore's document size limit. */
const MAX_ORDER_VOID_COUNT = 200;

export async function voidOrderItem(context: CommandContext, input: ParsedInput<'voidOrderItem'>): Promise<void> {
  const { orderId, itemId, qty, reason } = input;
  const [order, kitchenStaff] = await Promise.all([
    getTableOrder(context, orderId),
    listStaffWithPermission(context, 'orders.cook'),
  ]);
  const item = order.items.find(({ id }) => id === itemId);

  assertStatus(order, ['sent', 'ready', 'served']);
  if (order.isPaid) throw new CommandError('bill_paid', `Order ${orderId} is paid.`);
  if (!item) throw new CommandError('not_found', `Order ${orderId} has no item "${itemId}".`);
  if (qty > item.qty) throw new CommandError('status_changed', `qty ${qty} exceeds the remaining ${item.qty}.`);
  if (!canVoidItem(context, item)) {
    throw new CommandError('void_needs_manager', `Item ${itemId} has stage "${item.stage}", expected "new".`);
  }
  if (order.items.flatMap(({ voids }) => voids).length >= MAX_ORDER_VOID_COUNT) {
    throw new CommandError('input_too_large', `Order ${orderId} already has ${MAX_ORDER_VOID_COUNT} voids.`, {
      maximum: MAX_ORDER_VOID_COUNT,
    });
  }

  const voidedItem = applyItemVoid(item, buildItemVoid(context, qty, reason));
  const items = order.items.map((candidate) => (candidate === item ? voidedItem : candidate));

  context.transaction.set(context.collections.orders.doc(orderId), deriveOrderState({ ...order, items }));
  notifyStationsOfVoid(context, kitchenStaff, { order, voidedItems: [{ ...item, qty }], reason });
}
