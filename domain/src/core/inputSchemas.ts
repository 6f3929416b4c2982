import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;
export const MAX_TEXT_LENGTH = 4000;

const MAX_INSTANT_MS = Date.UTC(2100, 0, 1);
const MAX_MINOR_UNITS = 100_000_000_000;

/** A Firestore document id. The pattern excludes path separators and the reserved `__name__` form. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const instantSchema = z.int().min(0).max(MAX_INSTANT_MS);
export const dateSchema = z.iso.date();
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const moneySchema = z.int().min(0).max(MAX_MINOR_UNITS);

/** Trimmed text that must not be blank. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

/** Trimmed text; blank or absent input becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodDefault<z.ZodType<string | null, string | null>> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .transform((text) => text || null)
    .default(null);
}
