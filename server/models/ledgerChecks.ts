import { limits, quizRules } from '@recycling/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import { checkGraceMs } from '../rules/scan';

export interface LedgerCheck {
  invariant: string;
  /** Selects, as `id`, the records that break it. */
  offenders: RawBuilder<unknown>;
}

/** Pairs each of the `causes` (id, householdId, delta) with an entry, and selects what is left over on either side. */
function oneToOne(reason: string, causes: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select id from (
      select causes.*, 1 as side from (${causes}) causes
      union all
      select "refId", "householdId", delta, -1 from point_entries where reason = ${sql.lit(reason)}
    ) both_sides group by id, "householdId", delta having sum(side) <> 0`;
}

export const ledgerChecks: LedgerCheck[] = [
  {
    invariant: "Each household's balance and lifetime points equal its entries, and neither is negative",
    offenders: sql`
      select h.id from households h left join (
        select "householdId", sum(delta) as balance, sum(case when delta > 0 then delta else 0 end) as earned
        from point_entries group by "householdId"
      ) e on e."householdId" = h.id
      where h.points < 0 or h.points <> coalesce(e.balance, 0) or h."lifetimePoints" <> coalesce(e.earned, 0)`,
  },
  {
    invariant: 'Each used code has a disposal',
    offenders: sql`
      select c.id from codes c
      where c.status = 'used' and not exists (select 1 from disposals d where d."codeId" = c.id)`,
  },
  {
    invariant: 'Each disposal has a used code of its household and category, confirmed in time',
    offenders: sql`
      select d."codeId" as id from disposals d where not exists (
        select 1 from codes c
        where c.id = d."codeId" and c.status = 'used' and c."householdId" = d."householdId"
          and c.category = d.category and d."verifiedAt" <= c."expiresAt" + ${sql.lit(checkGraceMs)})`,
  },
  {
    invariant: 'Vouchers and redeem entries match one to one',
    offenders: oneToOne('redeem', sql`select id, "householdId", -cost as delta from vouchers`),
  },
  {
    invariant: 'Paid quiz attempts and quiz entries match one to one',
    offenders: oneToOne(
      'quiz',
      sql`select id, "householdId", "pointsAwarded" as delta from quiz_attempts
        where "pointsAwarded" > 0 and "householdId" is not null`,
    ),
  },
  {
    invariant: `A quiz pays only for a pass, once for a user and ${quizRules.paidPassesPerHousehold} times for a household`,
    offenders: sql`
      with paid as (select * from quiz_attempts where "pointsAwarded" > 0)
      select id from paid
      where "pointsAwarded" <> ${sql.lit(quizRules.points)} or score * 100 < total * ${sql.lit(quizRules.passPercent)}
      union all
      select min(id) from paid where "userId" is not null group by "userId", "quizId" having count(*) > 1
      union all
      select min(id) from paid where "householdId" is not null
      group by "householdId", "quizId" having count(*) > ${sql.lit(quizRules.paidPassesPerHousehold)}`,
  },
  {
    invariant: `Each household has its owner among at most ${limits.members} members`,
    offenders: sql`
      select h.id from households h
      where not exists (select 1 from users u where u.id = h."ownerId" and u."householdId" = h.id)
        or (select count(*) from users u where u."householdId" = h.id) > ${sql.lit(limits.members)}`,
  },
];

export async function findOffenders(db: Queries, { offenders }: LedgerCheck, most: number): Promise<string[]> {
  // Materialised, or the limit would tempt PostgreSQL into a plan that is slow when there is no offender.
  const found = sql<{
    id: string;
  }>`with offenders as materialized (${offenders}) select id from offenders limit ${most}`;
  return (await found.execute(db)).rows.map(({ id }) => id);
}
