import type { RankedSalesEntry, SalesDimension } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { RADIUS, useTheme } from '../../../theme/theme';
import { formatEntryName } from './formatEntryName';

const INNER_RADIUS_RATIO = 0.62;

interface RevenueShareCardProps {
  dimension: SalesDimension;
  /** Highest revenue first. */
  entries: RankedSalesEntry[];
  /** Above 0. */
  totalRevenue: number;
}

/** The leading entries' shares of the revenue. */
export function RevenueShareCard({ dimension, entries, totalRevenue }: RevenueShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const radius = useIsNarrowScreen() ? 42 : 56;
  const sliceColors = [colors.brand, colors.tones.info.foreground, colors.tones.success.foreground, colors.textPrimary];

  const leadingSlices = entries.slice(0, sliceColors.length).map((entry, index) => ({
    name: formatEntryName(t, dimension, entry),
    value: entry.revenue,
    color: sliceColors[index],
  }));
  const remainingRevenue = leadingSlices.reduce((revenue, slice) => revenue - slice.value, totalRevenue);
  const slices = [
    ...leadingSlices,
    { name: t('analytics.others'), value: remainingRevenue, color: colors.outline },
  ].filter((slice) => slice.value > 0);

  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <PieChart
          donut
          data={slices}
          radius={radius}
          innerRadius={radius * INNER_RADIUS_RATIO}
          innerCircleColor={colors.surface}
        />
      </View>
      <View style={styles.legend}>
        {slices.map(({ name, value, color }) => (
          <View key={color} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption" numberOfLines={1} style={layoutStyles.fill}>
              {name}
            </Text>
            <Text variant="label" isTabular>{`${Math.round((100 * value) / totalRevenue)}%`}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  legend: { flex: 1, gap: 5 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 9, height: 9, borderRadius: RADIUS.full },
});
