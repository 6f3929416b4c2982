import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, GAP, GUTTER } from '../theme/theme';
import { useSpringValue } from './animation';
import { IconButton } from './IconButton';
import { ChevronDownIcon } from './icons';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const SLIDE_DISTANCE = 280;

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while mounted: `{isOpen && <BottomSheet … />}`. */
export function BottomSheet({ title, subtitle, onClose, footer, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const progress = useSpringValue(1, 0);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
    extrapolate: 'clamp',
  });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + GUTTER }]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          aria-modal
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, GUTTER), transform: [{ translateY }] }]}
        >
          <View style={[layoutStyles.row, styles.inset]}>
            <View style={layoutStyles.fill}>
              <Text role="heading" variant="headingLarge">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" tone="neutral">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon={ChevronDownIcon} variant="secondary" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.inset}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A modal is a separate native window, which covers the app's own toast host. */}
      <ToastHost position="top" />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    gap: 14,
    paddingTop: GUTTER,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
  inset: { gap: GAP, paddingHorizontal: GUTTER },
  content: { gap: 12, paddingHorizontal: GUTTER },
}));
