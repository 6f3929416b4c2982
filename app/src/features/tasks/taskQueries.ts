import { getCalendarDate, type Task, type TaskMirror } from '@kezek/domain';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';

/** The rules refuse to get a missing document, so it is queried. Until a sync has written it, it counts as loading. */
function useSyncedDocument<Data>(query: LiveQuery<Data[]>): LiveQuery<Data> {
  const isOnline = useIsOnline();
  const data = query.data?.[0];

  if (query.status === 'ready' && data === undefined)
    return { ...query, data, status: isOnline ? 'loading' : 'unavailable' };
  return { ...query, data };
}

export function useTaskMirror(): LiveQuery<TaskMirror> {
  const { employee } = useSession();
  return useSyncedDocument(useLiveQuery({ collection: 'taskMirrors', where: [['employeeId', '==', employee.id]] }));
}

export function useTask(taskId: string): LiveQuery<Task> {
  const { employee } = useSession();

  return useSyncedDocument(
    useLiveQuery({
      collection: 'tasks',
      where: [
        ['employeeId', '==', employee.id],
        ['externalId', '==', taskId],
      ],
    }),
  );
}

/** Due dates follow the calendar, not the business day. */
export function useCalendarDate(): string {
  return getCalendarDate(useNow(), useSession().business.timezone);
}
