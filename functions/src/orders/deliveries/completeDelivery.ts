import { buildOrderBillLines, deriveOrderState, getBusinessDate, type Bill, type ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus } from '../../common/assignments';
import type { CommandContext } from '../../pipeline/context';
import { recordSale } from '../analytics/recordSale';
import { getDeliveryOrder, updateDelivery } from './deliveryOrders';

/** Writes a paid bill. The sale is credited to the courier, even when a manager records it. */
export async function completeDelivery(
  context: CommandContext,
  { deliveryId, method }: ParsedInput<'completeDelivery'>,
): Promise<void> {
  const { transaction, collections, employee, nowMs } = context;
  const { delivery, order } = await getDeliveryOrder(context, deliveryId);

  assertStatus(delivery, ['picked_up']);
  assertAssigneeOrManager(context, delivery.courierId);

  const courier = { id: delivery.courierId ?? employee.id, name: delivery.courierName ?? employee.name };
  const billRef = collections.bills.doc();
  const paidBill: Bill = {
    id: billRef.id,
    tableIds: [],
    tableLabels: [],
    orderIds: [order.id],
    lines: buildOrderBillLines(order, courier),
    total: delivery.total,
    status: 'paid',
    method,
    createdAt: nowMs,
    paidAt: nowMs,
    paidByName: employee.name,
    businessDate: getBusinessDate(nowMs, context.business),
  };

  transaction.create(billRef, paidBill);
  transaction.set(collections.orders.doc(order.id), deriveOrderState({ ...order, isPaid: true }));
  updateDelivery(context, deliveryId, { status: 'delivered', method, closedAt: nowMs });
  recordSale(context, paidBill);
}
