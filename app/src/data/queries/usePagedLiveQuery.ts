import type { CollectionName, CollectionTypes } from '@kezek/domain';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { QueryDescriptor } from './liveTarget';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

export interface PagedLiveQuery<Item> extends LiveQuery<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface PagingState<Item> {
  descriptorHash: string;
  limit: number;
  /** Shown until the query with the raised limit answers. */
  previousItems?: Item[];
}

/** A live query whose limit grows by `pageSize` on `loadMore`, and resets when `descriptor` changes. */
export function usePagedLiveQuery<Name extends CollectionName>(
  descriptor: QueryDescriptor<Name> | null,
  pageSize: number,
): PagedLiveQuery<CollectionTypes[Name]> {
  const descriptorHash = hashKey([descriptor]);
  const firstPage: PagingState<CollectionTypes[Name]> = { descriptorHash, limit: pageSize };
  const [storedState, setStoredState] = useState(firstPage);
  const { limit, previousItems } = storedState.descriptorHash === descriptorHash ? storedState : firstPage;

  const query = useLiveQuery(descriptor && { ...descriptor, limit });
  const hasMore = query.data?.length === limit;
  const isShowingPrevious = query.data === undefined && query.status !== 'error' && previousItems !== undefined;

  function loadMore(): void {
    if (hasMore) setStoredState({ descriptorHash, limit: limit + pageSize, previousItems: query.data });
  }

  if (isShowingPrevious) {
    return {
      ...query,
      data: previousItems,
      status: 'ready',
      hasMore: true,
      isLoadingMore: query.status === 'loading',
      loadMore,
    };
  }
  return { ...query, hasMore, isLoadingMore: false, loadMore };
}
