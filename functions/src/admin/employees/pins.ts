import { randomInt } from 'node:crypto';
import type { Employee } from '@kezek/domain';
import { getCredentialRef } from '../../auth/credentials';
import { hashPin } from '../../auth/pinHash';
import { getSignInAttemptsRef } from '../../auth/signInAttempts';
import type { BusinessContext } from '../../pipeline/context';

const PIN_LENGTH = 6;

export function generatePin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}

/** Returns a new random PIN. Ends the employee's sessions and any sign-in lockout. */
export async function replacePin(context: BusinessContext, employee: Employee): Promise<string> {
  const { firestore, transaction, collections, business } = context;
  const pin = generatePin();
  const credential = { businessId: business.id, employeeId: employee.id, pinHash: await hashPin(pin) };

  transaction.set(getCredentialRef(firestore, employee.phone), credential);
  transaction.delete(getSignInAttemptsRef(firestore, employee.phone));
  transaction.update(collections.employees.doc(employee.id), { sessionVersion: employee.sessionVersion + 1 });
  return pin;
}
