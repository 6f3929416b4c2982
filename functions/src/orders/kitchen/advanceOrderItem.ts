import { NEXT_KITCHEN_STAGES, type ParsedInput } from '@kezek/domain';
import { listStaffWithPermission } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { changeItemStage } from './changeItemStage';
import { notifyWaiter } from './notifyWaiter';

export async function advanceOrderItem(context: CommandContext, input: ParsedInput<'advanceOrderItem'>): Promise<void> {
  const toStage = NEXT_KITCHEN_STAGES[input.fromStage];
  const [change, waiters] = await Promise.all([
    changeItemStage(context, input, toStage),
    toStage === 'ready' ? listStaffWithPermission(context, 'orders.serve') : null,
  ]);

  if (change && waiters) notifyWaiter(context, waiters, 'orders.itemReady', change);
}
