import { CommandError, DAY_MS, MAX_SIGN_IN_FAILURE_COUNT, SIGN_IN_LOCKOUT_MS } from '@kezek/domain';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { Expiring } from '../database/collections';
import { getOptionalDocument } from '../database/documents';

interface SignInAttempts extends Expiring {
  attemptCount: number;
  lockedUntil: number | null;
}

export function getSignInAttemptsRef(firestore: Firestore, phone: string): DocumentReference<SignInAttempts> {
  return firestore.collection('signInAttempts').doc(phone) as DocumentReference<SignInAttempts>;
}

/** `remainingMs` lets a phone with a wrong clock show the right countdown. */
export function createLockoutError(lockedUntil: number, nowMs: number): CommandError {
  return new CommandError('account_locked', `Sign-in is locked until ${new Date(lockedUntil).toISOString()}.`, {
    lockedUntil,
    remainingMs: lockedUntil - nowMs,
  });
}

/**
 * Counts an attempt as failed before its PIN is checked, so that parallel guesses cannot exceed the limit.
 * Returns the end of the lockout that this attempt starts if it fails, or null.
 */
export function reserveSignInAttempt(firestore: Firestore, phone: string, nowMs: number): Promise<number | null> {
  const attemptsRef = getSignInAttemptsRef(firestore, phone);

  return firestore.runTransaction(async (transaction) => {
    const attempts = await getOptionalDocument(transaction, attemptsRef);

    if (attempts?.lockedUntil && attempts.lockedUntil > nowMs) {
      throw createLockoutError(attempts.lockedUntil, nowMs);
    }

    const attemptCount = attempts && !attempts.lockedUntil ? attempts.attemptCount + 1 : 1;
    const lockedUntil = attemptCount >= MAX_SIGN_IN_FAILURE_COUNT ? nowMs + SIGN_IN_LOCKOUT_MS : null;
    transaction.set(attemptsRef, { attemptCount, lockedUntil, expiresAt: Timestamp.fromMillis(nowMs + DAY_MS) });
    return lockedUntil;
  });
}
