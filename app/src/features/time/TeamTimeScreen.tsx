import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { TeamIcon } from '../../components/icons';
import { combineQueries } from '../../data/queries/combineQueries';
import { useFormatters } from '../../data/useFormatters';
import { useBusinessDate } from '../../data/useNow';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { TeamEntryRow } from './TeamEntryRow';
import { TEAM_FILTERS, useTeamAttendance, type TeamFilter } from './useTeamAttendance';

export function TeamTimeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const businessDate = useBusinessDate();
  const attendance = useTeamAttendance();
  const [filter, setFilter] = useState<TeamFilter>('all');
  useMarkReadWhileFocused(({ type }) => type === 'time.departureMissed' && filter === 'incomplete');

  return (
    <Screen
      title={t('time.team.title')}
      subtitle={formatDate(businessDate, 'long')}
      toolbar={
        <ChipGroup
          options={TEAM_FILTERS.map((value) => ({
            value,
            label: value === 'all' ? t('common.all') : t(`time.team.filters.${value}`),
            count: attendance.data?.[value].length,
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        query={combineQueries([attendance], (entriesByFilter) => entriesByFilter[filter])}
        renderItem={(entry) => <TeamEntryRow {...entry} />}
        emptyState={
          <EmptyState
            icon={TeamIcon}
            title={t('time.team.emptyTitle')}
            text={t(`time.team.emptyTexts.${filter === 'all' ? 'onShift' : filter}`)}
          />
        }
      />
    </Screen>
  );
}
