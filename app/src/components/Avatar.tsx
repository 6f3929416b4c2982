import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADIUS } from '../theme/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** `surface` sits on the screen's background; `accent` sits on a card. */
  variant?: 'accent' | 'surface';
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40, variant = 'accent' }: AvatarProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, styles[variant], { width: size, height: size }]}>
      <Text variant={size > 48 ? 'headingLarge' : 'bodyStrong'} tone="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
  accent: { backgroundColor: colors.tones.accent.background },
  surface: { backgroundColor: colors.surface },
}));
