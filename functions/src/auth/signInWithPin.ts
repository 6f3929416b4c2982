import { CommandError, parseInput, signInInputSchema, type Employee, type SignInResult } from '@kezek/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { getBusinessCollections } from '../database/collections';
import type { Backend } from '../pipeline/context';
import { getCredentialRef } from './credentials';
import { UNMATCHABLE_PIN_HASH, verifyPin } from './pinHash';
import { createLockoutError, getSignInAttemptsRef, reserveSignInAttempt } from './signInAttempts';

async function findEmployeeByCredentials(
  firestore: Firestore,
  phone: string,
  pin: string,
): Promise<Employee | undefined> {
  const credential = (await getCredentialRef(firestore, phone).get()).data();
  const isPinCorrect = await verifyPin(pin, credential?.pinHash ?? UNMATCHABLE_PIN_HASH);
  if (!credential || !isPinCorrect) return undefined;

  const { employees } = getBusinessCollections(firestore, credential.businessId);
  return (await employees.doc(credential.employeeId).get()).data();
}

export async function signInWithPin(
  { firestore, getNowMs }: Backend,
  auth: Auth,
  data: unknown,
): Promise<SignInResult> {
  const { phone, pin } = parseInput(signInInputSchema, data);
  const nowMs = getNowMs();

  const lockedUntil = await reserveSignInAttempt(firestore, phone, nowMs);
  const employee = await findEmployeeByCredentials(firestore, phone, pin);

  if (!employee?.isActive) {
    throw lockedUntil
      ? createLockoutError(lockedUntil, nowMs)
      : new CommandError('wrong_credentials', 'The phone and pin match no active account.');
  }

  await getSignInAttemptsRef(firestore, phone).delete();
  const { id: employeeId, businessId, roles, sessionVersion } = employee;
  const customToken = await auth.createCustomToken(employeeId, { businessId, roles, sessionVersion });
  return { customToken, businessId, employeeId };
}
