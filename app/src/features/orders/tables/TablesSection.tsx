import {
  countSeatedTables,
  filterTableSummaries,
  summarizeTableGroup,
  TABLE_FILTERS,
  type NotificationType,
  type TableFilter,
} from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { BillIcon, CategoryIcon, TickCircleIcon } from '../../../components/icons';
import { useDrafts } from '../../../data/drafts/useDraft';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useSession } from '../../../data/session/sessionContexts';
import { useMarkReadWhileFocused } from '../../../data/useUnreadNotifications';
import { getCurrentDraft, ORDER_DRAFT } from '../editor/orderDraft';
import type { SectionProps } from '../SectionProps';
import { TableTile } from './TableTile';
import { useTableGroups } from './useTableGroups';

const COLUMN_COUNT = 3;
const FILTER_LABEL_KEYS = { all: 'common.all', assigned: 'common.mine', attention: 'orders.tables.attention' } as const;
const SHOWN_NOTIFICATION_TYPES: NotificationType[] = [
  'orders.guestOrdered',
  'orders.itemReady',
  'orders.itemRecalled',
  'orders.tableHandedOver',
  'orders.orderHandedOver',
];

export function TablesSection({ sectionSwitch, actions }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const navigation = useNavigation();
  const groups = useTableGroups();
  const drafts = useDrafts(ORDER_DRAFT);
  const [filter, setFilter] = useState<TableFilter>('all');
  useMarkReadWhileFocused(({ type }) => SHOWN_NOTIFICATION_TYPES.includes(type));

  const summaries = (groups.data ?? []).map((group) => summarizeTableGroup(group, employee.id));
  const draftTableIds = (groups.data ?? [])
    .filter(({ tables }) => tables.some((table) => getCurrentDraft(drafts, table)))
    .map(({ root }) => root.id);
  const { seatedCount, tableCount } = countSeatedTables(groups.data ?? []);
  const filterOptions = TABLE_FILTERS.map((value) => ({
    value,
    label: t(FILTER_LABEL_KEYS[value]),
    count: value === 'all' ? tableCount : filterTableSummaries(summaries, value).length,
  }));

  return (
    <Screen
      title={t('modules.orders')}
      subtitle={tableCount > 0 ? t('orders.tables.seated', { seatedCount, tableCount }) : undefined}
      actions={
        <>
          {actions}
          <IconButton
            icon={BillIcon}
            label={t('orders.bill.today')}
            onPress={() => navigation.navigate('TodayBills')}
          />
        </>
      }
      toolbar={
        <>
          {sectionSwitch}
          <ChipGroup options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
    >
      <QueryList
        query={combineQueries([groups], () => filterTableSummaries(summaries, filter))}
        columnCount={COLUMN_COUNT}
        skeletonShape="grid"
        renderItem={(summary) => <TableTile {...summary} hasDraft={draftTableIds.includes(summary.id)} />}
        emptyState={
          <EmptyState
            icon={filter === 'attention' ? TickCircleIcon : CategoryIcon}
            title={t(`orders.tables.empty.${filter}.title`)}
            text={t(`orders.tables.empty.${filter}.text`)}
          />
        }
      />
    </Screen>
  );
}
