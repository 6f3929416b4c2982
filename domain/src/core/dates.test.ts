import {
  formatDate,
  getBusinessDate,
  getBusinessDayBounds,
  getBusinessInstant,
  getTimeOfDay,
  getWeekRange,
  HOUR_MS,
} from './dates';

const RESTAURANT = { timezone: 'Asia/Almaty', dayStartTime: '05:00' };

test.each([
  ['2027-01-09T01:30+05:00', '2027-01-08'],
  ['2027-01-09T04:59+05:00', '2027-01-08'],
  ['2027-01-09T05:00+05:00', '2027-01-09'],
])('assigns %s to the business day %s', (instant, expectedDate) => {
  expect(getBusinessDate(Date.parse(instant), RESTAURANT)).toBe(expectedDate);
});

test('shows Almaty at UTC+5', () => {
  expect(getTimeOfDay(Date.parse('2027-01-08T13:30Z'), 'Asia/Almaty')).toBe('18:30');
});

test('puts a time before the day start on the next calendar date', () => {
  expect(getBusinessInstant('2027-01-08', '02:00', RESTAURANT)).toBe(Date.parse('2027-01-09T02:00+05:00'));
});

test('makes the business day 23 hours long when the clocks go forward', () => {
  const { startMs, endMs } = getBusinessDayBounds('2027-03-28', { timezone: 'Europe/Berlin', dayStartTime: '00:00' });

  expect((endMs - startMs) / HOUR_MS).toBe(23);
});

test('starts the week on Monday', () => {
  expect(getWeekRange('2027-01-10')).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
});

test.each([
  ['en', 'Friday, 8 January'],
  ['ru', 'Пятница, 8 января'],
  ['kk', 'Жұма, 8 қаңтар'],
  ['zh', '1月8日 星期五'],
])('formats a long date in %s', (locale, expectedText) => {
  expect(formatDate('2027-01-08', locale, 'long')).toBe(expectedText);
});
