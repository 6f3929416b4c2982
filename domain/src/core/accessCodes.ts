/** Omits 0, 1, I, L and O, which are confused when read aloud or from print. */
export const ACCESS_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

// Firestore refuses a query value over 1,500 bytes, which an unrelated QR code can exceed.
const MAX_ACCESS_CODE_LENGTH = 32;

const LATIN_BY_CYRILLIC_HOMOGLYPH: Record<string, string> = {
  А: 'A',
  В: 'B',
  Е: 'E',
  К: 'K',
  М: 'M',
  Н: 'H',
  О: 'O',
  Р: 'P',
  С: 'C',
  Т: 'T',
  У: 'Y',
  Х: 'X',
};

/** Normalizes a scanned or typed code: case, spaces, dashes, and Cyrillic letters that look like Latin ones. */
export function normalizeAccessCode(input: string): string {
  const code = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2212-]/g, '')
    .replace(/[А-Я]/g, (letter) => LATIN_BY_CYRILLIC_HOMOGLYPH[letter] ?? letter);
  return [...code].slice(0, MAX_ACCESS_CODE_LENGTH).join('');
}

/** Groups a normalized code by four characters: `K7M2-94QX`. */
export function formatAccessCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
