import { flagRules } from '@recycling/contract/admin';
import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import type { BinDay, FirstBag, LightBag } from '../../rules/flags';
import type { Days, Period } from '../../rules/periods';
import { minuteMs } from '../../rules/time';
import { bagsIn } from '../disposals';
import { allCategories } from './report';

// Each query has an index of its own, which an ordinary bag does not touch.

export function lightBagsIn(db: Queries, period: Period): Promise<Omit<LightBag, 'day'>[]> {
  return bagsIn(db, period)
    .select((eb) => ['householdId', 'binId', 'verifiedAt as at', eb.ref('weightGrams').$notNull().as('grams')])
    .where('weightGrams', '<', sql.lit(flagRules.lightGrams))
    .orderBy('verifiedAt')
    .execute();
}

/** The totals of the bins that have taken a light bag. */
export function daysOfLightBins(db: Queries, period: Period, days: Days): Promise<BinDay[]> {
  const bins = bagsIn(db, period).select('binId').where('weightGrams', '<', sql.lit(flagRules.lightGrams));
  return db
    .selectFrom('bag_totals')
    .select(['binId', 'day', allCategories('Bags').as('bags'), allCategories('Grams').as('grams')])
    .where('day', '>=', days.from)
    .where('day', '<=', days.to)
    .where('binId', 'in', bins)
    .orderBy('day')
    .execute();
}

/** Households' first bags, by bin and time, without those that have too few others near them to form a cluster. */
export async function crowdedFirstBags(db: Queries, { start, end }: Period): Promise<FirstBag[]> {
  const reach = sql.lit(flagRules.crowdMinutes * minuteMs);
  const { rows } = await sql<FirstBag>`
    select "householdId", "binId", at from (
      select d."householdId", "binId", "verifiedAt" as at,
        count(*) over (partition by "binId" order by "verifiedAt" range between ${reach} preceding and ${reach} following) as near
      from household_badges b cross join disposals d
      where "badgeId" = 'first-disposal' and "earnedAt" >= ${start} and "earnedAt" < ${end}
        and d."codeId" = b."codeId"
        and not exists (select 1 from take_backs t where t."codeId" = d."codeId")
    ) firsts where near >= ${flagRules.crowdHouseholds} order by "binId", at`.execute(db);
  return rows;
}

export function householdsNearLimit(db: Queries, { start, end }: Period): Promise<{ id: string; at: number }[]> {
  return db
    .selectFrom('households')
    .select((eb) => ['id', eb.ref('nearLimitAt').$notNull().as('at')])
    .where('nearLimitAt', '>=', start)
    .where('nearLimitAt', '<', end)
    .orderBy('nearLimitAt', 'desc')
    .limit(flagRules.mostOfAKind)
    .execute();
}

export function binsOfDeletedHouseholds(
  db: Queries,
  days: Days,
): Promise<{ binId: string; bags: number; day: string }[]> {
  return db
    .selectFrom('deleted_bags')
    .select((eb) => ['binId', eb.fn.sum<number>('bags').as('bags'), eb.fn.max('day').as('day')])
    .where('day', '>=', days.from)
    .where('day', '<=', days.to)
    .groupBy('binId')
    .having((eb) => eb.fn.sum('bags'), '>', flagRules.deletedBags)
    .orderBy('bags', 'desc')
    .limit(flagRules.mostOfAKind)
    .execute();
}

const watchedColumns = ['id', 'name', 'createdAt', 'codesPausedAt'] as const;
export type WatchedRow = Pick<HouseholdRow, (typeof watchedColumns)[number]>;

export async function householdsAmong(db: Queries, ids: string[]): Promise<WatchedRow[]> {
  return ids.length === 0 ? [] : db.selectFrom('households').select(watchedColumns).where('id', 'in', ids).execute();
}

export async function binsAmong(db: Queries, ids: string[]): Promise<{ id: string; name: string }[]> {
  return ids.length === 0 ? [] : db.selectFrom('bins').select(['id', 'name']).where('id', 'in', ids).execute();
}

export function pausedHouseholds(db: Queries): Promise<WatchedRow[]> {
  const households = db.selectFrom('households').select(watchedColumns);
  return households.where('codesPausedAt', 'is not', null).orderBy('codesPausedAt', 'desc').execute();
}

export function binsWithOldKeyTried(
  db: Queries,
  { start, end }: Period,
): Promise<{ id: string; name: string; at: number }[]> {
  return db
    .selectFrom('bins')
    .select((eb) => ['id', 'name', eb.ref('oldKeyTriedAt').$notNull().as('at')])
    .where('oldKeyTriedAt', '>=', start)
    .where('oldKeyTriedAt', '<', end)
    .orderBy('oldKeyTriedAt', 'desc')
    .limit(flagRules.mostOfAKind)
    .execute();
}
