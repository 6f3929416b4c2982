import { getThreadKey, MESSAGE_NOTIFICATION_TYPES, type Message, type ThreadReference } from '@kezek/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PhoneIcon } from '../../components/icons';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { Screen } from '../Screen';
import { useOpenContact } from '../useOpenContact';
import { MessageComposer } from './MessageComposer';
import type { MessageContent } from './messageDrafts';
import { MessageList } from './MessageList';
import { useMessages, useThread } from './threadQueries';
import { useMarkThreadRead } from './useMarkThreadRead';
import { useOutbox } from './useOutbox';

interface ConversationScreenProps extends ThreadReference {
  /** "Conversation" by default. */
  title?: string;
  /** Names the record that the conversation is about. */
  subtitle?: string;
}

/** A whole screen; each module registers it under a route of its own. */
export function ConversationScreen({ title, subtitle, ...reference }: ConversationScreenProps): ReactNode {
  const { t } = useTranslation();
  const { callPhoneNumber } = useOpenContact();
  const listRef = useRef<FlatList<Message>>(null);
  const thread = useThread(reference).data;
  const messages = useMessages(reference);
  const outbox = useOutbox(reference, messages.data);
  const clientPhone = thread?.clientPhone;
  useMarkThreadRead(thread);
  useMarkReadWhileFocused(
    ({ type, refId }) => type === MESSAGE_NOTIFICATION_TYPES[reference.threadType] && refId === reference.threadId,
  );

  function handleSend(content: MessageContent): void {
    outbox.sendMessage(content);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      title={title ?? t('conversations.title')}
      subtitle={subtitle}
      actions={
        clientPhone && (
          <IconButton
            icon={PhoneIcon}
            label={t('conversations.callClient')}
            onPress={() => callPhoneNumber(clientPhone)}
          />
        )
      }
      footer={<MessageComposer threadKey={getThreadKey(reference)} onSend={handleSend} />}
    >
      <MessageList ref={listRef} messages={messages} outbox={outbox} />
    </Screen>
  );
}
