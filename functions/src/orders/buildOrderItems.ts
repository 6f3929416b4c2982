import { CommandError, type Dish, type OrderItem, type OrderLine } from '@kezek/domain';
import type { BusinessContext } from '../pipeline/context';

/** Prices `lines` from the menu, which is read outside the transaction. Refuses a stopped or archived dish. */
export async function buildOrderItems(context: BusinessContext, lines: readonly OrderLine[]): Promise<OrderItem[]> {
  const { firestore, collections } = context;
  const dishSnapshots = await firestore.getAll(...lines.map((line) => collections.dishes.doc(line.dishId)));

  return lines.map(({ dishId, qty, note }, index) => {
    const dish = dishSnapshots[index]?.data() as Dish | undefined;

    if (!dish) throw new CommandError('not_found', `The menu has no dish "${dishId}".`, { dishId });
    if (dish.onStop || dish.isArchived) {
      throw new CommandError('dish_unavailable', `Dish "${dishId}" is stopped or archived.`, {
        dishId,
        dishName: dish.name,
      });
    }

    return {
      id: collections.orders.doc().id,
      dishId,
      name: dish.name,
      price: dish.price,
      allergens: dish.allergens,
      stationId: dish.stationId,
      qty,
      note,
      stage: 'new',
      readyAt: null,
      voids: [],
    };
  });
}
