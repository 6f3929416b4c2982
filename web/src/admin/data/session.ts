import type { FirebaseServices } from '@kezek/app/src/services/FirebaseServices';
import { hasPermission, type Business, type Employee, type SignInInput, type SignInResult } from '@kezek/domain';
import { signInWithCustomToken, signOut, type User } from 'firebase/auth';
import { doc, getDocFromServer, type Firestore, type FirestoreError } from 'firebase/firestore';
import { callFunction } from './callFunction';
import type { Session } from './contexts';

export const SESSION_QUERY_KEY = ['session'];

export type SignOutReason = 'sessionEnded' | 'notAdmin';
type SessionState = { session: Session } | { session: null; reason: SignOutReason | null };

/** Returns null for a session that has ended, which the rules report by refusing the read. */
async function fetchSession(firestore: Firestore, user: User): Promise<Session | null> {
  const { claims } = await user.getIdTokenResult();
  const businessPath = `businesses/${claims.businessId}`;

  try {
    const [business, employee] = await Promise.all([
      getDocFromServer(doc(firestore, businessPath)),
      getDocFromServer(doc(firestore, businessPath, 'employees', user.uid)),
    ]);
    return { business: business.data() as Business, employee: employee.data() as Employee };
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return null;
    throw error;
  }
}

export async function loadSessionState({ auth, firestore }: FirebaseServices): Promise<SessionState> {
  await auth.authStateReady();
  if (!auth.currentUser) return { session: null, reason: null };

  const session = await fetchSession(firestore, auth.currentUser);
  if (session && hasPermission(session, 'business.administer')) return { session };

  await signOut(auth);
  return { session: null, reason: session ? 'notAdmin' : 'sessionEnded' };
}

export async function signInWithPin({ auth, functions }: FirebaseServices, input: SignInInput): Promise<void> {
  const { customToken } = await callFunction<SignInResult>(functions, 'signIn', input);
  await signInWithCustomToken(auth, customToken);
}

/** The reload drops everything that the session had in memory. */
export async function signOutOfConsole({ auth }: FirebaseServices): Promise<void> {
  await signOut(auth);
  location.reload();
}
