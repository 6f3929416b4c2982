import { calculateDonePercent, type DateRange, type RunCounts, type Site } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChevronRightIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Text } from '../../../components/Text';
import { createStylesHook, RADIUS, useTheme } from '../../../theme/theme';
import { ChartLegend } from './ChartLegend';
import { useChartSegments } from './useChartSegments';

interface SiteChartCardProps extends RunCounts {
  site: Site;
  range: DateRange;
}

/** One site's stacked bar. A tap opens its runs. */
export const SiteChartCard = memo(function SiteChartCard({ site, range, ...counts }: SiteChartCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const segments = useChartSegments(counts);
  const donePercent = calculateDonePercent(counts);

  return (
    <Card
      accessibilityLabel={`${site.name}: ${segments.map(({ label, value }) => `${label} ${value}`).join(', ')}`}
      onPress={() => navigation.navigate('SiteRuns', { siteId: site.id, siteName: site.name, range })}
    >
      <View style={layoutStyles.row}>
        <Text variant="heading" style={layoutStyles.fill}>
          {site.name}
        </Text>
        {donePercent !== null && (
          <Text variant="heading" isTabular>
            {donePercent}%
          </Text>
        )}
        <ChevronRightIcon size={18} color={colors.textSecondary} />
      </View>
      <View style={styles.bar}>
        {segments
          .filter(({ value }) => value > 0)
          .map(({ label, value, color }) => (
            <View key={label} style={[styles.segment, { flexGrow: value, backgroundColor: color }]} />
          ))}
      </View>
      <ChartLegend counts={counts} direction="row" />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.track,
  },
  segment: { minWidth: 6 },
}));
