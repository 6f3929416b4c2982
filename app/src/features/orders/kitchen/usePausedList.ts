import { useCallback, useEffect, useState } from 'react';

/** Longer than the interval of a double tap. */
const UPDATE_PAUSE_MS = 600;

interface PausedList<Item> {
  items: Item[] | undefined;
  /** The ids passed to `handlePress` during the current pause. */
  pressedIds: string[];
  handlePress: (id: string) => void;
}

/**
 * Withholds updates to `liveItems` for a moment after each press. A press moves its row, so the second tap of a
 * double tap would otherwise act on the next row.
 */
export function usePausedList<Item>(liveItems: Item[] | undefined): PausedList<Item> {
  const [items, setItems] = useState(liveItems);
  const [pressedIds, setPressedIds] = useState<string[]>([]);

  if (pressedIds.length === 0 && items !== liveItems) setItems(liveItems);

  useEffect(() => {
    if (pressedIds.length === 0) return undefined;

    const timeout = setTimeout(() => setPressedIds([]), UPDATE_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [pressedIds]);

  const handlePress = useCallback((id: string) => setPressedIds((previousIds) => [...previousIds, id]), []);

  return { items, pressedIds, handlePress };
}
