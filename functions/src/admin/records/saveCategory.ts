import type { ParsedInput } from '@kezek/domain';
import { queryDocumentsUnlocked } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { saveRecord } from './saveRecord';

/** A new category goes to the end of the menu. */
export async function saveCategory(
  context: CommandContext,
  input: ParsedInput<'saveCategory'>,
): Promise<{ id: string }> {
  const lastCategoryQuery = context.collections.categories.orderBy('sortIndex', 'desc').limit(1);
  const [lastCategory] = await queryDocumentsUnlocked(lastCategoryQuery);
  return saveRecord(context, 'categories', input, { sortIndex: lastCategory ? lastCategory.sortIndex + 1 : 0 });
}
