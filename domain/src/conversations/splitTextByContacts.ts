import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js';

// The single capturing group makes `split` return the addresses at odd indexes.
const EMAIL_PATTERN = /(\w[\w.+'-]{0,63}@(?:[A-Za-z0-9-]{1,63}\.){1,8}[A-Za-z]{2,24})/;

export interface Contact {
  kind: 'phone' | 'email';
  /** An E.164 number or an e-mail address. */
  address: string;
}

interface TextSegment {
  text: string;
  /** Absent for plain text. */
  contact?: Contact;
}

function splitTextByPhoneNumbers(text: string, defaultCountry: CountryCode): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  for (const { startsAt, endsAt, number } of findPhoneNumbersInText(text, defaultCountry)) {
    segments.push(
      { text: text.slice(offset, startsAt) },
      { text: text.slice(startsAt, endsAt), contact: { kind: 'phone', address: number.number } },
    );
    offset = endsAt;
  }
  return [...segments, { text: text.slice(offset) }];
}

/** Splits `text` around its phone numbers and e-mail addresses. The segments' texts concatenate to `text`. */
export function splitTextByContacts(text: string, defaultCountry: CountryCode): TextSegment[] {
  return text
    .split(EMAIL_PATTERN)
    .flatMap((part, index): TextSegment[] =>
      index % 2 === 1
        ? [{ text: part, contact: { kind: 'email', address: part } }]
        : splitTextByPhoneNumbers(part, defaultCountry),
    )
    .filter((segment) => segment.text !== '');
}
