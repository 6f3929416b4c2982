import { QueryClient } from '@tanstack/react-query';
import type { Services } from '../../services/Services';
import { CommandClient } from '../commands/CommandClient';
import type { ConnectivityMonitor } from '../connectivity/ConnectivityMonitor';
import { loadDraftStore, type DraftStore } from '../drafts/DraftStore';
import { ListenerRegistry } from '../queries/ListenerRegistry';
import { restoreQueryCache, type StoredQueryCache } from '../queries/restoreQueryCache';
import type { Session } from './sessionContexts';

/** Everything that the app holds for one employee. None of it is shared with the next one on the phone. */
export interface Account {
  initialSession: Session;
  queryClient: QueryClient;
  storedCache: StoredQueryCache;
  listeners: ListenerRegistry;
  commands: CommandClient;
  drafts: DraftStore;
  signOutListeners: Set<() => void>;
}

/** Reads the employee's stored cache and drafts. Makes no network request. */
export async function openAccount(
  services: Services,
  monitor: ConnectivityMonitor,
  session: Session,
): Promise<Account> {
  const keyPrefix = `kezek/employees/${session.employee.id}`;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
  const [storedCache, drafts] = await Promise.all([
    restoreQueryCache(queryClient, services.storage, `${keyPrefix}/cache`),
    loadDraftStore(services.storage, `${keyPrefix}/drafts/`),
  ]);

  return {
    initialSession: session,
    queryClient,
    storedCache,
    drafts,
    listeners: new ListenerRegistry(services.firebase.firestore, session.business.id, queryClient, monitor),
    commands: new CommandClient(services, monitor),
    signOutListeners: new Set(),
  };
}
