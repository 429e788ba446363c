import {
  type Category,
  codeStatusAt,
  type DisposalCode,
  disposalCodeSchema,
  type LastScan,
  limits,
  type Receipt,
} from '@recycling/contract';
import * as z from 'zod';

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;
const visitMs = 30 * minuteMs;

export const storedCodeSchema = disposalCodeSchema.extend({
  /** Its bag has earned points, or lost its chance to, and the user has not seen that yet. */
  isNews: z.boolean().optional(),
  /** A request to cancel it got no response. The next fetch of the code clears this. */
  mayBeCancelled: z.boolean().optional(),
});
export type StoredCode = z.infer<typeof storedCodeSchema>;

/** A code with its status at a given moment, which can be worked out offline. */
export type Code = StoredCode & { isWaiting?: boolean };

/** A bin that was offline can report a bag for some days after its code's expiry. */
export const isInReportingTime = ({ expiresAt }: DisposalCode, now: number): boolean =>
  now <= Date.parse(expiresAt) + limits.lateReportDays * dayMs;

const isClosed = ({ receipt, status, lastScan }: DisposalCode): boolean =>
  receipt !== undefined || status === 'cancelled' || lastScan?.result === 'expired';

export const mayStillCount = (code: DisposalCode, now: number): boolean =>
  !isClosed(code) && isInReportingTime(code, now);

/** The parts of a code that change with the clock alone. */
export function stateAt(code: DisposalCode, now: number): Pick<Code, 'status' | 'isWaiting'> {
  const status = codeStatusAt(code.status, Date.parse(code.expiresAt), now);
  const mayBeIn = code.bagIn || (status === 'expired' && code.passedAt !== null);
  return { status, isWaiting: mayBeIn && mayStillCount(code, now) };
}

/** Its QR can be shown. */
export const isScannable = ({ status, isWaiting }: Code): boolean => status === 'active' && !isWaiting;

/** Whether it can be offered for a bag: nothing suggests that it is meant for another. */
export const isReady = (code: Code): boolean =>
  isScannable(code) && !code.printed && code.passedAt === null && !code.mayBeCancelled;

/** Rounded up, so that a code which still works never reads "0 min". */
export function minutesLeft({ expiresAt }: DisposalCode, now: number): number {
  const minutes = Math.ceil((Date.parse(expiresAt) - now) / minuteMs);
  return Math.min(Math.max(minutes, 1), limits.codeLifetimeHours * 60);
}

export type Rejection = LastScan & { result: Exclude<LastScan['result'], 'ok'> };

export const findRejection = ({ lastScan }: DisposalCode): Rejection | undefined =>
  lastScan && lastScan.result !== 'ok' ? (lastScan as Rejection) : undefined;

/** All that a bag added to the balance. */
export const totalPoints = ({ pointsAwarded, streakBonus }: Receipt): number => pointsAwarded + streakBonus;

/** Codes that were made together have rising ids, in the order of their bags. */
export const oldestFirst = (a: DisposalCode, b: DisposalCode): number =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1);

/** A trip is the set of codes that one member issued together, for several bags. */
export const isSameTrip = (a: DisposalCode, b: DisposalCode): boolean =>
  a.createdBy === b.createdBy && a.createdAt === b.createdAt;

/** The bags of the latest visit to a bin, in the order in which they went in. */
export function latestVisit<Bag extends { at: number }>(bags: Bag[]): Bag[] {
  const latest = Math.max(...bags.map(({ at }) => at));
  return bags.filter(({ at }) => latest - at <= visitMs).sort((a, b) => a.at - b.at);
}

/** The categories for the "Same as last time" button. */
export function lastBags(codes: DisposalCode[]): Category[] {
  const bags = codes.flatMap(({ category, receipt }) => (receipt ? { category, at: Date.parse(receipt.usedAt) } : []));
  return latestVisit(bags)
    .slice(-limits.activeCodes)
    .map(({ category }) => category);
}

/** A bag, and the code assigned to it, if any. */
export interface Bag {
  category: Category;
  codeId?: string;
}

/** Gives each bag that has no code the first free one of its category. */
export function assignCodes(bags: Bag[], codes: DisposalCode[]): Bag[] {
  const taken = new Set(bags.map(({ codeId }) => codeId));
  return bags.map(({ category, codeId: assigned }) => {
    const codeId = assigned ?? codes.find((code) => code.category === category && !taken.has(code.id))?.id;
    taken.add(codeId);
    return { category, codeId };
  });
}

export const missingCategories = (bags: Bag[]): Category[] =>
  bags.filter(({ codeId }) => !codeId).map(({ category }) => category);

/**
 * Merges the server's version of a code into the cached one. `isNew` means that the code was issued since the phone's
 * last full fetch, so nobody here has seen its receipt.
 */
export function mergeCode(known: StoredCode | undefined, told: StoredCode, isNew: boolean): StoredCode {
  // A response that is older than a hub event must not bring the QR code back.
  if (known?.receipt && !told.receipt) return known;
  const isCredited = told.receipt !== undefined && (known ? !known.receipt : isNew);
  const isLost = known !== undefined && known.bagIn && !isClosed(known) && isClosed(told);
  return isCredited || isLost || known?.isNews ? { ...told, isNews: true } : told;
}
