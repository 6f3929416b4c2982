import {
  CommandError,
  getAssignedStationId,
  setOrderItemStage,
  type Order,
  type OrderItem,
  type OrderItemStage,
} from '@kezek/domain';
import { assertStatus } from '../../common/assignments';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { updateDeliveryReadiness } from '../deliveries/updateDeliveryReadiness';

interface StageChangeInput {
  orderId: string;
  itemId: string;
  fromStage: OrderItemStage;
}

interface StageChange {
  /** The order after the change. */
  order: Order;
  item: OrderItem;
}

function getStationItem(context: CommandContext, order: Order, itemId: string): OrderItem {
  const item = order.items.find(({ id }) => id === itemId);
  const stationId = getAssignedStationId(context);

  if (!item) {
    throw new CommandError('not_found', `Order ${order.id} has no item "${itemId}".`);
  }
  if (stationId !== null && item.stationId !== stationId) {
    throw new CommandError(
      'wrong_station',
      `Item ${itemId} has stationId "${item.stationId}", expected "${stationId}".`,
    );
  }
  return item;
}

/** Moves one line from `fromStage` to `toStage`. Returns null, and writes nothing, if it is already there. */
export async function changeItemStage(
  context: CommandContext,
  { orderId, itemId, fromStage }: StageChangeInput,
  toStage: OrderItemStage,
): Promise<StageChange | null> {
  const orderRef = context.collections.orders.doc(orderId);
  const storedOrder = await getRequiredDocument(context.transaction, orderRef);
  const item = getStationItem(context, storedOrder, itemId);

  assertStatus(storedOrder, ['sent', 'ready']);
  if (item.stage === toStage) return null;
  if (item.stage !== fromStage || item.qty === 0) {
    throw new CommandError(
      'status_changed',
      `Item ${itemId} has stage "${item.stage}" and qty ${item.qty}, expected "${fromStage}" and a qty above 0.`,
    );
  }

  const order = setOrderItemStage(storedOrder, itemId, toStage, context.nowMs);
  context.transaction.set(orderRef, order);
  if (order.source === 'delivery' && order.status !== storedOrder.status) await updateDeliveryReadiness(context, order);
  return { order, item };
}
