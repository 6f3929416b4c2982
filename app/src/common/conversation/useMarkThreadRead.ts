import { countUnreadMessages, type Thread } from '@kezek/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useAccount, useSession } from '../../data/session/sessionContexts';

/** While the calling screen is in view, clears the employee's unread count of `thread`. */
export function useMarkThreadRead(thread: Thread | null | undefined): void {
  const { commands } = useAccount();
  const { employee } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const canMarkRead = useIsOnline() && isFocused && isForeground;
  const unreadThread = thread && countUnreadMessages(thread, employee.id) > 0 ? thread : null;

  useEffect(() => {
    if (!canMarkRead || !unreadThread) return;

    const { threadType, threadId, messageCount } = unreadThread;
    // After a failure the thread stays unread, and the next visit or reconnect marks it.
    commands.send('markThreadRead', { threadType, threadId, sequenceNumber: messageCount }).catch(() => undefined);
  }, [commands, canMarkRead, unreadThread]);
}
