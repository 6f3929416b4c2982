import { CommandError, normalizePhoneNumber, type Business } from '@kezek/domain';

/** Returns `input` in E.164, or refuses it with `invalid_phone`. */
export function parsePhoneNumber(input: string, defaultCountry: Business['country']): string {
  const phone = normalizePhoneNumber(input, defaultCountry);

  if (!phone) {
    throw new CommandError('invalid_phone', `"${input}" is not a phone number for default country ${defaultCountry}.`);
  }
  return phone;
}
