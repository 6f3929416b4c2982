import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './common/CrashScreen';
import { ToastHost } from './components/ToastHost';
import { ConnectivityProvider } from './data/connectivity/ConnectivityProvider';
import { DeviceSettingsProvider, loadDeviceSettings, type DeviceSettings } from './data/DeviceSettingsProvider';
import { SessionProvider } from './data/session/SessionProvider';
import { SignInScreen } from './features/auth/SignInScreen';
import { SignedInApp } from './navigation/SignedInApp';
import { ServicesContext, type Services } from './services/Services';

export function App({ services }: { services: Services }): ReactNode {
  const [initialSettings, setInitialSettings] = useState<DeviceSettings>();

  useEffect(() => {
    void Promise.all([loadDeviceSettings(services), services.device.loadFonts()]).then(([settings]) =>
      setInitialSettings(settings),
    );
  }, [services]);

  // The splash screen is still showing.
  if (!initialSettings) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DeviceSettingsProvider initialSettings={initialSettings}>
            <StatusBar style="auto" />
            <ConnectivityProvider>
              <SessionProvider signedOutContent={<SignInScreen />} CrashComponent={CrashScreen}>
                <SignedInApp />
              </SessionProvider>
            </ConnectivityProvider>
            <ToastHost />
          </DeviceSettingsProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
