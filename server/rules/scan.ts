import { type Category, type CodeStatus, codeStatusAt, limits, type ScanResult } from '@recycling/contract';

const heaviestBagGrams = 200_000;
const tokenPattern = new RegExp(`^\\d{${limits.tokenDigits}}$`);

export const isToken = (text: string): boolean => tokenPattern.test(text);

export function judgeScan(
  code: { status: CodeStatus; expiresAt: number; category: Category },
  accepted: Category[],
  named: Category | null | undefined,
  now: number,
): ScanResult {
  const status = codeStatusAt(code.status, code.expiresAt, now);
  if (status === 'used') return 'already_used';
  if (status !== 'active') return 'expired';
  return accepted.includes(code.category) && (named ?? code.category) === code.category ? 'ok' : 'category_mismatch';
}

/** A faulty scale costs no points: its reading is dropped. */
export function believableWeight(grams: number | null | undefined): number | null {
  return typeof grams === 'number' && grams >= 0 && grams <= heaviestBagGrams ? Math.round(grams) : null;
}
