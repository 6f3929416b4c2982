import type { ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager } from '../../common/assignments';
import type { CommandContext } from '../../pipeline/context';
import { abortDelivery } from './abortDelivery';
import { getDeliveryOrder } from './deliveryOrders';

export async function failDelivery(context: CommandContext, input: ParsedInput<'failDelivery'>): Promise<void> {
  const deliveryOrder = await getDeliveryOrder(context, input.deliveryId);

  assertAssigneeOrManager(context, deliveryOrder.delivery.courierId);

  await abortDelivery(context, deliveryOrder, { status: 'failed', reason: input.reason });
}
