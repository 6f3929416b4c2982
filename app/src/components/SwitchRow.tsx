import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { createStylesHook, RADIUS } from '../theme/theme';
import { useSpringValue } from './animation';
import { ListRow, type ListRowProps } from './ListRow';
import { ScalePressable } from './ScalePressable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-width touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const translateX = useSpringValue(value ? THUMB_TRAVEL : 0);

  return (
    <ScalePressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={rowProps.isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && !rowProps.isDisabled && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
          </View>
        }
      />
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: colors.onBadge },
}));
