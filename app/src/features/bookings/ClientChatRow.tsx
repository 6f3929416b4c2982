import { countUnreadMessages, getCalendarDate, type Thread } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLastMessage } from '../../common/conversation/messageText';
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
  const name = thread.clientName ?? t('conversations.client');
  const lastMessage = formatLastMessage(t, thread, employee.id);
  const unreadCount = countUnreadMessages(thread, employee.id);
  const date = getCalendarDate(thread.lastMessageAt, business.timezone);

  return (
    <Card
      variant="row"
      accessibilityLabel={[name, unreadCount > 0 && t('common.unreadCount', { count: unreadCount }), lastMessage]
        .filter(Boolean)
        .join(', ')}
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
    </Card>
  );
});

const styles = StyleSheet.create({ status: { alignSelf: 'stretch', alignItems: 'flex-end', gap: 3, paddingTop: 4 } });
