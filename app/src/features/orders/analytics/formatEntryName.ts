import { DELIVERY_SALES_KEY, type RankedSalesEntry, type SalesDimension } from '@kezek/domain';
import type { TFunction } from 'i18next';
import { formatTableName } from '../orderText';

export function formatEntryName(t: TFunction, dimension: SalesDimension, { id, name }: RankedSalesEntry): string {
  if (dimension !== 'tables') return name;
  return formatTableName(t, id === DELIVERY_SALES_KEY ? null : name);
}
