import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useConnectivityMonitor } from '../connectivity/ConnectivityProvider';
import { LIVE_QUERY_KEY_PREFIX } from './liveTarget';

function findOldestUpdateInstant(queryCache: QueryCache): number | null {
  const instants = queryCache
    .findAll({ queryKey: [LIVE_QUERY_KEY_PREFIX] })
    .filter((query) => query.getObserversCount() > 0 && query.state.data !== undefined)
    .map(({ state }) => state.dataUpdatedAt);
  return instants.length > 0 ? Math.min(...instants) : null;
}

/** When the oldest data that the open screens use was last current, by the server's clock; null if there is none. */
export function useOldestDataInstant(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const { clockOffsetMs } = useConnectivityMonitor();
  // The cache also notifies during a render; `batchCalls` defers that.
  const subscribeToCache = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );

  const instant = useSyncExternalStore(subscribeToCache, () => findOldestUpdateInstant(queryCache));
  return instant === null ? null : instant + clockOffsetMs;
}
