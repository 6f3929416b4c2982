import type { Locale } from './messages';

/** Each has 100 minor units. */
export const CURRENCIES = ['KZT', 'RUB', 'KGS', 'UZS', 'CNY', 'USD', 'EUR'] as const;
export type Currency = (typeof CURRENCIES)[number];

const CURRENCY_SYMBOLS: Record<Currency, string> = {
  KZT: '₸',
  RUB: '₽',
  KGS: 'сом',
  UZS: 'soʻm',
  CNY: '¥',
  USD: '$',
  EUR: '€',
};
const DECIMAL_SEPARATORS: Record<Locale, string> = { ru: ',', kk: ',', en: '.', zh: '.' };
const NO_BREAK_SPACE = '\u00A0';

/** Formats a non-negative amount, as `1 500 ₸` or `1 500,50 ₸`. */
export function formatMoney(minorUnits: number, currency: Currency, locale: Locale): string {
  const digits = String(Math.round(minorUnits)).padStart(3, '0');
  const integerPart = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  const fractionDigits = digits.slice(-2);
  const fractionPart = fractionDigits === '00' ? '' : DECIMAL_SEPARATORS[locale] + fractionDigits;
  return integerPart + fractionPart + NO_BREAK_SPACE + CURRENCY_SYMBOLS[currency];
}
