import type { Preferences } from '@kezek/domain';
import { doc, setDoc, type Firestore } from 'firebase/firestore';
import { useCallback } from 'react';
import { useServices } from '../services/Services';
import { getQueryKey } from './queries/liveTarget';
import { useLiveDocument } from './queries/useLiveQuery';
import type { Account } from './session/openAccount';
import { useAccount, useSession } from './session/sessionContexts';

/** Updates the cache at once, because offline `setDoc` does not resolve until the link returns. */
export function savePreferences(firestore: Firestore, account: Account, changes: Preferences): void {
  const { business, employee } = account.initialSession;
  const queryKey = getQueryKey({ documentPath: ['preferences', employee.id] });

  account.queryClient.setQueryData<Preferences>(queryKey, (preferences) => ({ ...preferences, ...changes }));
  // The rules refuse this write only after the session has ended, which AccountProvider reports.
  setDoc(doc(firestore, 'businesses', business.id, 'preferences', employee.id), changes, { merge: true }).catch(
    () => undefined,
  );
}

export function useUpdatePreferences(): (changes: Preferences) => void {
  const { firestore } = useServices().firebase;
  const account = useAccount();
  return useCallback((changes) => savePreferences(firestore, account, changes), [firestore, account]);
}

export function usePreferences(): Preferences {
  return useLiveDocument('preferences', useSession().employee.id).data ?? {};
}
