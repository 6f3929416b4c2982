import { countUnreadMessages, getCalendarDate, type Thread } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLastMessage, formatThreadLabel } from '../../common/conversation/messageText';
import { NotSentChip } from '../../common/conversation/NotSentChip';
import { useHasFailedMessage } from '../../common/conversation/useUnsentMessages';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';

interface ClientChatRowProps {
  thread: Thread;
  /** Today's calendar date. */
  today: string;
}

export const ClientChatRow = memo(function ClientChatRow({ thread, today }: ClientChatRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { business, employee } = useSession();
  const navigation = useNavigation();
  const hasFailedMessage = useHasFailedMessage(thread);
  const name = thread.clientName ?? t('conversations.client');
  const lastMessage = formatLastMessage(t, thread, employee.id);
  const unreadCount = countUnreadMessages(thread, employee.id);
  const date = getCalendarDate(thread.lastMessageAt, business.timezone);

  return (
    <Card
      variant="row"
      accessibilityLabel={`${formatThreadLabel(t, name, { unreadCount, hasFailedMessage })}, ${lastMessage}`}
      onPress={() => navigation.navigate('ClientChat', { clientId: thread.threadId })}
    >
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={lastMessage}
        maxLineCount={1}
        trailing={
          <View style={styles.status}>
            <Text variant="small" tone="neutral" isTabular>
              {date === today ? formatTime(thread.lastMessageAt) : formatDate(date, 'short')}
            </Text>
            <Badge count={unreadCount} />
          </View>
        }
      />
      {hasFailedMessage && <NotSentChip />}
    </Card>
  );
});

const styles = StyleSheet.create({ status: { alignSelf: 'stretch', alignItems: 'flex-end', gap: 3, paddingTop: 4 } });
