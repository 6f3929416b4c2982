import { CommandError, isTaskSyncErrorCode, MINUTE_MS } from '@kezek/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { IdempotencyRecord } from '../database/collections';
import { executeOnce } from '../pipeline/idempotency';
import { runTaskTransaction, type TaskContext } from './taskContext';

/** The function's timeout: after it, an earlier attempt can no longer be posting. */
const LEASE_DURATION_MS = MINUTE_MS;

/** The `result` of a task command's idempotency record. */
interface Reservation {
  /** The matches that existed before the first attempt. */
  previousMatchIds: string[];
  leaseExpiresAt: number;
  postedId: string | null;
}

interface PostOperation {
  /** The command's name and input. */
  request: object;
  /** Lists the service's records that look like the one that `post` creates. */
  findMatchIds: () => Promise<string[]>;
  /** Returns the new record's id. */
  post: (matchIds: string[]) => Promise<string>;
}

/** Returns the reservation as it was before this attempt, and takes its lease if that is free. */
function reserveAttempt(
  context: TaskContext,
  recordRef: DocumentReference<IdempotencyRecord>,
  request: object,
  matchIds: string[],
): Promise<Reservation & { hasLease: boolean }> {
  return runTaskTransaction(context, async (commandContext) => {
    const { transaction, nowMs } = commandContext;
    const initialReservation: Reservation = { previousMatchIds: matchIds, leaseExpiresAt: 0, postedId: null };
    const snapshot = await transaction.get(recordRef);
    const reservation = (await executeOnce(
      commandContext,
      snapshot,
      request,
      async () => initialReservation,
    )) as Reservation;
    const hasLease = reservation.leaseExpiresAt <= nowMs;

    if (hasLease) transaction.update(recordRef, 'result.leaseExpiresAt', nowMs + LEASE_DURATION_MS);
    return { ...reservation, hasLease };
  });
}

/**
 * Creates a record once for each `commandId`, in a service that has no idempotency keys, and returns its id.
 * A replay treats a match that appeared after the first attempt as that attempt's result.
 */
export async function postOnce(context: TaskContext, { request, findMatchIds, post }: PostOperation): Promise<string> {
  const recordRef = context.collections.idempotencyRecords.doc(`${context.employee.id}_${context.commandId}`);
  const matchIds = await findMatchIds();
  const reservation = await reserveAttempt(context, recordRef, request, matchIds);
  const existingId = reservation.postedId ?? matchIds.find((id) => !reservation.previousMatchIds.includes(id));

  if (existingId !== undefined) return existingId;
  if (!reservation.hasLease) {
    throw new CommandError('timeout', `An earlier attempt of commandId "${context.commandId}" may still be running.`);
  }

  const postedId = await post(matchIds).catch(async (error: unknown) => {
    // A sync error can come from the request that reads the new record back.
    const isRefused = error instanceof CommandError && !isTaskSyncErrorCode(error.code);
    if (isRefused) await recordRef.delete();
    throw error;
  });
  await recordRef.update('result.postedId', postedId);
  return postedId;
}
