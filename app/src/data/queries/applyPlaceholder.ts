import type { LiveQuery } from './useLiveQuery';

/** Shows `placeholder`, a record from a list that is already loaded, while `query` is loading or unavailable. */
export function applyPlaceholder<Data>(
  query: LiveQuery<Data>,
  placeholder: NoInfer<Data> | undefined,
): LiveQuery<Data> {
  const isWaiting = query.status === 'loading' || query.status === 'unavailable';
  return isWaiting && placeholder !== undefined ? { ...query, status: 'ready', data: placeholder } : query;
}
