import type { Business, Employee } from '@kezek/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useServices } from '../../services/Services';
import { useConnectivityMonitor } from '../connectivity/ConnectivityProvider';
import { useLiveTarget } from '../queries/useLiveQuery';
import type { Account } from './openAccount';
import { AccountContext, SessionContext, useAccount, useAuthentication } from './sessionContexts';
import { saveStoredSession } from './storedSession';

/** Keeps the session current, and ends it when the rules refuse the employee's own document. */
function LiveSessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const { signOut } = useAuthentication();
  const { initialSession } = useAccount();
  const businessQuery = useLiveTarget<Business | null>({ documentPath: [] });
  const employeeQuery = useLiveTarget<Employee | null>({ documentPath: ['employees', initialSession.employee.id] });

  const business = businessQuery.data ?? initialSession.business;
  const employee = employeeQuery.data ?? initialSession.employee;
  const session = useMemo(() => ({ business, employee }), [business, employee]);
  const hasEnded =
    employeeQuery.errorCode === 'permission-denied' || employee.sessionVersion > initialSession.employee.sessionVersion;

  useEffect(() => {
    if (hasEnded) signOut('session_ended');
    else void saveStoredSession(storage, session);
  }, [hasEnded, signOut, storage, session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }): ReactNode {
  const monitor = useConnectivityMonitor();

  useEffect(() => account.storedCache.startPersisting(), [account]);
  useEffect(() => () => account.listeners.stopAll(), [account]);
  useEffect(
    () =>
      monitor.store.subscribe(({ isOnline, isForeground }) => {
        if (!isOnline || !isForeground) account.listeners.markAllUnsynced();
      }),
    [monitor, account],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <LiveSessionProvider>{children}</LiveSessionProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
