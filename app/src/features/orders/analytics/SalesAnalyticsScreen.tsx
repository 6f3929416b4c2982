import { addDays, SALES_DIMENSIONS, type DateRange, type SalesDimension, type SalesReport } from '@kezek/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFilter } from '../../../common/DateRangeFilter';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { EmptyState } from '../../../components/EmptyState';
import { ChartIcon } from '../../../components/icons';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useFormatters } from '../../../data/useFormatters';
import { useBusinessDate } from '../../../data/useNow';
import { RevenueChartCard } from './RevenueChartCard';
import { RevenueShareCard } from './RevenueShareCard';
import { SalesEntryRow } from './SalesEntryRow';
import { SalesTotalsCard } from './SalesTotalsCard';
import { useSalesReport } from './useSalesReport';

const INITIAL_DAY_COUNT = 7;

export function SalesAnalyticsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useBusinessDate();
  const [range, setRange] = useState<DateRange>({ startDate: addDays(today, 1 - INITIAL_DAY_COUNT), endDate: today });
  const [dimension, setDimension] = useState<SalesDimension>('dishes');
  const salesReport = useSalesReport(range);
  const entries = salesReport.data?.[dimension] ?? [];

  function renderCharts(report: SalesReport): ReactElement {
    return (
      <>
        <SalesTotalsCard report={report} />
        {report.periods.length > 1 && <RevenueChartCard key={`${range.startDate}/${range.endDate}`} report={report} />}
        <SegmentedControl
          options={SALES_DIMENSIONS.map((value) => ({ value, label: t(`analytics.dimensions.${value}`) }))}
          value={dimension}
          onChange={setDimension}
        />
        {report.revenue > 0 && (
          <RevenueShareCard dimension={dimension} entries={entries} totalRevenue={report.revenue} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('analytics.title')}
      subtitle={formatters.formatDateRange(range)}
      toolbar={<DateRangeFilter value={range} onChange={setRange} />}
    >
      <QueryList
        query={combineQueries([salesReport], () => entries)}
        skeletonShape="cards"
        header={salesReport.data?.billCount ? renderCharts(salesReport.data) : undefined}
        renderItem={(entry) => <SalesEntryRow {...entry} dimension={dimension} maxRevenue={entries[0]?.revenue ?? 0} />}
        emptyState={<EmptyState icon={ChartIcon} title={t('analytics.emptyTitle')} text={t('analytics.emptyText')} />}
      />
    </Screen>
  );
}
