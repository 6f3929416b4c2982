import type { Order } from '@kezek/domain';
import type { TFunction } from 'i18next';

/** `Table 4` or `Delivery 12` */
export function formatOrderDestination(t: TFunction, order: Pick<Order, 'tableLabel' | 'number'>): string {
  return order.tableLabel === null
    ? t('deliveries.numberedTitle', { number: order.number })
    : t('calls.table', { label: order.tableLabel });
}
