import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

/** Matches no PIN. Verifying against it makes an unknown phone number take as long as a wrong PIN. */
export const UNMATCHABLE_PIN_HASH = `${'00'.repeat(SALT_BYTE_COUNT)}:${'00'.repeat(KEY_BYTE_COUNT)}`;

function deriveKey(pin: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(pin, salt, KEY_BYTE_COUNT, SCRYPT_OPTIONS, (error, key) => (error ? reject(error) : resolve(key)));
  });
}

/** Returns `salt:key`, both hexadecimal. */
export async function hashPin(pin: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const key = await deriveKey(pin, salt);
  return `${salt}:${key.toString('hex')}`;
}

export async function verifyPin(pin: string, pinHash: string): Promise<boolean> {
  const [salt = '', expectedKey = ''] = pinHash.split(':');
  return timingSafeEqual(await deriveKey(pin, salt), Buffer.from(expectedKey, 'hex'));
}
