import { randomInt } from 'node:crypto';

import { calls } from '@recycling/contract';

import type { Context } from '../server/lib/context';
import { alignBagTotals } from '../server/controllers/bagTotals';
import { cancelCode, issueCode } from '../server/controllers/codes';
import { createHousehold } from '../server/controllers/households';
import { redeemReward } from '../server/controllers/rewards';
import { confirmDisposal } from '../server/controllers/scans';
import type { Callers } from '../server/controllers/shared/callers';
import { withIdempotency } from '../server/controllers/shared/idempotency';
import { insideTransaction } from '../server/database/database';
import { shiftRewards } from '../server/models/admin/rewards';
import { binsInService } from '../server/models/bins';
import { findHousehold } from '../server/models/households';
import { pageOfOffers } from '../server/models/rewards';
import { findOrAddUser } from '../server/models/users';
import { changeVoucher } from '../server/models/vouchers';
import { splitCategories } from '../server/rules/categoryList';
import { dayMs, hourMs } from '../server/rules/time';
import { newId } from '../server/lib/secrets';
import { allHouseholdIds } from './queries';

const weekMs = 7 * dayMs;
const weeks = 12;
const language = 'en';
const issue = withIdempotency(calls.issueCode, issueCode);
const redeem = withIdempotency(calls.redeemReward, redeemReward);

const families =
  `Babić Bašić Begić Blažević Đurić Hadžić Hodžić Ilić Janković Jurić Knežević Kovačević Lukić Marić Marković
  Mehić Mujić Nikolić Pavlović Perić Petrović Popović Radić Savić Simić Softić Stanić Tomić Vidović Vuković`.split(
    /\s+/,
  );

interface SampleBag {
  at: number;
  family: number;
  /** Something for the operator to look into. */
  anomaly?: 'cancelled' | 'empty';
}

const pick = <Item>(items: Item[]): Item => items[randomInt(items.length)] as Item;

/** Families join over the first weeks, and bring up to between one and six bags a week. */
function planBags(now: number): SampleBag[] {
  const bags: SampleBag[] = families.flatMap((_name, family) =>
    Array.from({ length: weeks - (family % 5) }, (_week, weeksAgo) =>
      Array.from({ length: randomInt(2 + (family % 6)) }, () => ({
        at: now - weeksAgo * weekMs - randomInt(weekMs),
        family,
      })),
    ).flat(),
  );
  const anomalies: SampleBag[] = [
    ...[1, 2].map((family): SampleBag => ({ at: now - family * dayMs, family, anomaly: 'cancelled' })),
    ...[1, 2, 3].map((hours): SampleBag => ({ at: now - 2 * dayMs + hours * hourMs, family: 0, anomaly: 'empty' })),
  ];
  return [...bags, ...anomalies].sort((first, second) => first.at - second.at);
}

async function addHousehold(context: Context, family: number): Promise<Callers['member']> {
  const email = `family${family + 1}@example.org`;
  const person = {
    id: newId(),
    email,
    displayName: `${families[family]}`,
    householdId: null,
    createdAt: context.clock(),
  };
  const user = await context.database.write((tx) => findOrAddUser(tx, person));
  const body = { name: `${families[family]} (made up)` };
  const { id } = await createHousehold(context, { caller: { user, tokenHash: '' }, body, language });
  return { user, householdId: id };
}

async function dispose(
  context: Context,
  caller: Callers['member'],
  bin: Callers['bin'],
  { anomaly }: SampleBag,
): Promise<void> {
  const category = pick(splitCategories(bin.categories));
  const { id, token } = await issue(context, { caller, body: { category }, language });
  if (anomaly === 'cancelled') await cancelCode(context, { caller, params: { id }, language });
  const weightGrams = anomaly === 'empty' ? randomInt(20) : randomInt(400, 4000);
  await confirmDisposal(context, { caller: bin, body: { token, binId: bin.id, weightGrams }, language });
}

async function redeemAnyReward(context: Context, caller: Callers['member'], until: number): Promise<void> {
  const { read, write } = context.database;
  const { points = 0 } = (await findHousehold(read, { id: caller.householdId })) ?? {};
  const { items } = await pageOfOffers(read, { limit: 50 });
  const affordable = items.filter(({ cost, stock, perHousehold }) => cost <= points && stock > 0 && !perHousehold);
  if (affordable.length === 0) return;

  const params = { id: pick(affordable).id };
  const voucher = await redeem(context, { caller, params, query: {}, language });
  const usedAt = context.clock() + randomInt(Date.parse(voucher.expiresAt) - context.clock());
  await write(async (tx) => {
    if (usedAt < until) await changeVoucher(tx, voucher.id, { usedAt });
    // The stock is kept for whoever tries the demo.
    await shiftRewards(tx, [{ ...params, stock: 1 }]);
  });
}

/** Plays twelve past weeks through the real controllers, in one transaction, unless the city has households. */
export async function addSampleHouseholds(context: Context): Promise<void> {
  await alignBagTotals(context);
  const today = context.clock();
  await context.database.write(async (tx) => {
    const bins = (await binsInService(tx)).filter(({ status }) => status === 'online');
    if ((await allHouseholdIds(tx)).length > 0 || bins.length === 0) return;

    const database = insideTransaction(context.database, tx, () => undefined);
    // The configured limits must not reject the sample history.
    const settings = { ...context.settings, rateLimitFactor: 100, weeklyCodeLimit: 25 };
    const members = new Map<number, Callers['member']>();
    for (const bag of planBags(today)) {
      const pastContext = { ...context, database, settings, clock: () => bag.at };
      const caller = members.get(bag.family) ?? (await addHousehold(pastContext, bag.family));
      members.set(bag.family, caller);
      const bin = bag.anomaly || randomInt(3) === 0 ? bins[0] : undefined;
      await dispose(pastContext, caller, { ...(bin ?? pick(bins)), lastSeenAt: null }, bag);
      if (randomInt(8) === 0) await redeemAnyReward(pastContext, caller, today);
    }
  });
}
