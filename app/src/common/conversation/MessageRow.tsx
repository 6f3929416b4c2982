import { getCalendarDate, type Message } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { GAP } from '../../theme/theme';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  message: Message;
  previousMessage: Message | undefined;
}

/** A delivered message, below its day's title if it is the first of that day. */
export const MessageRow = memo(function MessageRow({ message, previousMessage }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { business, employee } = useSession();
  const date = getCalendarDate(message.at, business.timezone);
  const isFirstOfDay = !previousMessage || getCalendarDate(previousMessage.at, business.timezone) !== date;
  const isOwn = message.authorId === employee.id;
  const isAuthorShown = !isOwn && (isFirstOfDay || previousMessage.authorId !== message.authorId);
  const otherSender = message.authorId === null ? 'client' : 'colleague';

  return (
    <View>
      {isFirstOfDay && (
        <Text role="heading" variant="label" tone="neutral" isCentered style={styles.day}>
          {formatDay(date)}
        </Text>
      )}
      <MessageBubble
        sender={isOwn ? 'self' : otherSender}
        authorName={isAuthorShown ? (message.authorName ?? t('conversations.client')) : undefined}
        text={message.text}
        photoIds={message.photoIds}
        caption={formatTime(message.at)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ day: { paddingVertical: GAP } });
