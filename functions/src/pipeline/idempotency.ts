import { CommandError, DAY_MS } from '@kezek/domain';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { hashSha256 } from '../common/secrets';
import type { IdempotencyRecord } from '../database/collections';
import type { BusinessContext } from './context';

// A draft can wait on a phone through a holiday before it is replayed.
const IDEMPOTENCY_RECORD_TTL_MS = 30 * DAY_MS;

/**
 * Returns the result stored in `recordSnapshot`, or runs `execute` and stores its result in the same transaction.
 * `request` is the operation with its parsed input: a key reused for a different request is refused.
 */
export async function executeOnce(
  context: BusinessContext,
  recordSnapshot: DocumentSnapshot<IdempotencyRecord>,
  request: unknown,
  execute: () => Promise<unknown>,
): Promise<unknown> {
  const requestHash = hashSha256(JSON.stringify(request));
  const record = recordSnapshot.data();

  if (record && record.requestHash !== requestHash) {
    throw new CommandError('idempotency_key_reused', 'The idempotency key was already used with different input.');
  }
  if (record) return record.result;

  const result = (await execute()) ?? null;
  const expiresAt = Timestamp.fromMillis(context.nowMs + IDEMPOTENCY_RECORD_TTL_MS);
  context.transaction.set(recordSnapshot.ref, { requestHash, result, expiresAt });
  return result;
}
