import type { Locale } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageSwitch } from '../../common/LanguageSwitch';
import { BackgroundGradient } from '../../components/BackgroundGradient';
import { layoutStyles } from '../../components/layoutStyles';
import { Logo } from '../../components/Logo';
import { Reveal } from '../../components/Reveal';
import { Text } from '../../components/Text';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useDeviceSettings } from '../../data/DeviceSettingsProvider';
import { GUTTER } from '../../theme/theme';
import { SignInForm } from './SignInForm';

const APP_NAME = 'Kezek';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { updateSettings } = useDeviceSettings();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [hasChosenLocale, setHasChosenLocale] = useState(false);

  function handleLocaleChange(locale: Locale): void {
    setHasChosenLocale(true);
    updateSettings({ locale });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <BackgroundGradient />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER },
        ]}
      >
        <View style={layoutStyles.row}>
          <Logo size={44} />
          <Text variant="title">{APP_NAME}</Text>
        </View>
        <Reveal style={styles.main}>
          {/* On a small phone, the greeting would push the button under the keyboard. */}
          {!isKeyboardVisible && (
            <View style={styles.greeting}>
              <Text role="heading" variant="figure">
                {t('auth.title')}
              </Text>
              <Text tone="neutral">{t('auth.subtitle')}</Text>
            </View>
          )}
          <SignInForm hasChosenLocale={hasChosenLocale} />
          <Text variant="caption" tone="neutral" isCentered style={styles.help}>
            {t('auth.help')}
          </Text>
        </Reveal>
        <LanguageSwitch onChange={handleLocaleChange} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, paddingHorizontal: GUTTER },
  main: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  greeting: { gap: 4, paddingHorizontal: 4 },
  help: { paddingHorizontal: GUTTER },
});
