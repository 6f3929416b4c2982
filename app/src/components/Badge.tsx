import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, RADIUS } from '../theme/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** An unread count. Renders nothing for 0. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="chip" isTabular allowFontScaling={false} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: 21,
    height: 21,
    paddingHorizontal: 5,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
  count: { color: colors.onBadge },
}));
