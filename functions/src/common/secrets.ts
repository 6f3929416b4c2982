import { createHash, randomBytes, randomInt } from 'node:crypto';
import { ACCESS_CODE_ALPHABET } from '@kezek/domain';

/** 128 random bits as hexadecimal, valid as a document id and a URL segment. */
export function generateToken(): string {
  return randomBytes(16).toString('hex');
}

/** A random code for people to read and type. */
export function generateAccessCode(length: number): string {
  return Array.from({ length }, () => ACCESS_CODE_ALPHABET[randomInt(ACCESS_CODE_ALPHABET.length)]).join('');
}

export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
