import type { Category } from './fields';
import { limits } from './limits';

/** A token modulo this gives its category, so that a bin with no connection knows which flap to open. */
export const tokenDivisor = 97n;

// Installed bins rely on these numbers, so none may change.
export const tokenRemainders: Record<Category, bigint> = { plastic: 1n, paper: 2n, glass: 3n, metal: 4n };

const tokenPattern = new RegExp(`^\\d{${limits.tokenDigits}}$`);

export const isToken = (text: string): boolean => tokenPattern.test(text);

export function categoryNamedBy(text: string): Category | undefined {
  if (!isToken(text)) return undefined;
  const remainder = BigInt(text) % tokenDivisor;
  return (Object.keys(tokenRemainders) as Category[]).find((category) => tokenRemainders[category] === remainder);
}
