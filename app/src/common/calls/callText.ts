import type { TFunction } from 'i18next';

/** `Table 7` */
export function formatCaller(t: TFunction, tableLabel: string | null): string {
  return tableLabel === null ? t('calls.guest') : t('calls.table', { label: tableLabel });
}

/** `Table 7 is calling` */
export function formatCallTitle(t: TFunction, tableLabel: string | null): string {
  return tableLabel === null ? t('calls.guestCalling') : t('calls.tableCalling', { label: tableLabel });
}
