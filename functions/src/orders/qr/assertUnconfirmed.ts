import { CommandError, type Order } from '@kezek/domain';
import { assertStatus } from '../../common/assignments';

export function assertUnconfirmed(order: Order): void {
  if (order.sentAt !== null) {
    throw new CommandError('already_taken', `Order ${order.id} was already confirmed by employee ${order.waiterId}.`);
  }
  assertStatus(order, ['pending_confirm']);
}
