import {
  CommandError,
  MAX_NOTE_LENGTH,
  MAX_ORDER_LINE_QTY,
  MAX_ORDER_NOTE_LENGTH,
  sortRecords,
  type GuestMenu,
} from '@kezek/domain';
import { queryDocumentsUnlocked } from '../database/documents';
import type { GuestContext } from '../http/routes';

export async function getGuestMenu({ collections, tableId }: GuestContext): Promise<GuestMenu> {
  if (!tableId) throw new CommandError('table_required', "The menu needs a table's guestToken.");

  const [categories, dishes] = await Promise.all([
    queryDocumentsUnlocked(collections.categories.where('isArchived', '==', false)),
    queryDocumentsUnlocked(collections.dishes.where('isArchived', '==', false)),
  ]);
  const sections = sortRecords(categories).map((category) => ({
    id: category.id,
    name: category.name,
    dishes: sortRecords(dishes.filter((dish) => dish.categoryId === category.id)).map(
      ({ id, name, price, allergens, onStop }) => ({ id, name, price, allergens, isSoldOut: onStop }),
    ),
  }));

  return {
    sections: sections.filter((section) => section.dishes.length > 0),
    limits: { maxQty: MAX_ORDER_LINE_QTY, maxAllergyLength: MAX_ORDER_NOTE_LENGTH, maxCommentLength: MAX_NOTE_LENGTH },
  };
}
