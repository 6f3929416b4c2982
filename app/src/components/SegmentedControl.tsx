import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS } from '../theme/theme';
import { formatOptionLabel, type SelectionProps } from './selection';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

/** Switches between views of one screen. It scrolls sideways if the labels do not fit. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: SelectionProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ScalePressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.touchTarget}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <Text variant="label" tone={isSelected ? undefined : 'neutral'} style={styles.label}>
                  {formatOptionLabel(option)}
                </Text>
              </View>
            </ScalePressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: { borderRadius: RADIUS.row, backgroundColor: colors.track, overflow: 'hidden' },
  segments: { flexGrow: 1, paddingHorizontal: 3 },
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: RADIUS.row - 3,
  },
  selectedSegment: { backgroundColor: isDark ? colors.divider : colors.surface },
  label: { fontSize: 14 },
}));
