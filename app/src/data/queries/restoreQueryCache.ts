import { DAY_MS } from '@kezek/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { parseStoredValue, serializeStoredValue } from '../storedValues';
import { LIVE_QUERY_KEY_PREFIX } from './liveTarget';

const MAX_CACHE_AGE_MS = 7 * DAY_MS;
// Android cannot read an entry above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;

const EMPTY_CACHE: PersistedClient = { timestamp: 0, buster: '', clientState: { mutations: [], queries: [] } };

const documentSchema = z.looseObject({});
const persistedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({
    mutations: z.tuple([]),
    queries: z.array(
      z.looseObject({
        queryHash: z.string(),
        queryKey: z.array(z.unknown()),
        state: z.looseObject({
          data: z.union([z.array(documentSchema), documentSchema, z.null()]),
          dataUpdatedAt: z.number(),
        }),
      }),
    ),
  }),
});

export interface StoredQueryCache {
  /** Saves the cache after each change. Returns a function that stops saving. */
  startPersisting(): () => void;
  remove(): Promise<void>;
}

/** Keeps the most recently updated queries that fit the age and size limits. */
function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < MAX_CACHE_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return serializeStoredValue({ ...client, clientState: { mutations: [], queries } });
}

export async function restoreQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  key: string,
): Promise<StoredQueryCache> {
  let isRemoved = false;
  const persister = createAsyncStoragePersister({
    key,
    storage: {
      // A rejected read would leave the app on its splash screen.
      getItem: (itemKey) => storage.getItem(itemKey).catch(() => null),
      removeItem: (itemKey) => storage.removeItem(itemKey),
      // Saves are throttled, so one can still be due after sign-out.
      setItem: (itemKey, value) => (isRemoved ? undefined : storage.setItem(itemKey, value)),
    },
    serialize: serializeCache,
    deserialize: (text) =>
      (parseStoredValue<unknown>(text, persistedClientSchema) as PersistedClient | undefined) ?? EMPTY_CACHE,
  });

  await persistQueryClientRestore({ queryClient, persister, maxAge: MAX_CACHE_AGE_MS });

  return {
    startPersisting: () =>
      persistQueryClientSubscribe({
        queryClient,
        persister,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ queryKey, state }) =>
            queryKey[0] === LIVE_QUERY_KEY_PREFIX && state.data !== undefined,
        },
      }),
    remove() {
      isRemoved = true;
      return storage.removeItem(key);
    },
  };
}
