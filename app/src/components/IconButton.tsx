import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../theme/theme';
import type { Icon } from './icons';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `surface` sits on the screen's background; `secondary` sits on a card. */
  variant?: 'surface' | 'secondary' | 'primary' | Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = {
    ...colors.tones,
    surface: { background: colors.surface, foreground: colors.textPrimary },
    secondary: { background: colors.surfaceVariant, foreground: colors.textPrimary },
    primary: { background: colors.primary, foreground: colors.onPrimary },
    disabled: { background: colors.track, foreground: colors.outline },
  }[isDisabled ? 'disabled' : variant];

  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background }]}
    >
      <ButtonIcon size={22} color={foreground} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
