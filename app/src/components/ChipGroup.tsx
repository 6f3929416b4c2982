import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, GUTTER, RADIUS } from '../theme/theme';
import { ScalePressable } from './ScalePressable';
import { formatOptionLabel, type SelectionProps } from './selection';
import { Text } from './Text';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** `filter` scrolls edge to edge on the screen's background; `field` wraps inside a card or sheet. */
  variant?: 'filter' | 'field';
}

/** Chooses one of several values. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  variant = 'filter',
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();

  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <ScalePressable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={styles.touchTarget}
      >
        <View style={[styles.chip, styles[variant], isSelected && styles.selectedChip]}>
          <Text variant="label" tone="neutral" style={isSelected && styles.selectedLabel}>
            {formatOptionLabel(option)}
          </Text>
        </View>
      </ScalePressable>
    );
  });

  if (variant === 'field') {
    return (
      <View role="radiogroup" style={styles.wrappedChips}>
        {chips}
      </View>
    );
  }
  return (
    <View role="radiogroup" style={styles.fullWidth}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolledChips}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fullWidth: { marginHorizontal: -GUTTER, marginVertical: -4 },
  scrolledChips: { gap: 8, paddingHorizontal: GUTTER },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
  touchTarget: { paddingVertical: 4, flexShrink: 1 },
  chip: {
    minHeight: 36,
    minWidth: 44,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filter: { backgroundColor: colors.surface },
  field: { backgroundColor: colors.surfaceVariant },
  selectedChip: { backgroundColor: colors.primary },
  selectedLabel: { color: colors.onPrimary },
}));
