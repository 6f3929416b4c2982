import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../../common/QueryFallback';
import { Screen, ScrollContent } from '../../../common/Screen';
import type { LiveQuery } from '../../../data/queries/useLiveQuery';

interface FormLoaderProps<Data> {
  title: string;
  query: LiveQuery<Data | null>;
  children: (initialData: Data) => ReactNode;
}

/** Renders a form screen with the query's first result, so that a later deletion or error does not discard the input. */
export function FormLoader<Data extends object>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const [initialData, setInitialData] = useState(query.data);
  if (!initialData && query.data) setInitialData(query.data);

  if (initialData) return children(initialData);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} skeletonShape="cards" />
      </ScrollContent>
    </Screen>
  );
}
