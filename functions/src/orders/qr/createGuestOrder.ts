import {
  CommandError,
  listUnconfirmedOrderIds,
  MAX_UNCONFIRMED_ORDER_COUNT,
  sumQuantities,
  type GuestOrderReceipt,
  type OrderContent,
} from '@kezek/domain';
import { listStaffWithPermission, notifyStaff } from '../../common/notifications';
import { generateToken } from '../../common/secrets';
import { getNextDailyNumber, saveDailyNumber } from '../../database/dailyNumbers';
import type { GuestContext } from '../../http/routes';
import { buildOrder } from '../buildOrder';
import { buildOrderItems } from '../buildOrderItems';
import { getActiveTable } from '../tables/loadTableGroup';
import { addUnconfirmedOrderId } from '../tables/unconfirmedOrderIds';

/** The order's id is unguessable, and is the token with which the guest follows it. */
export async function createGuestOrder(
  context: GuestContext,
  { lines, guestAllergy, comment }: OrderContent,
): Promise<GuestOrderReceipt> {
  const { tableId } = context;
  if (tableId === null) throw new CommandError('table_required', 'The guestToken does not belong to a table.');

  const [table, items, number, waiters] = await Promise.all([
    getActiveTable(context, tableId),
    buildOrderItems(context, lines),
    getNextDailyNumber(context, 'orders'),
    listStaffWithPermission(context, 'orders.serve'),
  ]);

  if (listUnconfirmedOrderIds([table]).length >= MAX_UNCONFIRMED_ORDER_COUNT) {
    throw new CommandError(
      'too_many_unconfirmed_orders',
      `Table ${tableId} already has ${MAX_UNCONFIRMED_ORDER_COUNT} unconfirmed orders.`,
      { maximum: MAX_UNCONFIRMED_ORDER_COUNT },
    );
  }

  const { label: tableLabel, waiterId } = table;
  const id = generateToken();

  context.transaction.create(
    context.collections.orders.doc(id),
    buildOrder(context, { id, number, source: 'qr', tableId, tableLabel, waiterId, items, guestAllergy, comment }),
  );
  addUnconfirmedOrderId(context, tableId, id);
  saveDailyNumber(context, 'orders', number);
  notifyStaff(
    context,
    { candidates: waiters, assigneeId: waiterId },
    {
      type: 'orders.guestOrdered',
      refId: id,
      params: { tableId, tableLabel, dishCount: sumQuantities(items), hasAllergy: guestAllergy !== null },
    },
  );
  return { orderToken: id, number };
}
