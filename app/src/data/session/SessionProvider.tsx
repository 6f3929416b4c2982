import { signOut as signOutOfFirebase } from 'firebase/auth';
import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../../services/Services';
import { useConnectivityMonitor } from '../connectivity/ConnectivityProvider';
import { useDeviceSettings } from '../DeviceSettingsProvider';
import { savePreferences } from '../usePreferences';
import { AccountProvider } from './AccountProvider';
import { openAccount, type Account } from './openAccount';
import { requestSession } from './requestSession';
import { AuthenticationContext, type Authentication, type SignOutReason } from './sessionContexts';
import { loadStoredSession, removeStoredSession } from './storedSession';

type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; account: Account };

interface SessionProviderProps {
  signedOutContent: ReactNode;
  /** Replaces the content after a render error. Resetting it loads the stored session again. */
  CrashComponent: ComponentType<FallbackProps>;
  children: ReactNode;
}

export function SessionProvider({ signedOutContent, CrashComponent, children }: SessionProviderProps): ReactNode {
  const services = useServices();
  const monitor = useConnectivityMonitor();
  const { locale: deviceLocale, updateSettings } = useDeviceSettings();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;

    void loadStoredSession(services.storage).then(async (session) => {
      setState(
        session
          ? { status: 'signedIn', account: await openAccount(services, monitor, session) }
          : { status: 'signedOut', reason: null },
      );
      services.device.hideSplashScreen();
    });
  }, [isLoading, services, monitor]);

  const authentication = useMemo<Authentication>(
    () => ({
      signOutReason: state.status === 'signedOut' ? state.reason : null,

      async signIn(input, { hasChosenLocale }) {
        const { session, preferences } = await requestSession(services.firebase, input);
        const account = await openAccount(services, monitor, session);
        const locale = hasChosenLocale ? deviceLocale : (preferences.locale ?? deviceLocale);

        monitor.reportServerReply();
        savePreferences(services.firebase.firestore, account, { ...preferences, locale });
        updateSettings({ locale });
        setState({ status: 'signedIn', account });
      },

      signOut(reason) {
        // A late error in a closed account's command must not sign the next employee out.
        if (state.status !== 'signedIn' || state.account.commands.isClosed) return;

        state.account.commands.close();
        state.account.signOutListeners.forEach((listener) => listener());
        state.account.listeners.stopAll();
        void state.account.storedCache.remove();
        void removeStoredSession(services.storage);
        void signOutOfFirebase(services.firebase.auth);
        setState({ status: 'signedOut', reason });
      },
    }),
    [services, monitor, state, deviceLocale, updateSettings],
  );

  // The cache holds the last section and the data that failed to render, so a restart from it would fail again.
  function handleRenderError(): void {
    if (state.status === 'signedIn') void state.account.storedCache.remove();
  }

  return (
    <AuthenticationContext value={authentication}>
      <ErrorBoundary
        FallbackComponent={CrashComponent}
        onError={handleRenderError}
        onReset={() => setState({ status: 'loading' })}
      >
        {state.status === 'signedOut' && signedOutContent}
        {state.status === 'signedIn' && <AccountProvider account={state.account}>{children}</AccountProvider>}
      </ErrorBoundary>
    </AuthenticationContext>
  );
}
