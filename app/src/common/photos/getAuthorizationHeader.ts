import { CommandError } from '@kezek/domain';
import type { Auth } from 'firebase/auth';
import pTimeout from 'p-timeout';

const TOKEN_TIMEOUT_MS = 15_000;

async function getIdToken(auth: Auth, employeeId: string): Promise<string> {
  await auth.authStateReady();

  // An upload that was queued before a sign-out must not continue under the next employee's token.
  if (auth.currentUser?.uid !== employeeId) {
    throw new CommandError('session_ended', `Employee ${employeeId} is no longer signed in.`);
  }
  return auth.currentUser.getIdToken();
}

export async function getAuthorizationHeader(auth: Auth, employeeId: string): Promise<string> {
  return `Bearer ${await pTimeout(getIdToken(auth, employeeId), { milliseconds: TOKEN_TIMEOUT_MS })}`;
}
