import { countSeatedTables, listReadyItems, sumQuantities } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useOrdersToServe } from './useOrdersToServe';
import { useTableGroups } from './useTableGroups';
import { useUnconfirmedOrders } from './useUnconfirmedOrders';

export function useTableCaption(): string | undefined {
  const { t } = useTranslation();
  const groups = useTableGroups().data;
  const unconfirmedCount = useUnconfirmedOrders().length;
  const readyDishCount = sumQuantities(useOrdersToServe().flatMap(listReadyItems));

  if (unconfirmedCount > 0) return t('orders.tables.unconfirmedCount', { count: unconfirmedCount });
  if (readyDishCount > 0) return t('orders.tables.readyCount', { count: readyDishCount });
  if (groups?.length === 0) return t('orders.tables.empty.all.title');
  return groups && t('orders.tables.seatedShort', countSeatedTables(groups));
}
