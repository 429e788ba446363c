import { limits, pointsPerDisposal } from '@recycling/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';

export interface LedgerCheck {
  invariant: string;
  /** Selects, as `id`, the records that break it. */
  offenders: RawBuilder<unknown>;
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
          and c.category = d.category and d."verifiedAt" <= c."expiresAt")`,
  },
  {
    invariant: 'Each disposal has exactly one entry',
    offenders: sql`
      select d."codeId" as id from disposals d
      where (select count(*) from point_entries e where e."refId" = d."codeId" and e.reason <> 'streak') <> 1`,
  },
  {
    invariant: 'Each disposal entry pays a disposal of its household',
    offenders: sql`
      select e.id from point_entries e where e.reason = 'disposal' and not exists (
        select 1 from disposals d
        where d."codeId" = e."refId" and d."householdId" = e."householdId"
          and d."pointsAwarded" = e.delta and e.delta = ${sql.lit(pointsPerDisposal)})`,
  },
  {
    invariant: 'No household has two bonuses for one week',
    offenders: sql`
      select "householdId" as id from point_entries where reason = 'streak'
      group by "refId", "householdId" having count(*) > 1`,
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
