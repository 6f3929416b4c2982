import {
  applyItemVoid,
  CommandError,
  deriveOrderState,
  isGroupSeated,
  isUnconfirmedOrder,
  listRemainingItems,
  type ParsedInput,
} from '@kezek/domain';
import { listStaffWithPermission } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { buildItemVoid } from '../buildItemVoid';
import { notifyStationsOfVoid } from '../notifyStations';
import { loadGroupWithOrders } from './loadTableGroup';
import { deleteOpenBill, endGroupSessions } from './tableSessions';
import { clearUnconfirmedOrderIds } from './unconfirmedOrderIds';

/** Closes a table without payment. Every unpaid line is voided, so the orders record who closed it and why. */
export async function closeTable(
  context: CommandContext,
  { tableId, reason }: ParsedInput<'closeTable'>,
): Promise<void> {
  const [group, kitchenStaff] = await Promise.all([
    loadGroupWithOrders(context, tableId),
    listStaffWithPermission(context, 'orders.cook'),
  ]);

  if (!isGroupSeated(group)) throw new CommandError('status_changed', `Table ${tableId} is already free.`);

  for (const order of group.orders.filter(({ isOpen }) => isOpen)) {
    const items = order.items.map((item) =>
      item.qty > 0 ? applyItemVoid(item, buildItemVoid(context, item.qty, reason)) : item,
    );
    context.transaction.set(context.collections.orders.doc(order.id), deriveOrderState({ ...order, items }));

    if (!isUnconfirmedOrder(order)) {
      const voidedItems = listRemainingItems(order).filter((item) => item.stage !== 'served');
      notifyStationsOfVoid(context, kitchenStaff, { order, voidedItems, reason });
    }
  }
  deleteOpenBill(context, group);
  endGroupSessions(context, group);
  clearUnconfirmedOrderIds(context, group);
}
