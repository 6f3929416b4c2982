import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Palette } from '../theme/palettes';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../theme/theme';
import type { Icon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

/** `secondary` sits on a card; `surface` sits on the screen's background. */
type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` (56 pt) is a screen's main button; `compact` (44 pt) is for cards and rows. */
  size?: 'large' | 'compact';
  icon?: Icon;
  isLoading?: boolean;
  /** Disables the button, and is shown under its label. */
  disabledReason?: string;
  /** Replaces `label` for screen readers, where several buttons have the same label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  colors: Palette,
  variant: ButtonVariant | 'disabled',
): { background: string; foreground: string } {
  return {
    primary: { background: colors.primary, foreground: colors.onPrimary },
    secondary: { background: colors.surfaceVariant, foreground: colors.textPrimary },
    surface: { background: colors.surface, foreground: colors.textPrimary },
    danger: colors.tones.danger,
    disabled: { background: colors.track, foreground: colors.textSecondary },
  }[variant];
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon: ButtonIcon,
    isLoading = false,
    disabledReason,
  } = props;
  const { colors } = useTheme();
  const isDisabled = disabledReason !== undefined;
  const { background, foreground } = getButtonColors(colors, isDisabled ? 'disabled' : variant);
  const hasTrailingIcon = ButtonIcon !== undefined && variant === 'primary' && size === 'large';

  return (
    <ScalePressable
      aria-label={props.accessibilityLabel ?? label}
      accessibilityHint={disabledReason}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: background }, props.style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {ButtonIcon && !hasTrailingIcon && <ButtonIcon size={20} color={foreground} />}
        <View style={hasTrailingIcon ? styles.leadingLabels : styles.centeredLabels}>
          <Text
            variant={size === 'large' && variant === 'primary' ? 'heading' : 'bodyStrong'}
            isCentered={!hasTrailingIcon}
            style={{ color: foreground }}
          >
            {label}
          </Text>
          {isDisabled && (
            <Text variant="small" tone="neutral" isCentered={!hasTrailingIcon}>
              {disabledReason}
            </Text>
          )}
        </View>
        {hasTrailingIcon && (
          <View
            style={[styles.trailingIcon, { backgroundColor: isDisabled ? colors.track : colors.onPrimaryContainer }]}
          >
            <ButtonIcon size={20} color={foreground} variant="Bold" />
          </View>
        )}
      </View>
      {isLoading && <ActivityIndicator color={foreground} style={StyleSheet.absoluteFill} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.row, justifyContent: 'center', paddingVertical: 4, maxWidth: '100%' },
  large: { minHeight: 56, paddingHorizontal: 18 },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  hidden: { opacity: 0 },
  leadingLabels: { flexGrow: 1, flexShrink: 1 },
  centeredLabels: { flexShrink: 1 },
  trailingIcon: {
    width: 34,
    height: 34,
    marginRight: -6,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
