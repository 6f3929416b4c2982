import type { TaskAssignee } from '@kezek/domain';
import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import type { LiveQuery } from '../../data/queries/useLiveQuery';
import { useAccount } from '../../data/session/sessionContexts';
import { useTaskMirror } from './taskQueries';

/** The mirror's list of assignees, which is refreshed each time the caller mounts. */
export function useTaskAssignees(): LiveQuery<TaskAssignee[]> {
  const { commands } = useAccount();
  const isOnline = useIsOnline();
  const assignees = useTaskMirror().data?.assignees;
  const { isError, refetch } = useQuery({
    queryKey: ['syncTaskAssignees'],
    queryFn: () => commands.send('syncTaskAssignees', {}).then(() => null),
    enabled: isOnline,
  });
  const retry = (): void => void refetch();

  if (assignees) return { data: assignees, status: 'ready', retry };
  if (!isOnline) return { data: undefined, status: 'unavailable', retry };
  return { data: undefined, status: isError ? 'error' : 'loading', retry };
}
