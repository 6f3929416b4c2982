import { buildKitchenTickets, type KitchenStage, type KitchenTicket, type Order } from '@kezek/domain';
import { useMemo } from 'react';
import { useNow } from '../../../data/useNow';

/** Returns undefined until `orders` is loaded. */
export function useKitchenBoard(
  orders: Order[] | undefined,
  stationId: string | null,
): Record<KitchenStage, KitchenTicket[]> | undefined {
  const nowMs = useNow();

  return useMemo(
    () =>
      orders && {
        new: buildKitchenTickets(orders, { stage: 'new', stationId, nowMs }),
        cooking: buildKitchenTickets(orders, { stage: 'cooking', stationId, nowMs }),
      },
    [orders, stationId, nowMs],
  );
}
