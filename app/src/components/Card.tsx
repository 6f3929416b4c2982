import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, createStylesHook, RADIUS } from '../theme/theme';
import { ScalePressable } from './ScalePressable';

interface CardProps {
  /** `row` is the lower card that holds one `ListRow` in a list. */
  variant?: 'card' | 'row';
  /** Makes the whole card one button; such a card cannot contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'card', onPress, accessibilityLabel, style, children }: CardProps): ReactNode {
  const styles = useStyles();

  if (!onPress) return <View style={[styles[variant], style]}>{children}</View>;
  return (
    <ScalePressable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles[variant], style]}>
      {children}
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, padding: CARD_PADDING, gap: 12 },
  row: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.row,
    paddingHorizontal: 14,
    paddingVertical: 11,
    gap: 8,
  },
}));
