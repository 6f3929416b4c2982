import { canReadCollection, type CollectionName, type CollectionTypes } from '@kezek/domain';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import type { FirestoreError } from 'firebase/firestore';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsOnline, useReconnectCount } from '../connectivity/ConnectivityProvider';
import { useAccount, useSession } from '../session/sessionContexts';
import { getQueryKey, type LiveTarget, type QueryDescriptor } from './liveTarget';

/** `unavailable` means offline with no stored copy. */
export type LiveStatus = 'loading' | 'ready' | 'unavailable' | 'error';

export interface LiveQuery<Data> {
  /** The latest server snapshot, possibly from an earlier run of the app. Defined exactly when `status` is `ready`. */
  data: Data | undefined;
  status: LiveStatus;
  errorCode?: FirestoreError['code'];
  retry: () => void;
}

/** Subscribes with no permission check; screens use `useLiveQuery` and `useLiveDocument`. */
export function useLiveTarget<Data>(unstableTarget: LiveTarget | null): LiveQuery<Data> {
  const { listeners } = useAccount();
  const isOnline = useIsOnline();
  const reconnectCount = useReconnectCount();

  // Callers pass a new literal on each render; its hash gives it a stable identity.
  const hash = hashKey([unstableTarget]);
  const [target] = useMemo((): [LiveTarget | null] => JSON.parse(hash), [hash]);
  const { data } = useQuery<Data>({ queryKey: getQueryKey(target), queryFn: skipToken });
  const errorCode = useStore(listeners.errorCodes, (errorCodes) => errorCodes[hash]);

  // Subscribing again after a reconnect restarts a listener that has failed.
  useEffect(() => (target ? listeners.subscribe(target) : undefined), [listeners, target, reconnectCount]);

  return useMemo(() => {
    const retry = (): void => (target ? listeners.restartIfFailed(target) : undefined);

    if (errorCode) return { data: undefined, status: 'error', errorCode, retry };
    if (data !== undefined) return { data, status: 'ready', retry };
    return { data, status: isOnline ? 'loading' : 'unavailable', retry };
  }, [listeners, target, data, errorCode, isOnline]);
}

/** Does not subscribe if `descriptor` is null or the employee may not read the collection; `data` stays undefined. */
export function useLiveQuery<Name extends CollectionName>(
  descriptor: QueryDescriptor<Name> | null,
): LiveQuery<CollectionTypes[Name][]> {
  const session = useSession();
  const isAllowed = descriptor !== null && canReadCollection(session, descriptor.collection);
  return useLiveTarget(isAllowed ? (descriptor as unknown as QueryDescriptor) : null);
}

/** `data` is null if the document does not exist. */
export function useLiveDocument<Name extends CollectionName>(
  collectionName: Name,
  id: string | null,
): LiveQuery<CollectionTypes[Name] | null> {
  const session = useSession();
  const isAllowed = id !== null && canReadCollection(session, collectionName);
  return useLiveTarget(isAllowed ? { documentPath: [collectionName, id] } : null);
}
