import {
  type Category,
  type CodeStatus,
  codeStatusAt,
  latestPlausibleExpiry,
  limits,
  type ScanResult,
} from '@recycling/contract';

import { dayMs, minuteMs } from './time';

const heaviestBagGrams = 200_000;
/** How far the age that a bin reports for a bag may exceed the code's own age. */
const ageSlackMs = 10 * minuteMs;
/** How long a code stays valid after an accepted check, while the bag goes in. */
export const checkGraceMs = 10 * minuteMs;
/** Scanners read a code several times while it is held up. */
const repeatedReadMs = minuteMs;

export interface ScannedCode {
  status: CodeStatus;
  category: Category;
  createdAt: number;
  expiresAt: number;
  /** When the scanning bin last had a check of this code accepted. */
  checkedAt: number | null;
}

export interface Scan {
  kind: 'check' | 'disposal';
  arrivedAt: number;
  /** The categories that the bin takes. */
  accepted: Category[];
  /** The category that the bin says went in. */
  named?: Category | null;
  secondsAgo?: number | null;
}

/** When the scan happened at the bin. A check is always dated now. */
export function scanTime(
  { createdAt, checkedAt }: Pick<ScannedCode, 'createdAt' | 'checkedAt'>,
  { kind, arrivedAt, secondsAgo }: Scan,
): number {
  if (kind === 'check') return arrivedAt;
  const byAge = typeof secondsAgo === 'number' ? arrivedAt - Math.round(secondsAgo * 1000) : -Infinity;
  return Math.max(byAge >= createdAt - ageSlackMs ? byAge : (checkedAt ?? arrivedAt), createdAt);
}

/** The expiry is implausibly far ahead, so the clock is wrong now or was wrong when the code was issued. */
export const isAheadOfClock = ({ expiresAt }: ScannedCode, now: number): boolean =>
  expiresAt > latestPlausibleExpiry(now);

/** The time by which the code's expiry is judged. */
function judgedAt(code: ScannedCode, scan: Scan): number {
  const { kind, arrivedAt } = scan;
  const isTooLate = arrivedAt > code.expiresAt + limits.lateReportDays * dayMs;
  if (kind === 'check' || isTooLate || isAheadOfClock(code, arrivedAt)) return arrivedAt;
  const bagAt = scanTime(code, scan);
  return code.checkedAt !== null && bagAt - code.checkedAt <= checkGraceMs ? code.checkedAt : bagAt;
}

export function judgeScan(code: ScannedCode, scan: Scan): ScanResult {
  const status = codeStatusAt(code.status, code.expiresAt, judgedAt(code, scan));
  if (status === 'used') return 'already_used';
  return status === 'active' ? judgeCategory(code, scan) : 'expired';
}

export function judgeCategory(code: Pick<ScannedCode, 'category' | 'checkedAt'>, scan: Scan): ScanResult {
  // The server's check opened the flap, so later edits to the bin's categories do not matter.
  const wasLetIn = scan.kind === 'disposal' && code.checkedAt !== null;
  const isTaken = wasLetIn || scan.accepted.includes(code.category);
  return isTaken && (scan.named ?? code.category) === code.category ? 'ok' : 'category_mismatch';
}

export const isRepeatedRead = (bagAt: number, scanAt: number): boolean => Math.abs(scanAt - bagAt) <= repeatedReadMs;

/** A faulty scale costs no points: its reading is dropped. */
export function plausibleWeight(grams: number | null | undefined): number | null {
  return typeof grams === 'number' && grams >= 0 && grams <= heaviestBagGrams ? Math.round(grams) : null;
}
