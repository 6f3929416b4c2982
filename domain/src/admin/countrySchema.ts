import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';

export const countrySchema = z
  .string()
  .toUpperCase()
  .pipe(z.enum(getCountries(), 'Expected a two-letter ISO 3166 code, such as KZ.'));
