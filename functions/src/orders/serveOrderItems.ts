import {
  CommandError,
  deriveOrderState,
  listRemainingItems,
  type OrderItemStage,
  type ParsedInput,
} from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { getTableOrder } from './getTableOrder';

type ItemSelection = ParsedInput<'serveOrderItems'>;

/** Skips a selected item that a colleague has moved in the meantime, and refuses only if none is left. */
async function changeItemStages(
  context: CommandContext,
  { orderId, itemIds }: ItemSelection,
  { from, to }: { from: OrderItemStage; to: OrderItemStage },
): Promise<void> {
  const order = await getTableOrder(context, orderId);
  const selectedItems = listRemainingItems(order).filter((item) => itemIds.includes(item.id) && item.stage === from);

  if (selectedItems.length === 0) {
    throw new CommandError('status_changed', `None of itemIds has stage "${from}" in order ${orderId}.`);
  }

  const items = order.items.map((item) => (selectedItems.includes(item) ? { ...item, stage: to } : item));
  context.transaction.set(context.collections.orders.doc(orderId), deriveOrderState({ ...order, items }));
}

export function serveOrderItems(context: CommandContext, input: ItemSelection): Promise<void> {
  return changeItemStages(context, input, { from: 'ready', to: 'served' });
}

export function undoServeOrderItems(context: CommandContext, input: ItemSelection): Promise<void> {
  return changeItemStages(context, input, { from: 'served', to: 'ready' });
}
