import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RefreshIcon, TrashIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../data/useFormatters';
import { MessageBubble } from './MessageBubble';
import { NotSentChip } from './NotSentChip';
import type { OutboxEntry } from './useUnsentMessages';

interface OutboxBubbleProps {
  entry: OutboxEntry;
  onRetry: () => void;
  onRemove: () => void;
}

export function OutboxBubble({ entry, onRetry, onRemove }: OutboxBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const caption = entry.status === 'sending' ? t('conversations.sending') : formatTime(entry.at);

  return (
    <>
      <MessageBubble sender="self" text={entry.text} photoIds={entry.photoIds} caption={caption} />
      {entry.status === 'failed' && (
        <View style={[layoutStyles.row, styles.failure]}>
          <NotSentChip />
          <IconButton icon={TrashIcon} label={t('common.remove')} onPress={onRemove} />
          <IconButton icon={RefreshIcon} label={t('common.retry')} isDisabled={!isOnline} onPress={onRetry} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { justifyContent: 'flex-end' } });
