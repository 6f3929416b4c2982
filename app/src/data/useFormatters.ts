import {
  addDays,
  formatDate,
  formatMoney,
  getCalendarDate,
  getTimeOfDay,
  MINUTE_MS,
  ROLES,
  type Business,
  type DateRange,
  type DateStyle,
  type Locale,
  type Role,
} from '@kezek/domain';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../i18n/useLocale';
import { useConnectivityMonitor } from './connectivity/ConnectivityProvider';
import { useSession } from './session/sessionContexts';

/** Formats values in the reader's language and the business's time zone and currency. */
export interface Formatters {
  formatMoney: (minorUnits: number) => string;
  /** `18:30` */
  formatTime: (instant: number) => string;
  formatDate: (date: string, style: DateStyle) => string;
  /** `Today`, `Yesterday`, `Tomorrow` or `8 January`, for a `YYYY-MM-DD` date. */
  formatDay: (date: string) => string;
  /** `2 Jan – 8 Jan`, or the one day written out. */
  formatDateRange: (range: DateRange) => string;
  /** `Today, 18:30` */
  formatDateTime: (instant: number) => string;
  /** `18:30` today, `Yesterday, 18:30` on other days. */
  formatRecentTime: (instant: number) => string;
  /** `5 h 30 min` */
  formatDuration: (totalMinutes: number) => string;
  /** `<1 min`, `6 min` */
  formatElapsed: (elapsedMs: number) => string;
  /** `58 m`, `1.2 km` */
  formatDistance: (meters: number) => string;
  formatRoles: (roles: readonly Role[]) => string;
}

function createFormatters(
  t: TFunction,
  locale: Locale,
  { timezone, currency }: Business,
  getNowMs: () => number,
): Formatters {
  const getToday = (): string => getCalendarDate(getNowMs(), timezone);
  const formatTime = (instant: number): string => getTimeOfDay(instant, timezone);
  const formatDateTime = (instant: number): string =>
    `${formatDay(getCalendarDate(instant, timezone))}, ${formatTime(instant)}`;

  function formatDay(date: string): string {
    const today = getToday();
    if (date === today) return t('common.dates.today');
    if (date === addDays(today, -1)) return t('common.dates.yesterday');
    if (date === addDays(today, 1)) return t('common.dates.tomorrow');
    return formatDate(date, locale, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) return formatDate(startDate, locale, 'long');

    const style = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'withYear';
    return `${formatDate(startDate, locale, style)} – ${formatDate(endDate, locale, style)}`;
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.units.minutes', { minutes });
    if (minutes === 0) return t('common.units.hours', { hours });
    return `${t('common.units.hours', { hours })} ${t('common.units.minutes', { minutes })}`;
  }

  function formatDistance(meters: number): string {
    if (Math.round(meters) < 1000) return t('common.units.meters', { value: Math.round(meters) });
    return t('common.units.kilometers', {
      value: (meters / 1000).toLocaleString(locale, { maximumFractionDigits: 1 }),
    });
  }

  return {
    formatTime,
    formatDay,
    formatDateRange,
    formatDateTime,
    formatDuration,
    formatDistance,
    formatMoney: (minorUnits) => formatMoney(minorUnits, currency, locale),
    formatDate: (date, style) => formatDate(date, locale, style),
    formatRecentTime: (instant) =>
      getCalendarDate(instant, timezone) === getToday() ? formatTime(instant) : formatDateTime(instant),
    formatElapsed: (elapsedMs) =>
      elapsedMs < MINUTE_MS
        ? t('common.units.minutes', { minutes: '<1' })
        : formatDuration(Math.floor(elapsedMs / MINUTE_MS)),
    formatRoles: (roles) =>
      ROLES.filter((role) => roles.includes(role))
        .map((role) => t(`roles.${role}`))
        .join(' · ') || t('roles.employee'),
  };
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const { business } = useSession();
  const monitor = useConnectivityMonitor();

  return useMemo(
    () => createFormatters(t, locale, business, () => monitor.getServerNowMs()),
    [t, locale, business, monitor],
  );
}
