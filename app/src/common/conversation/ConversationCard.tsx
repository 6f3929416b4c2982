import { countUnreadMessages, type ThreadReference } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { MessageIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../data/session/sessionContexts';
import { formatLastMessage, formatThreadLabel } from './messageText';
import { NotSentChip } from './NotSentChip';
import { useThread } from './threadQueries';
import { useHasFailedMessage } from './useUnsentMessages';

/** A record's last message and unread count, on its detail screen. */
export function ConversationCard({ onPress, ...reference }: ThreadReference & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const thread = useThread(reference).data;
  const hasFailedMessage = useHasFailedMessage(reference);
  const title = t('conversations.title');
  const unreadCount = thread ? countUnreadMessages(thread, employee.id) : 0;
  const emptyText = thread === null ? t('conversations.emptyTitle') : undefined;
  const subtitle = thread ? formatLastMessage(t, thread, employee.id) : emptyText;

  return (
    <Card
      variant="row"
      accessibilityLabel={formatThreadLabel(t, title, { unreadCount, hasFailedMessage })}
      onPress={onPress}
    >
      <ListRow
        icon={MessageIcon}
        title={title}
        subtitle={subtitle}
        maxLineCount={1}
        hasChevron={unreadCount === 0}
        trailing={<Badge count={unreadCount} />}
      />
      {hasFailedMessage && <NotSentChip />}
    </Card>
  );
}
