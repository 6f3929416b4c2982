import type { ReactNode } from 'react';
import type { SkeletonShape } from '../components/Skeleton';
import type { LiveQuery } from '../data/queries/useLiveQuery';
import { QueryFallback } from './QueryFallback';
import { ScrollContent } from './Screen';

interface QueryContentProps<Data> {
  query: LiveQuery<Data | null>;
  skeletonShape?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** The scrolling body of a detail screen, with every state of its query. */
export function QueryContent<Data extends object>({
  query,
  skeletonShape = 'cards',
  children,
}: QueryContentProps<Data>): ReactNode {
  return (
    <ScrollContent>
      {query.data ? children(query.data) : <QueryFallback query={query} skeletonShape={skeletonShape} />}
    </ScrollContent>
  );
}
