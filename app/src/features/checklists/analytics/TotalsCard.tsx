import { calculateDonePercent, type RunCounts } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Card } from '../../../components/Card';
import { TimerIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useTheme } from '../../../theme/theme';
import { ChartLegend } from './ChartLegend';
import { useChartSegments } from './useChartSegments';

const RING_WIDTH = 13;

/** Renders nothing until a run has fallen due. */
export function TotalsCard({ counts }: { counts: RunCounts }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const radius = useIsNarrowScreen() ? 42 : 58;
  const segments = useChartSegments(counts).filter(({ value }) => value > 0);
  const donePercent = calculateDonePercent(counts);
  if (donePercent === null) return null;

  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <Text role="heading" variant="label" tone="neutral" style={layoutStyles.grow}>
          {t('checklists.analytics.allSites')}
        </Text>
        {counts.late > 0 && (
          <StatusChip
            icon={TimerIcon}
            tone="warning"
            label={t('checklists.analytics.lateCount', { count: counts.late })}
          />
        )}
      </View>
      <View style={styles.chartRow}>
        <PieChart
          donut
          data={segments}
          radius={radius}
          innerRadius={radius - RING_WIDTH}
          innerCircleColor={colors.surface}
          centerLabelComponent={() => (
            <Text variant="headingLarge" isTabular allowFontScaling={false}>
              {donePercent}%
            </Text>
          )}
        />
        <ChartLegend counts={counts} direction="column" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ chartRow: { flexDirection: 'row', alignItems: 'center', gap: 20 } });
