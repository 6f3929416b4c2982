import { calculateBillTotal, CommandError, listRemainingItems, type GuestOrderProgress } from '@kezek/domain';
import type { GuestContext } from '../../http/routes';

/** Guests poll this route, so it reads outside the transaction and never delays the kitchen's writes. */
export async function getGuestOrderProgress(
  context: GuestContext,
  { orderToken }: { orderToken: string },
): Promise<GuestOrderProgress> {
  const order = (await context.collections.orders.doc(orderToken).get()).data();

  if (order?.source !== 'qr') throw new CommandError('not_found', 'No guest order has this orderToken.');

  const { number, status, isPaid, createdAt } = order;
  const items = listRemainingItems(order).map(({ name, qty, price, stage }) => ({ name, qty, price, stage }));
  return { number, status, isPaid, createdAt, items, total: calculateBillTotal(items) };
}
