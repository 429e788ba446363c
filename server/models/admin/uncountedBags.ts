import type { Page, PageQuery } from '@recycling/contract';
import { type UncountedBag, uncountedResults } from '@recycling/contract/admin';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import type { Queries } from '../../database/database';
import { latestPlausibleTime } from '../../rules/periods';
import { statusAt } from '../codes';
import { readPage } from '../paging';

export type RefusedBag = Omit<UncountedBag, 'at' | 'countableAt' | 'householdBags'> & {
  at: number;
  reportedAt: number;
  expiresAt: number;
};
type RefusedBags = SelectQueryBuilder<{ bags: RefusedBag }, 'bags', RefusedBag>;

/** Must match the condition of the index of rejected bags exactly, or SQLite would not use it. */
const isRefusedBag = (scans: string): Expression<boolean> =>
  sql`${sql.table(scans)}.kind = 'disposal'
    and ${sql.table(scans)}.result in (${sql.join(uncountedResults.map((result) => sql.lit(result)))})`;

/** The first rejected disposal of each unused code, for as long as the scan log keeps it. */
function refusedBags(db: Queries, now: number): RefusedBags {
  // A time far in the future, from a wrong clock, is replaced by the nearest plausible one.
  const bagTime = sql`case when coalesce(s."bagAt", s.at) <= ${latestPlausibleTime(now)} then coalesce(s."bagAt", s.at)
    when s.at <= ${now} then s.at when codes."expiresAt" <= ${now} then codes."expiresAt" else ${now} end`;
  // Cross joins, so that SQLite starts from the few refused bags.
  const bags = sql<RefusedBag>`(
    select s."codeId" as id, s.at as "reportedAt", ${bagTime} as at, s."binId", b.name as "binName",
      s."weightGrams", s.result, codes.category, codes."householdId", h.name as "householdName",
      codes."expiresAt", ${statusAt(now)} as status
    from scans s cross join codes cross join households h cross join bins b
    where ${isRefusedBag('s')} and codes.id = s."codeId" and h.id = codes."householdId" and b.id = s."binId"
      and codes.status <> 'used'
      and not exists (
        select 1 from scans earlier
        where earlier."codeId" = s."codeId" and ${isRefusedBag('earlier')} and (earlier.at, earlier.id) < (s.at, s.id))
  )`;
  return db.selectFrom(bags.as('bags')).selectAll() as unknown as RefusedBags;
}

function uncountedBags(db: Queries, now: number): RefusedBags {
  return refusedBags(db, now)
    .where(sql<boolean>`not exists (select 1 from disposals where "codeId" = bags.id)`)
    .where(sql<boolean>`not exists (select 1 from dismissed_bags where "codeId" = bags.id)`);
}

export function findRefusedBag(db: Queries, codeId: string, now: number): Promise<RefusedBag | undefined> {
  return refusedBags(db, now).where('id', '=', codeId).executeTakeFirst();
}

const householdCodeIds = (householdId: string): Expression<string> =>
  sql`(select id from codes where "householdId" = ${householdId})`;

export function pageOfUncountedBags(
  db: Queries,
  { binId, householdId, ...page }: PageQuery & { binId?: string; householdId?: string },
  now: number,
): Promise<Page<RefusedBag>> {
  let bags = uncountedBags(db, now);
  if (binId) bags = bags.where('binId', '=', binId);
  if (householdId) bags = bags.where('id', 'in', householdCodeIds(householdId));
  return readPage(bags, 'bags', 'reportedAt', page);
}

export function countableBagsAt(db: Queries, binId: string, now: number): Promise<RefusedBag[]> {
  return uncountedBags(db, now).where('binId', '=', binId).where('status', '<>', 'active').orderBy('at').execute();
}

export async function countUncountedBags(db: Queries, now: number): Promise<number> {
  const bags = uncountedBags(db, now).clearSelect();
  return (await bags.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

/** How many such bags a household has had, settled or not, and how many of them on cancelled codes. */
export function countRefusedBags(
  db: Queries,
  householdId: string,
  now: number,
): Promise<{ all: number; cancelled: number }> {
  return refusedBags(db, now)
    .clearSelect()
    .select((eb) => [
      eb.fn.countAll<number>().as('all'),
      eb.fn.countAll<number>().filterWhere('status', '=', 'cancelled').as('cancelled'),
    ])
    .where('id', 'in', householdCodeIds(householdId))
    .executeTakeFirstOrThrow();
}

/** Returns false if it was dismissed before. */
export async function addDismissal(tx: Queries, codeId: string): Promise<boolean> {
  const added = tx.insertInto('dismissed_bags').values({ codeId });
  return (
    (
      await added
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .execute()
    ).length > 0
  );
}

export async function dropDismissal(tx: Queries, codeId: string): Promise<void> {
  await tx.deleteFrom('dismissed_bags').where('codeId', '=', codeId).execute();
}
