import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { useOfflineReason } from '../data/connectivity/ConnectivityProvider';
import type { PagedLiveQuery } from '../data/queries/usePagedLiveQuery';

/** Loads the next page of `query`. Renders nothing after the last. */
export function LoadMoreButton({ query, label }: { query: PagedLiveQuery<unknown>; label: string }): ReactNode {
  const offlineReason = useOfflineReason();
  if (!query.hasMore) return null;

  return (
    <Button
      label={label}
      variant="surface"
      size="compact"
      isLoading={query.isLoadingMore}
      disabledReason={offlineReason}
      onPress={query.loadMore}
    />
  );
}
