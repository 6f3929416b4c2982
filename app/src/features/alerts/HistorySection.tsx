import type { TimeMark } from '@kezek/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../common/Screen';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { ClockIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { useFormatters } from '../../data/useFormatters';
import { getTimeMarkSearchText, TimeMarkRow } from '../time';
import { useMarkHistory } from './alertQueries';
import { DayGroupedList } from './DayGroupedList';

type KindFilter = 'all' | TimeMark['kind'];

export function HistorySection({ sectionSwitch }: { sectionSwitch: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [kind, setKind] = useState<KindFilter>('all');
  const [searchQuery, setSearchQuery] = useState('');
  const marks = useMarkHistory(kind);
  const getSearchText = useCallback((mark: TimeMark) => getTimeMarkSearchText(mark, t, formatters), [t, formatters]);

  return (
    <Screen
      title={t('alerts.history.title')}
      toolbar={
        <>
          {sectionSwitch}
          <SearchField value={searchQuery} onChangeText={setSearchQuery} />
          <ChipGroup<KindFilter>
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'arrival', label: t('alerts.history.arrival') },
              { value: 'departure', label: t('alerts.history.departure') },
            ]}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    >
      <DayGroupedList
        query={marks}
        searchQuery={searchQuery}
        getSearchText={getSearchText}
        renderItem={(mark) => <TimeMarkRow mark={mark} />}
        emptyState={
          <EmptyState icon={ClockIcon} title={t('alerts.history.emptyTitle')} text={t('alerts.history.emptyText')} />
        }
      />
    </Screen>
  );
}
