import { getGroupAllergy, getGroupLabel, isUnconfirmedOrder, type Order } from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../common/QueryContent';
import { Screen } from '../../../common/Screen';
import { EmptyState } from '../../../components/EmptyState';
import { DishIcon } from '../../../components/icons';
import { useSession } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { useNow } from '../../../data/useNow';
import { useStaffName } from '../../../data/useStaffProfiles';
import { useMarkReadWhileFocused } from '../../../data/useUnreadNotifications';
import { formatTableName } from '../orderText';
import { OrderCard } from './OrderCard';
import { OrderDraftList } from './OrderDraftList';
import { TableActions } from './TableActions';
import { TableCallRow } from './TableCallRow';
import { TableFooter } from './TableFooter';
import { useTableGroup } from './useTableGroups';

/** Unconfirmed orders first, then the newest. `orders` is oldest first. */
function sortForDisplay(orders: Order[]): Order[] {
  return [...orders.filter(isUnconfirmedOrder), ...orders.filter((order) => !isUnconfirmedOrder(order)).reverse()];
}

export function TableDetailScreen({ route }: StaticScreenProps<{ tableId: string }>): ReactNode {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const { employee } = useSession();
  const nowMs = useNow();
  const query = useTableGroup(route.params.tableId);
  const group = query.data;
  const waiterName = useStaffName(group?.root.waiterId ?? null);
  const shownRecords = group ? [...group.tables, ...group.orders, ...group.calls] : [];
  useMarkReadWhileFocused(({ refId }) => shownRecords.some(({ id }) => id === refId));

  function formatSubtitle(): string | undefined {
    if (!group) return undefined;

    const { tableSession, waiterId } = group.root;
    if (!tableSession) {
      return t(group.orders.some(isUnconfirmedOrder) ? 'orders.table.noWaiter' : 'orders.tables.statuses.free');
    }
    const seatedText = t('orders.table.seatedFor', { duration: formatElapsed(nowMs - tableSession.startedAt) });
    return [waiterId === employee.id ? t('calls.ownTable') : waiterName, seatedText].filter(Boolean).join(' · ');
  }

  return (
    <Screen
      title={group ? formatTableName(t, getGroupLabel(group)) : t('orders.table.title')}
      subtitle={formatSubtitle()}
      actions={group && <TableActions group={group} />}
      footer={group && <TableFooter group={group} />}
    >
      <QueryContent query={query}>
        {({ root, tables, orders, calls }) => (
          <>
            {calls.map((call) => (
              <TableCallRow key={call.id} call={call} />
            ))}
            <OrderDraftList tables={tables} orders={orders} />
            {sortForDisplay(orders).map((order) => (
              <OrderCard
                key={order.id}
                order={order}
                rootTable={root}
                tableAllergy={getGroupAllergy({ root, tables })}
              />
            ))}
            {orders.length === 0 && (
              <EmptyState icon={DishIcon} title={t('orders.table.emptyTitle')} text={t('orders.table.emptyText')} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
