import type { TFunction } from 'i18next';

/** `Table 4`, or `Delivery` for an order with no table. */
export function formatTableName(t: TFunction, tableLabel: string | null): string {
  return tableLabel ? t('calls.table', { label: tableLabel }) : t('orders.delivery');
}

/** `3 dishes · allergy note` */
export function formatOrderSize(t: TFunction, dishCount: number, hasAllergy: boolean): string {
  const dishes = t('orders.dishCount', { count: dishCount });
  return hasAllergy ? `${dishes} · ${t('orders.allergyNote')}` : dishes;
}
