import { hasPermission, type Business, type Employee, type Permission, type SignInInput } from '@kezek/domain';
import { createContext, use, useEffect } from 'react';
import type { Account } from './openAccount';

export interface Session {
  business: Business;
  employee: Employee;
}

export type SignOutReason = 'user_request' | 'session_ended';

export interface Authentication {
  /** Why the previous session ended; null before the first one. */
  signOutReason: SignOutReason | null;
  /** Rejects with a CommandError. */
  signIn: (input: SignInInput, options: { hasChosenLocale: boolean }) => Promise<void>;
  signOut: (reason: SignOutReason) => void;
}

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const AuthenticationContext = createContext<Authentication | null>(null);

/** The signed-in employee and their business, kept current by listeners. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called with no signed-in employee.');
  return session;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called with no signed-in employee.');
  return account;
}

export function useAuthentication(): Authentication {
  const authentication = use(AuthenticationContext);
  if (!authentication) throw new Error('useAuthentication was called outside SessionProvider.');
  return authentication;
}

export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useSession(), permission);
}

/** Calls `listener` at sign-out, to remove what would outlive the app: reminders and geofences. */
export function useSignOutListener(listener: () => void): void {
  const { signOutListeners } = useAccount();

  useEffect(() => {
    signOutListeners.add(listener);
    return () => void signOutListeners.delete(listener);
  }, [signOutListeners, listener]);
}
