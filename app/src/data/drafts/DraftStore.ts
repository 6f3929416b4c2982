import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { parseStoredValue, writeStoredValue } from '../storedValues';

/** Declare each kind once, at module scope. A later release must still parse what `schema` accepts today. */
export interface DraftKind<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

export type DraftsById<Value> = Readonly<Record<string, Value>>;

/** One employee's unsent work: read from memory, and written to storage at every change. */
export class DraftStore {
  private readonly storesByKindName = new Map<string, StoreApi<DraftsById<unknown>>>();
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly initialEntries: [key: string, text: string | null][];

  constructor(storage: KeyValueStorage, keyPrefix: string, initialEntries: [string, string | null][]) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
    this.initialEntries = initialEntries;
  }

  getStore<Value>(kind: DraftKind<Value>): StoreApi<DraftsById<Value>> {
    const store =
      this.storesByKindName.get(kind.name) ?? createStore<DraftsById<unknown>>(() => this.parseInitialDrafts(kind));
    this.storesByKindName.set(kind.name, store);
    return store as StoreApi<DraftsById<Value>>;
  }

  /** An undefined `value` removes the draft. */
  saveDraft<Value>(kind: DraftKind<Value>, id: string, value: Value | undefined): Promise<void> {
    const store = this.getStore(kind);
    const key = `${this.keyPrefix}${kind.name}/${id}`;
    const drafts = { ...store.getState() };

    if (value === undefined) delete drafts[id];
    else drafts[id] = value;

    store.setState(drafts, true);
    return value === undefined ? this.storage.removeItem(key) : writeStoredValue(this.storage, key, value);
  }

  private parseInitialDrafts<Value>(kind: DraftKind<Value>): DraftsById<Value> {
    const kindPrefix = `${this.keyPrefix}${kind.name}/`;
    const entries = this.initialEntries
      .filter(([key]) => key.startsWith(kindPrefix))
      .map(([key, text]) => [key.slice(kindPrefix.length), parseStoredValue(text, kind.schema)])
      .filter(([, value]) => value !== undefined);
    return Object.fromEntries(entries);
  }
}

export async function loadDraftStore(storage: KeyValueStorage, keyPrefix: string): Promise<DraftStore> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await Promise.all(
    keys.map(async (key): Promise<[string, string | null]> => [key, await storage.getItem(key)]),
  );
  return new DraftStore(storage, keyPrefix, entries);
}
