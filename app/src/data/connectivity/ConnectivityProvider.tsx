import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { ConnectivityMonitor } from './ConnectivityMonitor';

const ConnectivityContext = createContext<ConnectivityMonitor | null>(null);

export function ConnectivityProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [monitor] = useState(() => new ConnectivityMonitor(services));

  useEffect(() => monitor.start(), [monitor]);

  return <ConnectivityContext value={monitor}>{children}</ConnectivityContext>;
}

export function useConnectivityMonitor(): ConnectivityMonitor {
  const monitor = use(ConnectivityContext);
  if (!monitor) throw new Error('useConnectivityMonitor was called outside ConnectivityProvider.');
  return monitor;
}

export function useIsOnline(): boolean {
  return useStore(useConnectivityMonitor().store, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useConnectivityMonitor().store, (state) => state.isForeground);
}

/** Changes after each outage, change of network and return to the foreground. */
export function useReconnectCount(): number {
  return useStore(useConnectivityMonitor().store, (state) => state.reconnectCount);
}

/** "No connection" while offline, for a control's `disabledReason`. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('errors.no_connection');
}
