import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { RADIUS, useTheme } from '../theme/theme';
import type { Icon } from './icons';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function StatusChip({ label, tone = 'neutral', icon: ChipIcon }: StatusChipProps): ReactNode {
  const { background, foreground } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {ChipIcon && <ChipIcon size={14} color={foreground} variant="Bold" />}
      <Text variant="chip" tone={tone} isTabular style={layoutStyles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.icon,
  },
});
