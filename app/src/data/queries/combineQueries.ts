import type { LiveQuery, LiveStatus } from './useLiveQuery';

const STATUS_PRIORITY: LiveStatus[] = ['error', 'unavailable', 'loading'];

/** Derives one query from one or more: ready when all are. Wrap the call in `useMemo` if `deriveData` is costly. */
export function combineQueries<Inputs extends unknown[], Data>(
  queries: [...{ [Index in keyof Inputs]: LiveQuery<Inputs[Index]> }],
  deriveData: (...inputs: NoInfer<Inputs>) => Data,
): LiveQuery<Data> {
  const status = STATUS_PRIORITY.find((candidate) => queries.some((query) => query.status === candidate)) ?? 'ready';

  return {
    status,
    data: status === 'ready' ? deriveData(...(queries.map((query) => query.data) as Inputs)) : undefined,
    retry: () => queries.forEach((query) => query.retry()),
  };
}
