import { limits, pointsPerDisposal, quizRules } from '@recycling/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import type { Period } from '../rules/periods';
import { checkGraceMs } from '../rules/scan';

/** Selects, as `id`, the records that break an invariant. */
type Offenders = RawBuilder<unknown>;

/** Pairs each of the `causes` (id, householdId, delta) with one of the `entries`, and selects what is left over. */
function oneToOne(causes: RawBuilder<unknown>, entries: RawBuilder<unknown>): Offenders {
  return sql`
    select id from (
      select causes.*, 1 as side from (${causes}) causes
      union all
      select "refId", "householdId", delta, -1 from point_entries where ${entries}
    ) both_sides group by id, "householdId", delta having sum(side) <> 0`;
}

/** By invariant, the checks that take one query for the whole city. */
export const cityChecks: Record<string, Offenders> = {
  // In order and with a limit, or SQLite would not merge the two tables as it reads them.
  'Each used code has a disposal': sql`
    select id from codes where status = 'used' except select "codeId" from disposals order by 1 limit 100`,
  'Take-backs and the corrections that take points match one to one': oneToOne(
    sql`select t."codeId" as id, "householdId", -points as delta
      from take_backs t cross join disposals d where d."codeId" = t."codeId" and points > 0`,
    sql`delta < 0 and reason = 'correction'`,
  ),
  'A take-back takes no more than its bag earned': sql`
    select "codeId" as id from take_backs where points > ${sql.lit(pointsPerDisposal)}`,
  'Vouchers and redeem entries match one to one': oneToOne(
    sql`select id, "householdId", -cost as delta from vouchers`,
    sql`delta < 0 and reason = 'redeem'`,
  ),
  'Paid quiz attempts and quiz entries match one to one': oneToOne(
    sql`select id, "householdId", "pointsAwarded" as delta from quiz_attempts
      where "pointsAwarded" > 0 and "householdId" is not null`,
    sql`reason = 'quiz'`,
  ),
  [`A quiz pays only for a pass, once for a user and ${quizRules.paidPassesPerHousehold} times for a household`]: sql`
    with paid as (select * from quiz_attempts where "pointsAwarded" > 0)
    select id from paid
    where "pointsAwarded" <> ${sql.lit(quizRules.points)} or score * 100 < total * ${sql.lit(quizRules.passPercent)}
    union all
    select min(id) from paid where "userId" is not null group by "userId", "quizId" having count(*) > 1
    union all
    select min(id) from paid where "householdId" is not null
    group by "householdId", "quizId" having count(*) > ${sql.lit(quizRules.paidPassesPerHousehold)}`,
  [`Each household has its owner among at most ${limits.members} members`]: sql`
    select h.id from households h
    where not exists (select 1 from users u where u.id = h."ownerId" and u."householdId" = h.id)
      or (select count(*) from users u where u."householdId" = h.id) > ${sql.lit(limits.members)}`,
  'Deleted households used no more vouchers than they bought': sql`
    select "partnerId" as id from deleted_vouchers group by "partnerId" having sum(used) > sum(issued)`,
};

/**
 * Selects the bags of a period that lack their code, or were neither in time nor counted. Ids rise with time, so a period's rows lie together
 * in each table and index that this reads.
 */
export function unfoundedBags({ start, end }: Period): Offenders {
  const correction = sql`select 1 from point_entries e where e."refId" = d."codeId" and e.reason <> 'streak'
    and e.delta > 0 and e.reason = 'correction' and e."householdId" = d."householdId"`;
  // A subquery, since for a join PostgreSQL would read all codes for every period.
  return sql`
    select d."codeId" as id from disposals d
    where d."verifiedAt" >= ${start} and d."verifiedAt" < ${end} and not coalesce((
      select case
        when c."householdId" <> d."householdId" or c.category <> d.category or c.status = 'active' then false
        when c.status = 'used' then d."verifiedAt" <= c."expiresAt" + ${sql.lit(checkGraceMs)}
        else exists (${correction})
      end from codes c where c.id = d."codeId"
    ), false)`;
}

export async function findOffenders(db: Queries, offenders: Offenders, most: number): Promise<string[]> {
  // Materialised, or the limit would tempt PostgreSQL into a plan that is slow when there is no offender.
  const found = sql<{
    id: string;
  }>`with offenders as materialized (${offenders}) select id from offenders limit ${most}`;
  return (await found.execute(db)).rows.map(({ id }) => id);
}
