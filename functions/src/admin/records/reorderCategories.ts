import type { ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { assertActiveRecords } from './recordChecks';

export async function reorderCategories(
  context: CommandContext,
  { categoryIds }: ParsedInput<'reorderCategories'>,
): Promise<void> {
  await assertActiveRecords(context, 'categories', categoryIds);

  for (const [sortIndex, categoryId] of categoryIds.entries()) {
    context.transaction.update(context.collections.categories.doc(categoryId), { sortIndex });
  }
}
