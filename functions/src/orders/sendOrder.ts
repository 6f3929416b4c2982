import { CommandError, getSessionIndex, type CommandResult, type ParsedInput } from '@kezek/domain';
import { listStaffWithPermission } from '../common/notifications';
import { getNextDailyNumber, saveDailyNumber } from '../database/dailyNumbers';
import type { CommandContext } from '../pipeline/context';
import { buildOrder } from './buildOrder';
import { buildOrderItems } from './buildOrderItems';
import { sendToKitchen } from './sendToKitchen';
import { loadTableGroup } from './tables/loadTableGroup';

export async function sendOrder(
  context: CommandContext,
  { lines, sessionIndex, ...details }: ParsedInput<'sendOrder'>,
): Promise<CommandResult<'sendOrder'>> {
  const [group, items, number, kitchenStaff] = await Promise.all([
    loadTableGroup(context, details.tableId),
    buildOrderItems(context, lines),
    getNextDailyNumber(context, 'orders'),
    listStaffWithPermission(context, 'orders.cook'),
  ]);
  const table = group.tables.find(({ id }) => id === details.tableId) ?? group.root;

  if (sessionIndex !== undefined && sessionIndex < getSessionIndex(table)) {
    throw new CommandError(
      'table_session_ended',
      `Table ${table.id} has sessionIndex ${getSessionIndex(table)}, expected ${sessionIndex}.`,
    );
  }

  const order = buildOrder(context, { ...details, number, source: 'staff', items });

  sendToKitchen(context, order, group, kitchenStaff);
  saveDailyNumber(context, 'orders', number);
  return { orderId: order.id };
}
