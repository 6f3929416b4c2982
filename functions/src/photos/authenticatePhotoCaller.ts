import type { Business, Employee } from '@kezek/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { authenticateApiKey } from '../http/apiKeys';
import { loadCaller, parseSessionClaims } from '../pipeline/authorization';

/** An API key has two. */
const ID_TOKEN_SEGMENT_COUNT = 3;

/** Accepts an employee's ID token or the platform's API key; `employee` is absent for the key. */
export async function authenticatePhotoCaller(
  firestore: Firestore,
  auth: Auth,
  bearerToken: string,
): Promise<{ business: Business; employee?: Employee }> {
  if (bearerToken.split('.').length !== ID_TOKEN_SEGMENT_COUNT) {
    return { business: await authenticateApiKey(firestore, bearerToken) };
  }

  const token = await auth.verifyIdToken(bearerToken).catch(() => undefined);
  return loadCaller(firestore, parseSessionClaims(token));
}
