import type { SalesReport } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { CARD_PADDING, GUTTER, useTheme } from '../../../theme/theme';

const CHART_HEIGHT = 110;
const BAR_WIDTH_RATIO = 0.7;
/** Up to this many bars each have a weekday; a longer chart is labelled with its first and last date. */
const MAX_LABELED_BAR_COUNT = 7;

/** Revenue over two or more periods. A tap on a bar or an arrow selects the period whose figures are shown. */
export function RevenueChartCard({ report: { periods, periodUnit } }: { report: SalesReport }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDateRange, formatMoney } = useFormatters();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING));
  const [selectedIndex, setSelectedIndex] = useState(periods.length - 1);
  const selectedPeriod = periods[selectedIndex];
  if (!selectedPeriod) return null;

  const { startDate } = selectedPeriod;
  const periodName =
    periodUnit === 'day'
      ? `${formatDate(startDate, 'short')} (${formatDate(startDate, 'weekdayShort')})`
      : formatDateRange(selectedPeriod);
  const barWidth = (width * BAR_WIDTH_RATIO) / periods.length;
  const barSpacing = (width * (1 - BAR_WIDTH_RATIO)) / (periods.length - 1);
  const hasBarLabels = periods.length <= MAX_LABELED_BAR_COUNT && periodUnit === 'day';
  const axisDates = hasBarLabels
    ? periods.map((period) => period.startDate)
    : [periods[0]?.startDate, periods.at(-1)?.endDate].filter((date) => date !== undefined);

  return (
    <Card>
      <View style={layoutStyles.row}>
        <View aria-live="polite" style={layoutStyles.fill}>
          <Text variant="label" tone="neutral">
            {t(`analytics.periodUnits.${periodUnit}`)}
          </Text>
          <Text variant="headingLarge" isTabular>
            {formatMoney(selectedPeriod.revenue)}
          </Text>
          <Text variant="caption" tone="neutral">
            {`${periodName} · ${t('analytics.billCount', { count: selectedPeriod.billCount })}`}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeftIcon}
          variant="secondary"
          label={t('analytics.previousPeriod')}
          isDisabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <IconButton
          icon={ChevronRightIcon}
          variant="secondary"
          label={t('analytics.nextPeriod')}
          isDisabled={selectedIndex === periods.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <BarChart
          data={periods.map(({ revenue }, index) => ({
            value: revenue,
            onPress: () => setSelectedIndex(index),
          }))}
          maxValue={Math.max(1, ...periods.map(({ revenue }) => revenue))}
          width={width}
          height={CHART_HEIGHT}
          barWidth={barWidth}
          spacing={barSpacing}
          initialSpacing={0}
          endSpacing={0}
          barBorderRadius={Math.min(barWidth / 2, 8)}
          minHeight={3}
          frontColor={colors.brand}
          highlightEnabled
          highlightedBarIndex={selectedIndex}
          lowlightOpacity={0.5}
          activeOpacity={0.7}
          xAxisLabelsHeight={0}
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideYAxisText
          hideRules
          disableScroll
        />
        <View style={layoutStyles.spacedRow}>
          {axisDates.map((date) => (
            <Text key={date} variant="small" tone="neutral" isCentered style={hasBarLabels && { width: barWidth }}>
              {formatDate(date, hasBarLabels ? 'weekdayShort' : 'short')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
