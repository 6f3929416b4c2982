import { countUnreadMessages, type ThreadReference } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageIcon } from '../../components/icons';
import { StatusChip } from '../../components/StatusChip';
import { useSession } from '../../data/session/sessionContexts';
import { NotSentChip } from './NotSentChip';
import { useThread } from './threadQueries';
import { useHasFailedMessage } from './useUnsentMessages';

/** A record's unread and failed messages, on its row. Only the rows that a list renders listen to their threads. */
export function ConversationChips(reference: ThreadReference): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const thread = useThread(reference).data;
  const hasFailedMessage = useHasFailedMessage(reference);
  const unreadCount = thread ? countUnreadMessages(thread, employee.id) : 0;

  return (
    <>
      {unreadCount > 0 && (
        <View accessible role="img" aria-label={t('common.unreadCount', { count: unreadCount })}>
          <StatusChip label={String(unreadCount)} tone="accent" icon={MessageIcon} />
        </View>
      )}
      {hasFailedMessage && <NotSentChip />}
    </>
  );
}
