import { getCalendarDate, type Task, type TaskMirror } from '@kezek/domain';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import type { TaskPolling } from './useTaskPolling';

/** The rules refuse to get a missing document, so it is queried. Until a sync has written it, it has that sync's status. */
function useSyncedDocument<Data>(query: LiveQuery<Data[]>, polling?: TaskPolling): LiveQuery<Data> {
  const isOnline = useIsOnline();
  const data = query.data?.[0];

  if (query.status !== 'ready' || data !== undefined) return { ...query, data };
  if (!isOnline) return { ...query, data, status: 'unavailable' };
  return { data, status: polling?.isError ? 'error' : 'loading', retry: () => void polling?.refetch() };
}

export function useTaskMirror(polling?: TaskPolling): LiveQuery<TaskMirror> {
  const { employee } = useSession();
  return useSyncedDocument(
    useLiveQuery({ collection: 'taskMirrors', where: [['employeeId', '==', employee.id]] }),
    polling,
  );
}

export function useTask(taskId: string, polling: TaskPolling): LiveQuery<Task> {
  const { employee } = useSession();

  return useSyncedDocument(
    useLiveQuery({
      collection: 'tasks',
      where: [
        ['employeeId', '==', employee.id],
        ['externalId', '==', taskId],
      ],
    }),
    polling,
  );
}

/** Due dates follow the calendar, not the business day. */
export function useCalendarDate(): string {
  return getCalendarDate(useNow(), useSession().business.timezone);
}
