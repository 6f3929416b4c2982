import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';
import type { DeviceService, HapticKind } from '../services/DeviceService';
import { loadFonts } from './loadFonts';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// Must run at module scope, before the first render would hide the splash screen.
void SplashScreen.preventAutoHideAsync();

export const deviceService: DeviceService = {
  languageTags: getLocales().map((locale) => locale.languageTag),
  generateId: randomUUID,
  loadFonts,
  hideSplashScreen: SplashScreen.hide,
  setNativeAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
  openUrl: Linking.openURL,
  openSettings: () => void Linking.openSettings(),

  acquireWakeLock() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" under a system prompt, while the app is still visible and running.
      if (state !== 'inactive') listener(state === 'active');
    });

    // iOS starts the whole app in the background for a geofence event.
    if (AppState.currentState === 'background') listener(false);
    return () => subscription.remove();
  },
};
