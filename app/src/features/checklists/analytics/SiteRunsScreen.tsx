import { countRuns, type DateRange, type RunStatus } from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { ClipboardIcon } from '../../../components/icons';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useFormatters } from '../../../data/useFormatters';
import { RunOutcomeRow } from './RunOutcomeRow';
import { CHART_STATUSES } from './useChartSegments';
import { useRunOutcomes } from './useRunOutcomes';

type StatusFilter = RunStatus | 'all';

export function SiteRunsScreen({
  route,
}: StaticScreenProps<{ siteId: string; siteName: string; range: DateRange }>): ReactNode {
  const { siteId, siteName, range } = route.params;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const outcomesQuery = useRunOutcomes(range, siteId);
  const counts = countRuns(outcomesQuery.data ?? []);

  const rowsQuery = combineQueries([outcomesQuery], (outcomes) =>
    outcomes
      .filter(({ status }) => statusFilter === 'all' || status === statusFilter)
      .map((outcome, index, rows) => ({ ...outcome, isFirstOfDate: rows[index - 1]?.date !== outcome.date })),
  );
  const statusOptions = CHART_STATUSES.map((status) => ({
    value: status,
    label: t(`checklists.statuses.${status}`),
    count: counts[status],
  }));

  return (
    <Screen
      title={siteName}
      subtitle={formatDateRange(range)}
      toolbar={
        <ChipGroup<StatusFilter>
          options={[{ value: 'all', label: t('common.all') }, ...statusOptions]}
          value={statusFilter}
          onChange={setStatusFilter}
        />
      }
    >
      <QueryList
        key={statusFilter}
        query={rowsQuery}
        renderItem={(row) => <RunOutcomeRow {...row} />}
        emptyState={
          <EmptyState
            icon={ClipboardIcon}
            title={t('checklists.analytics.emptyTitle')}
            text={t('checklists.analytics.emptyFilterText')}
          />
        }
      />
    </Screen>
  );
}
