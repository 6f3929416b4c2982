import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTheme, type TextVariant } from '../theme/theme';

export const MAX_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `neutral` is the secondary text colour. The default is the primary one. */
  tone?: Tone;
  isCentered?: boolean;
  /** For times, money and counts. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', tone, isCentered, isTabular, style, ...textProps }: TextProps): ReactNode {
  const { colors, typography } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: tone ? colors.tones[tone].foreground : colors.textPrimary },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
