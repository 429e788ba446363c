import { hash, randomBytes, randomInt } from 'node:crypto';

export { v7 as newId } from 'uuid';

function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export const randomDigits = (length: number): string => randomText('0123456789', length);

/** A code that people read out and type, so it has no 0, O, 1, I or L. */
export const randomReadableCode = (length: number): string => randomText('23456789ABCDEFGHJKMNPQRSTUVWXYZ', length);

/** The prefix tells a person which kind of secret they hold. */
export const randomSecret = (prefix: string): string => `${prefix}_${randomBytes(32).toString('base64url')}`;

export const digest = (...parts: string[]): string => hash('sha256', parts.join('\n'), 'base64url');
