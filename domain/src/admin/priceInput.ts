import { z } from 'zod';
import { moneySchema, type Currency } from '../core';

/** How people write each currency beside an amount. Another currency's marker makes the price invalid. */
const CURRENCY_MARKER_PATTERNS: Record<Currency, string> = {
  KZT: '₸|тенге|теңге|тг|т|tg',
  RUB: '₽|руб|р',
  KGS: 'сом|с',
  UZS: 'soʻm|som|сум',
  CNY: '¥|元|rmb',
  USD: '\\$',
  EUR: '€',
};

// Thousands are grouped by one repeated separator, which differs from the decimal separator.
const PRICE_PATTERN = /^(?=.*\d)(\d*|[1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;
// `1,500` and `1.500` are each 1500 in one locale and 1.5 in another.
const AMBIGUOUS_PRICE_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normalizePriceText(input: string, currency: Currency): string {
  const marker = `(${currency}|${CURRENCY_MARKER_PATTERNS[currency]})`;
  return input
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(new RegExp(`^${marker} ?| ?${marker}\\.?$`, 'i'), '');
}

function parseMinorUnits(text: string): number | undefined {
  const [, integerPart, groupSeparator, decimalSeparator, fractionPart = ''] = PRICE_PATTERN.exec(text) ?? [];

  if (integerPart === undefined || (groupSeparator && groupSeparator === decimalSeparator)) return undefined;
  return Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
}

/** Parses a typed or pasted price to minor units. */
export function createPriceInputSchema(currency: Currency): z.ZodType<number, string> {
  return z.string().transform((input, context) => {
    const text = normalizePriceText(input, currency);
    const isAmbiguous = AMBIGUOUS_PRICE_PATTERN.test(text);
    const { data: minorUnits } = moneySchema.safeParse(parseMinorUnits(text));

    if (minorUnits !== undefined && !isAmbiguous) return minorUnits;
    context.addIssue({ code: 'custom', params: { errorCode: isAmbiguous ? 'ambiguous_price' : 'invalid_price' } });
    return z.NEVER;
  });
}

/** The text that a price field starts with: `1500` or `1500.50`. */
export function formatPriceInput(minorUnits: number): string {
  return (minorUnits / 100).toFixed(minorUnits % 100 === 0 ? 0 : 2);
}
