import type { TestBusiness } from '../fixtures/TestBusiness';

export interface SimulatorContext {
  /** The seeded business, for reading what exists. Events change it only through the HTTP API. */
  business: TestBusiness;
  /** Posts to the guest API with a random table's token. `path` is relative to the token. */
  postAsGuest: (path: string, body: object) => Promise<Record<string, unknown>>;
  /** Posts to the platform API. `path` is relative to `/api/v1`. */
  postAsPlatform: (path: string, body: object) => Promise<Record<string, unknown>>;
}

/** Plays one event, and returns a line that describes it. */
export type SimulatorEvent = (context: SimulatorContext) => Promise<string>;

export function pickRandom<Item>(items: readonly Item[]): Item {
  const item = items[Math.floor(Math.random() * items.length)];
  if (item === undefined) throw new Error('pickRandom needs a non-empty "items".');
  return item;
}
