import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastContent } from '../services/showToast';
import { DARK_PALETTE } from '../theme/palettes';
import { createStylesHook, FLOATING_SHADOW, GAP, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '../theme/theme';
import { TickCircleIcon, WarningIcon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Clears the tab bar or a docked button. */
const BOTTOM_OFFSET = 92;

function ToastMessage({ kind, message, action }: ToastContent): ReactNode {
  const styles = useStyles();
  const KindIcon = kind === 'success' ? TickCircleIcon : WarningIcon;

  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View aria-live="assertive" style={styles.toast}>
      <KindIcon
        size={22}
        variant="Bold"
        color={DARK_PALETTE.tones[kind === 'success' ? 'success' : 'danger'].foreground}
      />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <ScalePressable onPress={handleActionPress} style={styles.action}>
          <Text variant="bodyStrong" style={styles.actionLabel}>
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} /> };

/** Shows what `showToast` sends. Of several mounted hosts, the latest shows it. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position={isKeyboardVisible ? 'top' : position}
      topOffset={insets.top + GAP}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 56,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    borderRadius: RADIUS.row,
    backgroundColor: isDark ? colors.divider : colors.tabBar,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 12, color: colors.onTabBar },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { color: colors.onTabBarAccent },
}));
