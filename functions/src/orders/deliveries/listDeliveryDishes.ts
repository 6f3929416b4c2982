import { sortByName, type Dish } from '@kezek/domain';
import { queryDocumentsUnlocked } from '../../database/documents';
import type { BusinessContext } from '../../pipeline/context';

type DeliveryDish = Pick<Dish, 'id' | 'name' | 'price' | 'categoryId' | 'allergens' | 'onStop'>;

/** Gives the platform the `dishId` values for a delivery's lines. */
export async function listDeliveryDishes(
  context: BusinessContext,
  filter: { categoryId?: string },
): Promise<{ dishes: DeliveryDish[] }> {
  const menuQuery = context.collections.dishes.where('isArchived', '==', false);
  const dishes = await queryDocumentsUnlocked(
    filter.categoryId ? menuQuery.where('categoryId', '==', filter.categoryId) : menuQuery,
  );

  return {
    dishes: sortByName(dishes).map(({ id, name, price, categoryId, allergens, onStop }) => ({
      id,
      name,
      price,
      categoryId,
      allergens,
      onStop,
    })),
  };
}
