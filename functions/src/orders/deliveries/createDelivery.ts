import { calculateBillTotal, sumQuantities, type newDeliverySchema } from '@kezek/domain';
import type { z } from 'zod';
import { listStaffWithPermission, notifyStaff } from '../../common/notifications';
import { parsePhoneNumber } from '../../common/parsePhoneNumber';
import { getNextDailyNumber, saveDailyNumber } from '../../database/dailyNumbers';
import type { BusinessContext } from '../../pipeline/context';
import { buildOrder } from '../buildOrder';
import { buildOrderItems } from '../buildOrderItems';
import { notifyStationsOfOrder } from '../notifyStations';

interface DeliveryReceipt {
  deliveryId: string;
  orderNumber: number;
  total: number;
}

/** The order goes straight to the kitchen: the platform has already confirmed it with the client. */
export async function createDelivery(
  context: BusinessContext,
  { lines, guestAllergy, comment, ...client }: z.output<typeof newDeliverySchema>,
): Promise<DeliveryReceipt> {
  const { transaction, collections, nowMs } = context;
  const clientPhone = parsePhoneNumber(client.clientPhone, context.business.country);
  const [items, orderNumber, kitchenStaff, couriers] = await Promise.all([
    buildOrderItems(context, lines),
    getNextDailyNumber(context, 'orders'),
    listStaffWithPermission(context, 'orders.cook'),
    listStaffWithPermission(context, 'orders.deliver'),
  ]);

  const total = calculateBillTotal(items);
  const order = buildOrder(context, {
    number: orderNumber,
    source: 'delivery',
    status: 'sent',
    sentAt: nowMs,
    items,
    guestAllergy,
    comment,
  });

  transaction.create(collections.orders.doc(order.id), order);
  transaction.create(collections.deliveries.doc(order.id), {
    ...client,
    id: order.id,
    orderNumber,
    status: 'new',
    isReady: false,
    total,
    clientPhone,
    courierId: null,
    courierName: null,
    createdAt: nowMs,
    closedAt: null,
    method: null,
    reason: null,
  });
  saveDailyNumber(context, 'orders', orderNumber);
  notifyStationsOfOrder(context, kitchenStaff, order);
  notifyStaff(
    context,
    { candidates: couriers, assigneeId: null },
    {
      type: 'orders.deliveryCreated',
      refId: order.id,
      params: { orderNumber, total, dishCount: sumQuantities(items) },
    },
  );
  return { deliveryId: order.id, orderNumber, total };
}
