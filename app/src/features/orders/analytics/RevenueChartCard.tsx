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

/** Revenue by period. A tap on a bar or an arrow selects the period whose figures are shown. */
export function RevenueChartCard({ periods }: Pick<SalesReport, 'periods'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING));
  const [selectedIndex, setSelectedIndex] = useState(periods.length - 1);
  const selectedPeriod = periods[selectedIndex];
  if (!selectedPeriod) return null;

  const periodWidth = width / periods.length;
  const barWidth = periodWidth * BAR_WIDTH_RATIO;
  const axisDates = [periods[0]?.startDate, periods.at(-1)?.endDate].filter((date) => date !== undefined);

  return (
    <Card>
      <View style={layoutStyles.row}>
        <View aria-live="polite" style={layoutStyles.fill}>
          <Text variant="heading" isTabular>
            {formatters.formatMoney(selectedPeriod.revenue)}
          </Text>
          <Text variant="caption" tone="neutral">
            {`${formatters.formatDateRange(selectedPeriod)} · ${t('analytics.billCount', { count: selectedPeriod.billCount })}`}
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
            frontColor: index === selectedIndex ? colors.brand : colors.backgroundGradient,
            onPress: () => setSelectedIndex(index),
          }))}
          maxValue={Math.max(1, ...periods.map(({ revenue }) => revenue))}
          width={width}
          height={CHART_HEIGHT}
          barWidth={barWidth}
          spacing={periodWidth - barWidth}
          initialSpacing={(periodWidth - barWidth) / 2}
          endSpacing={0}
          barBorderRadius={Math.min(barWidth / 2, 8)}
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
            <Text key={date} variant="small" tone="neutral">
              {formatters.formatDate(date, 'short')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
