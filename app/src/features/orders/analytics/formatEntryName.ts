import { DELIVERY_SALES_KEY, type RankedSalesEntry, type SalesDimension } from '@kezek/domain';
import type { TFunction } from 'i18next';

export function formatEntryName(t: TFunction, dimension: SalesDimension, { id, name }: RankedSalesEntry): string {
  if (dimension !== 'tables') return name;
  return id === DELIVERY_SALES_KEY ? t('kitchen.sections.deliveries') : t('calls.table', { label: name });
}
