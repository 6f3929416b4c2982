import type { ParsedInput } from '@kezek/domain';
import { assertAvailable } from '../../common/assignments';
import type { CommandContext } from '../../pipeline/context';
import { assignCourier, getDelivery } from './deliveryOrders';

export async function takeDelivery(context: CommandContext, input: ParsedInput<'takeDelivery'>): Promise<void> {
  const delivery = await getDelivery(context, input.deliveryId);

  assertAvailable({ ...delivery, assigneeId: delivery.courierId }, 'new');

  assignCourier(context, delivery.id, context.employee, 'taken');
}
