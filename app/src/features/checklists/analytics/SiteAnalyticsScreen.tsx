import { addDays, countRuns, groupRunsBySiteId, sortByName, type DateRange } from '@kezek/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFilter } from '../../../common/DateRangeFilter';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { EmptyState } from '../../../components/EmptyState';
import { ChartIcon } from '../../../components/icons';
import { SectionTitle } from '../../../components/SectionTitle';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useLiveQuery } from '../../../data/queries/useLiveQuery';
import { useFormatters } from '../../../data/useFormatters';
import { useBusinessDate } from '../../../data/useNow';
import { SiteChartCard } from './SiteChartCard';
import { TotalsCard } from './TotalsCard';
import { useRunOutcomes } from './useRunOutcomes';

export function SiteAnalyticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useBusinessDate();
  const [range, setRange] = useState<DateRange>({ startDate: addDays(today, -6), endDate: today });
  // Includes archived sites, whose history stays.
  const sitesQuery = useLiveQuery({ collection: 'sites' });
  const outcomesQuery = useRunOutcomes(range);
  const outcomes = outcomesQuery.data;

  const rowsQuery = useMemo(
    () =>
      combineQueries([sitesQuery, outcomesQuery], (sites, allOutcomes) => {
        const outcomesBySiteId = groupRunsBySiteId(allOutcomes);
        return sortByName(sites).flatMap((site) => {
          const siteOutcomes = outcomesBySiteId.get(site.id);
          return siteOutcomes ? [{ id: site.id, site, counts: countRuns(siteOutcomes) }] : [];
        });
      }),
    [sitesQuery, outcomesQuery],
  );

  return (
    <Screen
      title={t('checklists.analytics.title')}
      subtitle={formatDateRange(range)}
      toolbar={<DateRangeFilter value={range} onChange={setRange} />}
    >
      <QueryList
        query={rowsQuery}
        skeletonShape="cards"
        header={
          outcomes?.length ? (
            <>
              <TotalsCard counts={countRuns(outcomes)} />
              <SectionTitle>{t('checklists.analytics.bySite')}</SectionTitle>
            </>
          ) : undefined
        }
        renderItem={({ site, counts }) => <SiteChartCard site={site} range={range} {...counts} />}
        emptyState={
          <EmptyState
            icon={ChartIcon}
            title={t('checklists.analytics.emptyTitle')}
            text={t('checklists.analytics.emptyText')}
          />
        }
      />
    </Screen>
  );
}
