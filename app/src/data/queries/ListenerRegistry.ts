import { MINUTE_MS } from '@kezek/domain';
import { hashKey, replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import {
  doc,
  onSnapshot,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { createStore } from 'zustand';
import type { ConnectivityMonitor } from '../connectivity/ConnectivityMonitor';
import { buildFirestoreQuery, getQueryKey, LIVE_QUERY_KEY_PREFIX, type LiveTarget } from './liveTarget';

/** An unused listener stays open this long, so that reopening a screen does not read its documents again. */
const IDLE_LISTENER_TIMEOUT_MS = 10 * MINUTE_MS;

interface Listener {
  subscriberCount: number;
  idleTimeout?: ReturnType<typeof setTimeout>;
  unsubscribe: () => void;
}

/** Reuses each unchanged document by id, wherever it moved, so that memoized rows do not re-render. */
function reuseUnchangedDocuments(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) return replaceEqualDeep(previous, next);

  const previousById = new Map(previous.map((document) => [document.id, document]));
  const documents = next.map((document) => replaceEqualDeep(previousById.get(document.id), document));
  const isUnchanged =
    documents.length === previous.length && documents.every((document, index) => document === previous[index]);
  return isUnchanged ? previous : documents;
}

/** Holds one Firestore listener per target, and copies its server snapshots into the query cache. */
export class ListenerRegistry {
  /** The error that ended a listener, by target hash. */
  readonly errorCodes = createStore<Record<string, FirestoreError['code'] | undefined>>(() => ({}));
  private readonly listenersByHash = new Map<string, Listener>();
  /** The targets whose latest snapshot came from the server. */
  private readonly syncedTargetsByHash = new Map<string, LiveTarget>();
  private readonly businessRef: DocumentReference;
  private readonly queryClient: QueryClient;
  private readonly monitor: ConnectivityMonitor;

  constructor(firestore: Firestore, businessId: string, queryClient: QueryClient, monitor: ConnectivityMonitor) {
    this.businessRef = doc(firestore, 'businesses', businessId);
    this.queryClient = queryClient;
    this.monitor = monitor;
    queryClient.setQueryDefaults([LIVE_QUERY_KEY_PREFIX], { structuralSharing: reuseUnchangedDocuments });
  }

  /** Returns a function that ends this subscription. */
  subscribe(target: LiveTarget): () => void {
    const hash = hashKey([target]);
    const listener = this.listenersByHash.get(hash) ?? { subscriberCount: 0, unsubscribe: this.listen(target) };

    this.listenersByHash.set(hash, listener);
    this.restartIfFailed(target);
    listener.subscriberCount += 1;
    clearTimeout(listener.idleTimeout);

    return () => {
      listener.subscriberCount -= 1;
      if (listener.subscriberCount === 0 && this.listenersByHash.get(hash) === listener) {
        listener.idleTimeout = setTimeout(() => this.stopListener(hash), IDLE_LISTENER_TIMEOUT_MS);
      }
    };
  }

  restartIfFailed(target: LiveTarget): void {
    const hash = hashKey([target]);
    const listener = this.listenersByHash.get(hash);

    if (listener && this.errorCodes.getState()[hash]) listener.unsubscribe = this.listen(target);
  }

  /** Call when snapshots stop arriving: the phone is offline or the app is in the background. */
  markAllUnsynced(): void {
    for (const hash of this.syncedTargetsByHash.keys()) this.markUnsynced(hash);
  }

  stopAll(): void {
    for (const hash of this.listenersByHash.keys()) this.stopListener(hash);
  }

  private stopListener(hash: string): void {
    const listener = this.listenersByHash.get(hash);
    clearTimeout(listener?.idleTimeout);
    listener?.unsubscribe();
    this.listenersByHash.delete(hash);
    this.markUnsynced(hash);
  }

  /** Data was current until the latest server reply, however long ago it changed, so that becomes its `dataUpdatedAt`. */
  private markUnsynced(hash: string): void {
    const target = this.syncedTargetsByHash.get(hash);
    if (!target) return;

    this.syncedTargetsByHash.delete(hash);
    this.queryClient.setQueryData(getQueryKey(target), (data: unknown) => data, {
      updatedAt: this.monitor.lastReplyAt,
    });
  }

  private listen(target: LiveTarget): () => void {
    const hash = hashKey([target]);
    const options = { includeMetadataChanges: true };
    const handleError = (error: FirestoreError): void => this.errorCodes.setState({ [hash]: error.code });
    if (this.errorCodes.getState()[hash]) this.errorCodes.setState({ [hash]: undefined });

    if ('documentPath' in target) {
      const documentRef = doc(this.businessRef.firestore, this.businessRef.path, ...target.documentPath);
      return onSnapshot(
        documentRef,
        options,
        (snapshot) => this.publishSnapshot(target, snapshot.metadata, snapshot.data() ?? null),
        handleError,
      );
    }

    // Decoding is the costly part of a snapshot, so only changed documents are decoded.
    const documentsById = new Map<string, unknown>();
    return onSnapshot(
      buildFirestoreQuery(this.businessRef, target),
      options,
      (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') documentsById.delete(change.doc.id);
          else documentsById.set(change.doc.id, change.doc.data());
        }
        this.publishSnapshot(
          target,
          snapshot.metadata,
          snapshot.docs.map(({ id }) => documentsById.get(id)),
        );
      },
      handleError,
    );
  }

  private publishSnapshot(target: LiveTarget, metadata: SnapshotMetadata, data: unknown): void {
    const hash = hashKey([target]);
    // Offline, the first snapshot is empty with fromCache=true; publishing it would erase the stored list.
    if (metadata.fromCache) return this.markUnsynced(hash);

    // Offline, a local write also raises a snapshot, which is no evidence of a connection.
    if (!metadata.hasPendingWrites && this.monitor.store.getState().isOnline) this.monitor.reportServerReply();
    this.syncedTargetsByHash.set(hash, target);
    this.queryClient.setQueryData(getQueryKey(target), data);
  }
}
