import type { Queries } from '../../database/database';
import { addHit, takeHitBack } from '../../models/rateWindows';
import { Refusal } from '../../refusal';
import type { Allowance } from '../../rules/allowances';
import { digest } from '../../secrets';

// Hashed, because a subject may be an e-mail or network address.
const keyOf = ({ what, subject }: Allowance): string => digest(what, ...subject);

/** Counts one hit against each allowance, or refuses if any is used up. */
export async function spendAllowances(tx: Queries, allowances: Allowance[], now: number): Promise<void> {
  let longest: { allowance: Allowance; endsAt: number } | undefined;
  for (const allowance of allowances) {
    const [window] = await addHit(tx, { key: keyOf(allowance), now, endsAt: now + allowance.windowMs });
    if (window && window.hits > allowance.most && window.endsAt > (longest?.endsAt ?? 0)) {
      longest = { allowance, endsAt: window.endsAt };
    }
  }
  if (longest) {
    const { allowance, endsAt } = longest;
    throw new Refusal('rate_limited', `The limit is ${allowance.most} ${allowance.what}.`, endsAt - now);
  }
}

export async function refundAllowances(tx: Queries, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) await takeHitBack(tx, { key: keyOf(allowance) });
}
