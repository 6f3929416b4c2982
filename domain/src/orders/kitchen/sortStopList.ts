import { sortByName } from '../../core';
import type { Dish } from '../menu';

/** Stopped dishes first; each part by name. */
export function sortStopList(dishes: readonly Dish[]): Dish[] {
  const sortedDishes = sortByName(dishes);
  return [...sortedDishes.filter((dish) => dish.onStop), ...sortedDishes.filter((dish) => !dish.onStop)];
}
