import { formatMoney } from './money';

test.each([
  [0, 'en', '0 ₸'],
  [5, 'en', '0.05 ₸'],
  [400_000, 'en', '4 000 ₸'],
  [150_050, 'ru', '1 500,50 ₸'],
  [123_456_700, 'kk', '1 234 567 ₸'],
])('formats %i minor units in %s as %s', (minorUnits, locale, expectedText) => {
  expect(formatMoney(minorUnits, 'KZT', locale).replaceAll('\u00A0', ' ')).toBe(expectedText);
});
