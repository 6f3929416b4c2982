import type { Message } from '@kezek/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { MessageIcon } from '../../components/icons';
import type { PagedLiveQuery } from '../../data/queries/usePagedLiveQuery';
import { DiscardSheet } from '../forms/DiscardGuard';
import { LoadMoreButton } from '../LoadMoreButton';
import { QueryFallback } from '../QueryFallback';
import { ScrollContent, useContentPadding } from '../Screen';
import { MessageRow } from './MessageRow';
import { OutboxBubble } from './OutboxBubble';
import type { Outbox } from './useOutbox';

interface MessageListProps {
  /** Newest first. */
  messages: PagedLiveQuery<Message>;
  outbox: Outbox;
  ref: Ref<FlatList<Message>>;
}

/** Inverted, so that the newest message stays next to the composer when the keyboard opens. */
export function MessageList({ messages, outbox, ref }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const [discardedId, setDiscardedId] = useState<string>();
  const discardedEntry = outbox.entries.find(({ localId }) => localId === discardedId);

  if (!messages.data?.length && outbox.entries.length === 0) {
    return (
      <ScrollContent>
        {messages.data ? (
          <EmptyState icon={MessageIcon} title={t('conversations.emptyTitle')} text={t('conversations.emptyText')} />
        ) : (
          <QueryFallback query={messages} skeletonShape="rows" />
        )}
      </ScrollContent>
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={messages.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <MessageRow message={item} previousMessage={messages.data?.[index + 1]} />}
        ListHeaderComponent={
          <View style={styles.bubbles}>
            {outbox.entries.map((entry) => (
              <OutboxBubble
                key={entry.localId}
                entry={entry}
                onRetry={() => outbox.retryMessage(entry)}
                onRemove={() => setDiscardedId(entry.localId)}
              />
            ))}
          </View>
        }
        ListFooterComponent={<LoadMoreButton query={messages} label={t('conversations.showEarlier')} />}
        onEndReached={messages.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.bubbles, contentPadding]}
      />
      {discardedEntry && (
        <DiscardSheet
          onDiscard={() => outbox.removeMessage(discardedEntry)}
          onClose={() => setDiscardedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bubbles: { gap: 6 } });
