import type { Order } from '@kezek/domain';
import { useCallback, useEffect, useState } from 'react';

/** Longer than the interval of a double tap. */
const UPDATE_PAUSE_MS = 600;

interface PausedOrders {
  orders: Order[] | undefined;
  /** The items pressed during the current pause, by order id. */
  pressedItemIds: Record<string, string[] | undefined>;
  handleItemPress: (orderId: string, itemId: string) => void;
}

/**
 * Withholds updates to `liveOrders` for a moment after each press. Otherwise the next dish would move under the
 * cook's finger, and the second tap of a double tap would advance it.
 */
export function usePausedOrders(liveOrders: Order[] | undefined): PausedOrders {
  const [orders, setOrders] = useState(liveOrders);
  const [pressedItemIds, setPressedItemIds] = useState<PausedOrders['pressedItemIds']>({});
  const isPaused = Object.keys(pressedItemIds).length > 0;

  if (!isPaused && orders !== liveOrders) setOrders(liveOrders);

  useEffect(() => {
    if (!isPaused) return undefined;

    const timeout = setTimeout(() => setPressedItemIds({}), UPDATE_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [isPaused, pressedItemIds]);

  const handleItemPress = useCallback((orderId: string, itemId: string) => {
    setPressedItemIds((previous) => ({ ...previous, [orderId]: [...(previous[orderId] ?? []), itemId] }));
  }, []);

  return { orders, pressedItemIds, handleItemPress };
}
