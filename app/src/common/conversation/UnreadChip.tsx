import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageIcon } from '../../components/icons';
import { StatusChip } from '../../components/StatusChip';

/** A record's unread messages, on its row in a list. Renders nothing for 0. */
export function UnreadChip({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;

  return (
    <View accessible role="img" aria-label={t('common.unreadCount', { count })}>
      <StatusChip label={String(count)} tone="accent" icon={MessageIcon} />
    </View>
  );
}
