import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundGradient } from '../components/BackgroundGradient';
import { layoutStyles } from '../components/layoutStyles';
import { ScreenHeader, type ScreenHeaderProps } from '../components/ScreenHeader';
import { GAP, GUTTER, useTheme } from '../theme/theme';
import { OfflineBanner } from './OfflineBanner';

export const TAB_BAR_HEIGHT = 62;

/** The space that scrolling content leaves at its end for the tab bar or the home indicator. */
const BottomPaddingContext = createContext(GUTTER);

interface ScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  /** Fixed under the header: tabs, search, filters. */
  toolbar?: ReactNode;
  /** Docked at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  /** A `QueryList`, `QueryContent` or `ScrollContent`; each scrolls and adds the gutters itself. */
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, offline banner, header, and keyboard avoidance. */
export function Screen({ toolbar, footer, children, ...headerProps }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = Math.max(insets.bottom, GUTTER);
  const contentBottomPadding = footer ? GAP : bottomInset + (isTab ? TAB_BAR_HEIGHT + GAP : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <BackgroundGradient />
      <View style={[styles.top, { paddingTop: Math.max(insets.top, GAP) + 6 }]}>
        <OfflineBanner />
        <ScreenHeader {...headerProps} onBack={isTab ? undefined : navigation.goBack} />
        {toolbar}
      </View>
      <View style={layoutStyles.fill}>
        <BottomPaddingContext value={contentBottomPadding}>{children}</BottomPaddingContext>
      </View>
      {isTab && (
        <LinearGradient
          colors={[`${colors.background}00`, colors.background]}
          locations={[0, 0.45]}
          style={[styles.tabBarBackdrop, { height: contentBottomPadding }]}
        />
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export function useContentPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'> {
  return { paddingHorizontal: GUTTER, paddingBottom: use(BottomPaddingContext) };
}

/** A scrolling column of cards. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, useContentPadding()]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  top: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
  content: { flexGrow: 1, gap: GAP },
  tabBarBackdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  footer: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
});
