import type { Category, Dish, Station } from '@kezek/domain';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';

export function useDishes(): LiveQuery<Dish[]> {
  return useLiveQuery({ collection: 'dishes', where: [['isArchived', '==', false]] });
}

/** In menu order. */
export function useCategories(): LiveQuery<Category[]> {
  return useLiveQuery({
    collection: 'categories',
    where: [['isArchived', '==', false]],
    orderBy: ['sortIndex', 'asc'],
  });
}

export function useStations(): LiveQuery<Station[]> {
  return useLiveQuery({ collection: 'stations', where: [['isArchived', '==', false]] });
}

/** For flagging order lines without loading the whole menu. */
export function useStoppedDishes(): LiveQuery<Dish[]> {
  return useLiveQuery({
    collection: 'dishes',
    where: [
      ['onStop', '==', true],
      ['isArchived', '==', false],
    ],
  });
}
