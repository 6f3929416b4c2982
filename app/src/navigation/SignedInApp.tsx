import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { LocationAccessProvider } from '../common/location/LocationAccessProvider';
import type { Navigator } from '../common/NotificationPresenter';
import { useSession } from '../data/session/sessionContexts';
import { usePreferences, useUpdatePreferences } from '../data/usePreferences';
import { AlertHost } from '../features/alerts';
import { useTheme } from '../theme/theme';
import { BackgroundTasks } from './BackgroundTasks';
import { createAlertNavigator } from './createAlertNavigator';
import { buildInitialState, getCurrentSection } from './lastSection';
import { RootStack, type RootStackParamList } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function SignedInApp(): ReactNode {
  const { isDark, colors } = useTheme();
  const session = useSession();
  const { lastSection } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [initialState] = useState(() => buildInitialState(session, lastSection));
  const [alertNavigator, setAlertNavigator] = useState<Navigator | null>(null);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  function handleStateChange(state: NavigationState | undefined): void {
    const section = state && getCurrentSection(state);
    if (section && section !== lastSection) updatePreferences({ lastSection: section });
  }

  return (
    <LocationAccessProvider>
      <Navigation
        ref={navigationRef}
        theme={navigationTheme}
        initialState={initialState}
        onStateChange={handleStateChange}
        onReady={() => setAlertNavigator(createAlertNavigator(navigationRef))}
      />
      <BackgroundTasks />
      {alertNavigator && <AlertHost navigator={alertNavigator} />}
    </LocationAccessProvider>
  );
}
