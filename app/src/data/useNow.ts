import { getBusinessDate } from '@kezek/domain';
import { useEffect, useState } from 'react';
import { useConnectivityMonitor } from './connectivity/ConnectivityProvider';
import { useSession } from './session/sessionContexts';

const DEFAULT_INTERVAL_MS = 15_000;

/** The server's time in epoch milliseconds, refreshed every `intervalMs` and on a return to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const monitor = useConnectivityMonitor();
  const [nowMs, setNowMs] = useState(() => monitor.getServerNowMs());

  useEffect(() => {
    const refreshNow = (): void => setNowMs(monitor.getServerNowMs());
    const interval = setInterval(refreshNow, intervalMs);
    const unsubscribe = monitor.store.subscribe(refreshNow);

    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [monitor, intervalMs]);

  return nowMs;
}

export function useBusinessDate(): string {
  return getBusinessDate(useNow(), useSession().business);
}
