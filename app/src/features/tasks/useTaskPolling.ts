import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsForeground, useIsOnline, useReconnectCount } from '../../data/connectivity/ConnectivityProvider';
import { useAccount, useHasPermission } from '../../data/session/sessionContexts';

const SCREEN_POLL_INTERVAL_MS = 30_000;

export type TaskPolling = Pick<UseQueryResult, 'refetch' | 'isFetching' | 'isError'>;

interface TaskPollingOptions {
  isEnabled?: boolean;
  /** The task whose details are refreshed along with the list. */
  taskId?: string | null;
  intervalMs?: number;
}

/**
 * Has the server refresh the mirror: at once, at each interval, on reconnecting and on returning to the foreground.
 * The mirror's listener delivers the result, or the reason for a failure.
 */
export function useTaskPolling({
  isEnabled = true,
  taskId = null,
  intervalMs = SCREEN_POLL_INTERVAL_MS,
}: TaskPollingOptions): TaskPolling {
  const { commands } = useAccount();
  const canWork = useHasPermission('tasks.work');
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const reconnectCount = useReconnectCount();

  return useQuery({
    // A request from before a reconnect may still be pending, and must not suppress a new one.
    queryKey: ['syncTasks', taskId, reconnectCount],
    queryFn: () => commands.send('syncTasks', { taskId }).then(() => null),
    enabled: isEnabled && canWork && isOnline && isForeground,
    refetchInterval: intervalMs,
    gcTime: 0,
  });
}
