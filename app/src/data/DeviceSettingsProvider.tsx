import { LOCALES, selectLocale } from '@kezek/domain';
import { createContext, use, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { createI18n } from '../i18n/createI18n';
import { useServices, type Services } from '../services/Services';
import { createTheme, ThemeContext } from '../theme/theme';
import { readStoredValue, writeStoredValue } from './storedValues';

const STORAGE_KEY = 'kezek/deviceSettings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const deviceSettingsSchema = z.object({ locale: z.enum(LOCALES), appearance: z.enum(APPEARANCES) });

/** Settings that apply before sign-in, and so belong to the phone. */
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

interface DeviceSettingsState extends DeviceSettings {
  updateSettings: (changes: Partial<DeviceSettings>) => void;
}

const DeviceSettingsContext = createContext<DeviceSettingsState | null>(null);

export async function loadDeviceSettings({ storage, device }: Services): Promise<DeviceSettings> {
  const storedSettings = await readStoredValue(storage, STORAGE_KEY, deviceSettingsSchema);
  return storedSettings ?? { locale: selectLocale(device.languageTags), appearance: 'system' };
}

/** Provides the settings, and the theme and translations that follow from them. */
export function DeviceSettingsProvider({
  initialSettings,
  children,
}: {
  initialSettings: DeviceSettings;
  children: ReactNode;
}): ReactNode {
  const { storage, device } = useServices();
  const systemScheme = useColorScheme();
  const [settings, setSettings] = useState(initialSettings);
  const { locale, appearance } = settings;
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  const theme = useMemo(() => createTheme(isDark, locale), [isDark, locale]);
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const updateSettings = useCallback(
    (changes: Partial<DeviceSettings>) => setSettings((current) => ({ ...current, ...changes })),
    [],
  );
  const state = useMemo(() => ({ ...settings, updateSettings }), [settings, updateSettings]);

  useEffect(() => device.setNativeAppearance(appearance), [device, appearance]);
  useEffect(() => void writeStoredValue(storage, STORAGE_KEY, settings), [storage, settings]);

  return (
    <DeviceSettingsContext value={state}>
      <ThemeContext value={theme}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ThemeContext>
    </DeviceSettingsContext>
  );
}

export function useDeviceSettings(): DeviceSettingsState {
  const state = use(DeviceSettingsContext);
  if (!state) throw new Error('useDeviceSettings was called outside DeviceSettingsProvider.');
  return state;
}
