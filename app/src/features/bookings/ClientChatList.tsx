import { getCalendarDate } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentThreads } from '../../common/conversation/threadQueries';
import { QueryList } from '../../common/QueryList';
import { EmptyState } from '../../components/EmptyState';
import { MessagesIcon } from '../../components/icons';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { ClientChatRow } from './ClientChatRow';

export function ClientChatList(): ReactNode {
  const { t } = useTranslation();
  const threads = useRecentThreads('client');
  const today = getCalendarDate(useNow(), useSession().business.timezone);

  return (
    <QueryList
      query={threads}
      renderItem={(thread) => <ClientChatRow thread={thread} today={today} />}
      onEndReached={threads.loadMore}
      emptyState={
        <EmptyState icon={MessagesIcon} title={t('bookings.noChatsTitle')} text={t('bookings.noChatsText')} />
      }
    />
  );
}
