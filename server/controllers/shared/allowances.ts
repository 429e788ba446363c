import type { Queries } from '../../database/database';
import { addHit, findOpenWindow, takeHitBack, type WindowAt } from '../../models/rateWindows';
import { Refusal } from '../../refusal';
import type { Allowance } from '../../rules/allowances';
import { clockSlackMs } from '../../rules/lifetimes';
import { digest } from '../../secrets';

// Hashed, because a subject may be an e-mail or network address.
export const keyOf = ({ what, subject }: Allowance): string => digest(what, ...subject);

const windowAt = (allowance: Allowance, now: number): WindowAt => ({
  key: keyOf(allowance),
  now,
  latestEnd: now + allowance.windowMs + clockSlackMs,
});

/** Of the allowances for which `passedUntil` gives a time, refuses by the one that lasts longest. */
async function longestRefusal(
  allowances: Allowance[],
  now: number,
  passedUntil: (allowance: Allowance) => Promise<number | undefined>,
): Promise<Refusal | undefined> {
  let refusal: Refusal | undefined;
  for (const allowance of allowances) {
    const waitMs = ((await passedUntil(allowance)) ?? now) - now;
    if (waitMs > (refusal?.retryAfterMs ?? 0)) {
      refusal = new Refusal('rate_limited', `The limit is ${allowance.most} ${allowance.what}.`, waitMs);
    }
  }
  return refusal;
}

/** The refusal that one more hit would meet. It writes nothing, so a flood that is past a limit costs no commit. */
export const foreseeRefusal = (db: Queries, allowances: Allowance[], now: number): Promise<Refusal | undefined> =>
  longestRefusal(allowances, now, async (allowance) => {
    const window = await findOpenWindow(db, windowAt(allowance, now));
    return window && window.hits >= allowance.most ? window.endsAt : undefined;
  });

/** Counts one hit against each allowance, and returns the refusal if any was used up. */
export const countHits = (tx: Queries, allowances: Allowance[], now: number): Promise<Refusal | undefined> =>
  longestRefusal(allowances, now, async (allowance) => {
    const window = await addHit(tx, { ...windowAt(allowance, now), endsAt: now + allowance.windowMs });
    return window && window.hits > allowance.most ? window.endsAt : undefined;
  });

/** Counts one hit against each allowance, or refuses if any is used up. */
export async function spendAllowances(tx: Queries, allowances: Allowance[], now: number): Promise<void> {
  const refusal = await countHits(tx, allowances, now);
  if (refusal) throw refusal;
}

export async function refundAllowances(tx: Queries, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) await takeHitBack(tx, { key: keyOf(allowance) });
}
