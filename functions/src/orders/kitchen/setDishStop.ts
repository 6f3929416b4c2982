import type { ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';

export async function setDishStop(
  context: CommandContext,
  { dishId, onStop }: ParsedInput<'setDishStop'>,
): Promise<void> {
  const dishRef = context.collections.dishes.doc(dishId);
  const dish = await getRequiredDocument(context.transaction, dishRef);

  if (dish.onStop === onStop) return;

  context.transaction.update(dishRef, {
    onStop,
    stoppedByName: onStop ? context.employee.name : null,
    stoppedAt: onStop ? context.nowMs : null,
  });
}
