import type { FirebaseServices } from '@kezek/app/src/services/FirebaseServices';
import type { Business, Employee } from '@kezek/domain';
import { createContext, use } from 'react';

export interface Session {
  business: Business;
  employee: Employee;
}

export const FirebaseContext = createContext<FirebaseServices | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useFirebase(): FirebaseServices {
  const firebase = use(FirebaseContext);
  if (!firebase) throw new Error('useFirebase must be called inside FirebaseContext.');
  return firebase;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionGate.');
  return session;
}
