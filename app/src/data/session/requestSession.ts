import type { Business, Employee, Preferences, SignInInput, SignInResult } from '@kezek/domain';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import type { FirebaseServices } from '../../services/FirebaseServices';
import { toCommandError } from '../commands/toCommandError';
import type { Session } from './sessionContexts';

const SIGN_IN_TIMEOUT_MS = 15_000;

interface NewSession {
  session: Session;
  preferences: Preferences;
}

async function signInAndLoadSession(
  { auth, firestore, functions }: FirebaseServices,
  input: SignInInput,
): Promise<NewSession> {
  const { data } = await httpsCallable<SignInInput, SignInResult>(functions, 'signIn', { timeout: SIGN_IN_TIMEOUT_MS })(
    input,
  );
  await signInWithCustomToken(auth, data.customToken);

  const businessRef = doc(firestore, 'businesses', data.businessId);
  const [business, employee, preferences] = await Promise.all([
    getDocFromServer(businessRef),
    getDocFromServer(doc(businessRef, 'employees', data.employeeId)),
    getDocFromServer(doc(businessRef, 'preferences', data.employeeId)),
  ]);
  return {
    session: { business: business.data() as Business, employee: employee.data() as Employee },
    preferences: preferences.data() ?? {},
  };
}

/** Exchanges a phone number and PIN for a Firebase session. Rejects with a CommandError. */
export async function requestSession(firebase: FirebaseServices, input: SignInInput): Promise<NewSession> {
  try {
    return await pTimeout(signInAndLoadSession(firebase, input), { milliseconds: SIGN_IN_TIMEOUT_MS });
  } catch (error) {
    throw toCommandError(error);
  }
}
