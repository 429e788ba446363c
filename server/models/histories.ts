import { type Category, pointsPerDisposal } from '@recycling/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import type { HouseholdRow } from '../database/tables';
import type { Period } from '../rules/periods';

// For the audit. Bags lie by time and entries by household, so each is read in its own order and they meet in memory.
// Fetching one through the other, or sorting either, takes many times as long.

/** A bag's mark is the random end of its code's id, in hexadecimal. */
export const markLength = 8;
const markOf = (column: string): RawBuilder<string> => sql`substr(${sql.ref(column)}, ${sql.lit(37 - markLength)})`;

export interface BagGroup {
  week: string;
  category: Category;
  pointsAwarded: number;
  streakBonus: number;
  /** Each one's mark and then its household's id, joined by commas: a row for each would cost more than the query. */
  bags: string;
}

export function bagGroupsIn(db: Queries, { start, end }: Period): Promise<BagGroup[]> {
  const likeness = ['week', 'category', 'pointsAwarded', 'streakBonus'] as const;
  return db
    .selectFrom('disposals')
    .select([...likeness, sql<string>`string_agg(${markOf('codeId')} || "householdId", ',')`.as('bags')])
    .where('verifiedAt', '>=', start)
    .where('verifiedAt', '<', end)
    .groupBy(likeness)
    .orderBy('week')
    .execute();
}

/** How many bags each household has had taken back. */
export async function takeBackCounts(db: Queries): Promise<Map<string, number>> {
  const { rows } = await sql<{ householdId: string; bags: number }>`
    select "householdId", count(*) as bags from take_backs t cross join disposals d
    where d."codeId" = t."codeId" group by "householdId"`.execute(db);
  return new Map(rows.map(({ householdId, bags }) => [householdId, bags]));
}

/** A household's entries in sum, and its badges. */
export interface Ledger {
  balance: number;
  earned: number;
  /** The marks of the bags that its entries pay for, joined by commas. */
  credits: string;
  /** How many of those entries have the right amount and reason. */
  soundCredits: number;
  /** Such as `2027-W02 10,2027-W03 15`. */
  bonuses: string;
  badgeIds: string;
}

export async function ledgersAfter(db: Queries, after: string, most: number): Promise<(HouseholdRow & Ledger)[]> {
  const isCredit = sql`reason in ('disposal', 'correction') and delta > 0`;
  const wasUsed = sql`exists (select 1 from codes where codes.id = "refId" and status = 'used')`;
  const { rows } = await sql<HouseholdRow & Ledger>`
    with page as materialized (select * from households where id > ${after} order by id limit ${most})
    select page.*, coalesce(balance, 0) as balance, coalesce(earned, 0) as earned, coalesce(credits, '') as credits,
      coalesce(sound, 0) as "soundCredits", coalesce(bonuses, '') as bonuses,
      coalesce((select string_agg("badgeId", ',') from household_badges where "householdId" = page.id), '') as "badgeIds"
    from page left join (
      select "householdId", sum(delta) as balance, sum(delta) filter (where reason <> 'redeem') as earned,
        string_agg(${markOf('refId')}, ',') filter (where ${isCredit}) as credits,
        count(*) filter (where delta = ${sql.lit(pointsPerDisposal)} and
          case reason when 'correction' then not ${wasUsed} else reason = 'disposal' end) as sound,
        string_agg("refId" || ' ' || delta, ',') filter (where reason = 'streak') as bonuses
      from point_entries where "householdId" > ${after} and "householdId" <= (select max(id) from page)
      group by "householdId"
    ) entries on entries."householdId" = page.id order by page.id`.execute(db);
  return rows;
}

export function badgeRules(db: Queries): Promise<{ id: string; rule: string }[]> {
  return db.selectFrom('badges').select(['id', 'rule']).execute();
}
