import type { RunCounts } from '@kezek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../../components/layoutStyles';
import { Text } from '../../../components/Text';
import { RADIUS } from '../../../theme/theme';
import { useChartSegments } from './useChartSegments';

export function ChartLegend({ counts, direction }: { counts: RunCounts; direction: 'row' | 'column' }): ReactNode {
  const segments = useChartSegments(counts);

  return (
    <View style={styles[direction]}>
      {segments.map(({ label, value, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.marker, { backgroundColor: color }]} />
          <Text variant="caption" tone="neutral" style={[layoutStyles.grow, layoutStyles.shrink]}>
            {label}
          </Text>
          <Text variant="label" isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  column: { flex: 1, gap: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  marker: { width: 8, height: 8, borderRadius: RADIUS.full },
});
