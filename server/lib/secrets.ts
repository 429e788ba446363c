import { hash, randomBytes, randomInt } from 'node:crypto';

import { type Category, limits, tokenDivisor, tokenRemainders } from '@recycling/contract';
import { v7 } from 'uuid';

/** UUIDv7 ids increase, so new rows are stored together. */
export const newId = (): string => v7();

function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export const randomDigits = (length: number): string => randomText('0123456789', length);

/** Random digits, except that their remainder encodes the category. That leaves about 100 bits to guess. */
export function randomToken(category: Category): string {
  const multiples = 10n ** BigInt(limits.tokenDigits) / tokenDivisor;
  const multiple = BigInt(`0x${randomBytes(24).toString('hex')}`) % multiples;
  return String(multiple * tokenDivisor + tokenRemainders[category]).padStart(limits.tokenDigits, '0');
}

/** A code that people read out and type, so it has no 0, O, 1, I or L. */
export const randomReadableCode = (length: number): string => randomText('23456789ABCDEFGHJKMNPQRSTUVWXYZ', length);

/** The prefix tells a person which kind of secret they hold. */
export const randomSecret = (prefix: string): string => `${prefix}_${randomBytes(32).toString('base64url')}`;

export const digest = (...parts: string[]): string => hash('sha256', parts.join('\n'), 'base64url');
