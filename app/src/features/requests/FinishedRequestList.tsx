import { createRequestSearch } from '@kezek/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadMoreButton } from '../../common/LoadMoreButton';
import { QueryList } from '../../common/QueryList';
import { NoSearchResults } from '../../components/EmptyState';
import { combineQueries } from '../../data/queries/combineQueries';
import { useSession } from '../../data/session/sessionContexts';
import { EmptyRequestList } from './EmptyRequestList';
import { RequestCard } from './RequestCard';
import { useFinishedRequests } from './requestQueries';

interface FinishedRequestListProps {
  typeId: string | null;
  searchText: string;
}

/** Searches the pages loaded so far, and offers to load the next. */
export function FinishedRequestList({ typeId, searchText }: FinishedRequestListProps): ReactNode {
  const { t } = useTranslation();
  const { country } = useSession().business;
  const requests = useFinishedRequests(typeId);
  const searchRequests = useMemo(() => createRequestSearch(requests.data ?? [], country), [requests.data, country]);
  const isSearching = searchText.trim() !== '';

  const searchOlderButton = isSearching ? (
    <LoadMoreButton query={requests} label={t('requests.searchOlder')} />
  ) : undefined;

  return (
    <QueryList
      query={combineQueries([requests], () => searchRequests(searchText))}
      skeletonShape="cards"
      renderItem={(request) => <RequestCard request={request} />}
      emptyState={
        isSearching ? <NoSearchResults>{searchOlderButton}</NoSearchResults> : <EmptyRequestList tab="done" />
      }
      footer={searchOlderButton}
      onEndReached={isSearching ? undefined : requests.loadMore}
    />
  );
}
