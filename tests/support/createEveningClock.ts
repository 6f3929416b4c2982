import { getCalendarDate, getInstant } from '@kezek/domain';

/** A time zone in which it is now between 19:00 and 20:00, so that a test can name earlier times of today. */
export function createEveningClock() {
  const offsetHours = ((19 - new Date().getUTCHours() + 12) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the offset's.
  const timezone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  const today = getCalendarDate(Date.now(), timezone);

  return { timezone, getTodayInstant: (timeOfDay: string) => getInstant(today, timeOfDay, timezone) };
}
