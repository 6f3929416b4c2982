import { PREVIOUS_KITCHEN_STAGES, type ParsedInput } from '@kezek/domain';
import { listStaffWithPermission } from '../../common/notifications';
import type { CommandContext } from '../../pipeline/context';
import { changeItemStage } from './changeItemStage';
import { notifyWaiter } from './notifyWaiter';

/** Serves both Undo and the recall of a ready line. */
export async function revertOrderItem(context: CommandContext, input: ParsedInput<'revertOrderItem'>): Promise<void> {
  const [change, waiters] = await Promise.all([
    changeItemStage(context, input, PREVIOUS_KITCHEN_STAGES[input.fromStage]),
    input.fromStage === 'ready' ? listStaffWithPermission(context, 'orders.serve') : null,
  ]);

  if (change && waiters) notifyWaiter(context, waiters, 'orders.itemRecalled', change);
}
