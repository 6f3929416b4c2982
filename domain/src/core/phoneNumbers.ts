import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

// Contact lists and messengers wrap a copied number in invisible direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Returns the number in E.164, or undefined if `input` is not a possible phone number. */
export function normalizePhoneNumber(input: string, defaultCountry: CountryCode): string | undefined {
  const text = input.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ');
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}

/** A phone number as typed, in a command's input. The handler normalizes it for the business's country. */
export const phoneInputSchema = z.string().max(64);

/** Parses a typed phone number to E.164. */
export function createPhoneSchema(defaultCountry: CountryCode): z.ZodType<string, string> {
  return phoneInputSchema
    .transform((input) => normalizePhoneNumber(input, defaultCountry) ?? '')
    .refine((phone) => phone !== '', { params: { errorCode: 'invalid_phone' } });
}
