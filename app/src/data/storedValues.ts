import { z } from 'zod';
import type { KeyValueStorage } from '../services/KeyValueStorage';

/** The version of everything that the app stores on the phone. Raising it needs a migration of drafts. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

/** Returns undefined if `text` is absent, corrupt, or does not match `schema`. */
export function parseStoredValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text ?? '')).value);
  } catch {
    return undefined;
  }
}

export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return parseStoredValue(await storage.getItem(key), schema);
}

export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, serializeStoredValue(value));
}
