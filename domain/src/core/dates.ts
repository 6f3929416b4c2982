// The ten-year build carries its own zone data. Hermes uses the phone's, which can be years out of date.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/kk';
import 'moment/locale/ru';
import 'moment/locale/zh-cn';
import type { Business } from './business';
import type { Locale } from './messages';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_PATTERN = 'YYYY-MM-DD';
const TIME_PATTERN = 'HH:mm';
const MOMENT_LOCALES: Record<Locale, string> = { ru: 'ru', kk: 'kk', en: 'en', zh: 'zh-cn' };

const DATE_STYLE_PATTERNS = {
  weekdayShort: { default: 'dd', zh: 'dd' },
  weekday: { default: 'dddd', zh: 'dddd' },
  dayOfMonth: { default: 'D', zh: 'D' },
  short: { default: 'D MMM', zh: 'M月D日' },
  medium: { default: 'D MMMM', zh: 'M月D日' },
  long: { default: 'dddd, D MMMM', zh: 'M月D日 dddd' },
  withYear: { default: 'D MMM YYYY', zh: 'YYYY年M月D日' },
};
export type DateStyle = keyof typeof DATE_STYLE_PATTERNS;

export type BusinessDaySettings = Pick<Business, 'timezone' | 'dayStartTime'>;

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function isValidTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

export function getCalendarDate(instant: number, timezone: string): string {
  return moment.tz(instant, timezone).format(DATE_PATTERN);
}

/** Returns the wall-clock time as `HH:mm`. */
export function getTimeOfDay(instant: number, timezone: string): string {
  return moment.tz(instant, timezone).format(TIME_PATTERN);
}

/** Converts a calendar date and a wall-clock time to epoch milliseconds. */
export function getInstant(date: string, timeOfDay: string, timezone: string): number {
  return moment.tz(`${date}T${timeOfDay}`, timezone).valueOf();
}

export function getBusinessDate(instant: number, { timezone, dayStartTime }: BusinessDaySettings): string {
  const calendarDate = getCalendarDate(instant, timezone);
  return getTimeOfDay(instant, timezone) < dayStartTime ? addDays(calendarDate, -1) : calendarDate;
}

/** The instant of `timeOfDay` within a business day; a time before `dayStartTime` is on the next calendar date. */
export function getBusinessInstant(businessDate: string, timeOfDay: string, settings: BusinessDaySettings): number {
  const calendarDate = timeOfDay < settings.dayStartTime ? addDays(businessDate, 1) : businessDate;
  return getInstant(calendarDate, timeOfDay, settings.timezone);
}

/** `endMs` is exclusive. */
export function getBusinessDayBounds(
  businessDate: string,
  { timezone, dayStartTime }: BusinessDaySettings,
): { startMs: number; endMs: number } {
  return {
    startMs: getInstant(businessDate, dayStartTime, timezone),
    endMs: getInstant(addDays(businessDate, 1), dayStartTime, timezone),
  };
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_PATTERN);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: string): number {
  return moment.utc(date).isoWeekday();
}

export function getWeekRange(date: string): DateRange {
  const startDate = addDays(date, 1 - getIsoWeekday(date));
  return { startDate, endDate: addDays(startDate, 6) };
}

export function formatDate(date: string, locale: Locale, style: DateStyle): string {
  const pattern = DATE_STYLE_PATTERNS[style][locale === 'zh' ? 'zh' : 'default'];
  const text = moment.utc(date).locale(MOMENT_LOCALES[locale]).format(pattern);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
