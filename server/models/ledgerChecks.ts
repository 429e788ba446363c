import { categories, limits, quizRules } from '@recycling/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import { parseBadgeRule } from '../rules/badges';
import { lifetimes } from '../rules/lifetimes';
import { checkGraceMs } from '../rules/scan';
import { streakRules } from '../rules/streak';
import { fillsWeek } from './activeWeeks';

// Bags are stored by time, and point entries by household. The checks sort and merge them, since looking each row up
// takes three times as long.

/** A query whose rows have an `id`. */
type Rows = RawBuilder<unknown>;

/** Reads `rows` once, and has for each invariant the condition under which a row breaks it. */
interface Check {
  rows: Rows;
  brokenIf: Record<string, RawBuilder<unknown>>;
}

export const noneOf = (invariant: string, rows: Rows): Check => ({ rows, brokenIf: { [invariant]: sql`true` } });

/** Pairs each of the `causes` (id, householdId, delta) with one of the `entries`, and selects what is left over. */
function unmatched(causes: Rows, entries: RawBuilder<unknown>): Rows {
  return sql`
    select id from (
      select causes.*, 1 as side from (${causes}) causes
      union all
      select "refId", "householdId", delta, -1 from point_entries where ${entries}
    ) both_sides group by id, "householdId", delta having sum(side) <> 0`;
}

const isCredit = sql`reason in ('disposal', 'correction') and delta > 0`;
const categoriesSeen = sql`(${sql.join(
  categories.map((category) => sql`cast("categoriesSeen" like ${sql.lit(`%${category}%`)} as integer)`),
  sql` + `,
)})`;
const hasListedWeek = sql`exists (
  select 1 from active_weeks w where w."householdId" = disposals."householdId" and w.week = disposals.week)`;

const householdTotals: Check = {
  rows: sql`
    select h.*, coalesce(balance, 0) as balance, coalesce(earned, 0) as earned, coalesce(credits, 0) as credits,
      coalesce(bonuses, 0) as bonuses, coalesce(bags, 0) as bags, coalesce(kinds, 0) as kinds,
      coalesce(awarded, 0) as awarded, coalesce("bagBonuses", 0) as "bagBonuses", coalesce(taken, 0) as taken,
      coalesce("takenBonuses", 0) as "takenBonuses", coalesce("keptBonuses", 0) as "keptBonuses",
      coalesce("filledWeeks", 0) as "filledWeeks", coalesce("listedWeeks", 0) as "listedWeeks", "unlistedBags"
    from households h
    left join (
      select "householdId", sum(delta) as balance, sum(delta) filter (where reason <> 'redeem') as earned,
        count(*) filter (where ${isCredit}) as credits, sum(delta) filter (where reason = 'streak') as bonuses
      from point_entries group by "householdId"
    ) e on e."householdId" = h.id
    left join (
      select "householdId", count(*) as bags, count(distinct category) as kinds, sum("pointsAwarded") as awarded,
        sum("streakBonus") as "bagBonuses", count(distinct week) filter (where ${fillsWeek}) as "filledWeeks",
        count(*) filter (where not ${hasListedWeek} and ${fillsWeek}) as "unlistedBags"
      from disposals group by "householdId"
    ) d on d."householdId" = h.id
    left join (
      select "householdId", sum("pointsAwarded") as taken, sum(bonus) as "takenBonuses"
      from take_backs t cross join disposals d where d."codeId" = t."codeId" group by "householdId"
    ) t on t."householdId" = h.id
    left join (
      select "householdId", sum(bonus) as "keptBonuses", count(*) as "listedWeeks"
      from active_weeks group by "householdId"
    ) w on w."householdId" = h.id`,
  brokenIf: {
    "Each household's balance and lifetime points equal its entries, and neither is negative": sql`
      points < 0 or points <> balance or "lifetimePoints" <> earned`,
    "Each household's count of bags, categories and credits agrees with its disposals": sql`
      "disposalCount" <> bags or ${categoriesSeen} <> kinds or credits <> bags`,
    "Each household's weeks agree with its disposals": sql`"unlistedBags" > 0 or "filledWeeks" <> "listedWeeks"`,
    "Each household's bonus entries add up to the bonuses on its receipts": sql`bonuses <> "bagBonuses"`,
    "Each household's bonuses are those of its weeks, and those that were taken back": sql`
      bonuses <> "keptBonuses" + "takenBonuses"`,
    'Each household with a take-back is told so, and no other': sql`(taken = 0) <> ("takenBackAt" is null)`,
    'What each household may spend follows from its bags, less those taken back': sql`
      "bagPoints" <> awarded + bonuses - taken - "takenBonuses"`,
  },
};

// With an order, so that SQLite merges the two sides as it reads them.
const unpaidBags = sql`
  select id from (
    select "codeId" as id, "householdId", "pointsAwarded" from disposals
    except select "refId", "householdId", delta from point_entries where ${isCredit} order by 1, 2, 3 limit 100
  ) unpaid
  union all
  select "refId" from point_entries
  where reason = 'correction' and delta > 0 and (select status from codes where codes.id = "refId") = 'used'`;

const unfoundedBags = sql`
  select d."codeId" as id from disposals d left join codes c on c.id = d."codeId"
  where case
    when c.id is null or c."householdId" <> d."householdId" or c.category <> d.category or c.status = 'active' then true
    when c.status = 'used' then d."verifiedAt" > c."expiresAt" + ${sql.lit(checkGraceMs)}
    else not exists (select 1 from point_entries e where e."refId" = d."codeId" and e.reason <> 'streak'
      and e.delta > 0 and e.reason = 'correction' and e."householdId" = d."householdId")
  end`;

// Most bonuses equal one entry, so only the others are summed. A week's entries may exceed its bonus, by what was taken
// back.
const unpaidWeeks = sql`
  select "householdId" as id from active_weeks except select id from households
  union all
  select "householdId" from (
    select "householdId", week, bonus from active_weeks where bonus > 0
    except select "householdId", "refId", delta from point_entries where reason = 'streak'
  ) w where bonus > (
    select coalesce(sum(delta), 0) from point_entries
    where "householdId" = w."householdId" and reason = 'streak' and "refId" = week)`;

/** Numbers the ISO weeks in sequence: the Mondays up to 4 January of the year, then the week within it. */
const weekNumber = sql`((cast(substr(week, 1, 4) as integer) - 1) * 1461 / 4 - 12) / 7 + cast(substr(week, 7) as integer)`;

/** All the bonuses of an unbroken run of so many weeks. */
function bonusesOfRun(column: string): RawBuilder<number> {
  const [length, step, cap] = [sql.ref(column), sql.lit(streakRules.bonusPerWeek), sql.lit(streakRules.maxPaidWeeks)];
  return sql`${step} * case
    when ${length} = 0 then 0
    when ${length} <= ${cap} then ${length} * (${length} + 1) / 2 - 1
    else ${cap} * (${cap} + 1) / 2 - 1 + (${length} - ${cap}) * ${cap} end`;
}

// Weeks after the last active one were dated in the future, and may be paid in part or not at all. The best streak
// outlasts a take-back.
const wrongStreaks = sql`
  with weeks as (
    select "householdId", bonus, week <= "lastActiveWeek" as "isPast",
      ${weekNumber} - row_number() over (order by id, week) as run
    from households cross join active_weeks where "householdId" = id
  ), runs as (
    select "householdId", count(*) as length, sum(bonus) as paid, count(*) filter (where "isPast") as "pastLength",
      coalesce(sum(bonus) filter (where "isPast"), 0) as "pastPaid"
    from weeks group by "householdId", run
  )
  select id from households h left join (
    select "householdId", max(length) as longest, max("pastLength") as "pastLongest",
      count(*) filter (where paid > ${bonusesOfRun('length')} or "pastPaid" <> ${bonusesOfRun('pastLength')}) as mispaid
    from runs group by "householdId"
  ) streaks on "householdId" = id
  where mispaid > 0 or "bestStreakWeeks" < coalesce("pastLongest", 0)
    or "bestStreakWeeks" > case when "takenBackAt" is null then coalesce(longest, 0) else "disposalCount" end
    or ("lastActiveWeek" is not null
      and not exists (select 1 from active_weeks w where w."householdId" = h.id and week = "lastActiveWeek"))`;

/** A badge that is due but not awarded is not an error: a new badge is awarded with each household's next bag. */
function unearnedBadges(badges: { id: string; rule: string }[]): Rows {
  const progress = { disposals: sql`"disposalCount"`, categories: categoriesSeen, streak: sql`"bestStreakWeeks"` };
  const earned = badges.flatMap(({ id, rule }) => {
    const goal = parseBadgeRule(rule);
    return goal ? sql`("badgeId" = ${id} and ${progress[goal.measure]} >= ${sql.lit(goal.least)})` : [];
  });
  return sql`select id from households join household_badges on "householdId" = id
    where not (${sql.join([sql`false`, ...earned], sql` or `)})`;
}

const wrongQuizPayments = sql`
  with paid as (select * from quiz_attempts where "pointsAwarded" > 0)
  select id from paid
  where "pointsAwarded" <> ${sql.lit(quizRules.points)} or score * 100 < total * ${sql.lit(quizRules.passPercent)}
  union all
  select min(id) from paid where "userId" is not null group by "userId", "quizId" having count(*) > 1
  union all
  select min(id) from paid where "householdId" is not null
  group by "householdId", "quizId" having count(*) > ${sql.lit(quizRules.paidPassesPerHousehold)}`;

// Each record holds a mailbox's latest code for one household. Codes from before release 0.3.0 have none.
const householdsOverLimit = (maxHouseholds: number): Rows => sql`
  select coalesce("householdId", id) as id from mailbox_records latest
  where kind = 'codes' and ${sql.lit(maxHouseholds)} < (
    select count(*) from mailbox_records where "mailboxHash" = latest."mailboxHash" and kind = 'codes'
      and at > latest.at - ${sql.lit(lifetimes.mailboxRecord)} and at <= latest.at)`;

export const ledgerChecks = (badges: { id: string; rule: string }[], maxHouseholds: number): Check[] => [
  householdTotals,
  noneOf('Disposals, and disposal entries or the corrections that count a bag, match one to one', unpaidBags),
  noneOf('Each week belongs to a household that has the entries for its bonus', unpaidWeeks),
  noneOf("Each household's streak and bonuses agree with its weeks", wrongStreaks),
  noneOf("Each household's badges agree with its disposals", unearnedBadges(badges)),
  noneOf('Each disposal has a code of its household and category that was used in time or counted', unfoundedBags),
  noneOf(
    'Each used code has a disposal',
    sql`select id from codes where status = 'used' except select "codeId" from disposals order by 1 limit 100`,
  ),
  noneOf(
    'Take-backs and the corrections that take points match one to one',
    unmatched(
      sql`select t."codeId" as id, "householdId", -points as delta
        from take_backs t cross join disposals d where d."codeId" = t."codeId" and points > 0`,
      sql`delta < 0 and reason = 'correction'`,
    ),
  ),
  noneOf(
    'A take-back takes no more than its bag earned',
    sql`select t."codeId" as id from take_backs t cross join disposals d
      where d."codeId" = t."codeId" and points > "pointsAwarded" + bonus`,
  ),
  noneOf(
    'Vouchers and redeem entries match one to one',
    unmatched(sql`select id, "householdId", -cost as delta from vouchers`, sql`delta < 0 and reason = 'redeem'`),
  ),
  noneOf(
    'Paid quiz attempts and quiz entries match one to one',
    unmatched(
      sql`select id, "householdId", "pointsAwarded" as delta from quiz_attempts
        where "pointsAwarded" > 0 and "householdId" is not null`,
      sql`reason = 'quiz'`,
    ),
  ),
  noneOf(
    `A quiz pays only for a pass, once for a user and ${quizRules.paidPassesPerHousehold} times for a household`,
    wrongQuizPayments,
  ),
  noneOf(
    `Each household has its owner among at most ${limits.members} members`,
    sql`select h.id from households h
      where not exists (select 1 from users u where u.id = h."ownerId" and u."householdId" = h.id)
        or (select count(*) from users u where u."householdId" = h.id) > ${sql.lit(limits.members)}`,
  ),
  noneOf(
    `A mailbox makes codes for at most ${maxHouseholds} households in any ${limits.mailboxDays} days`,
    householdsOverLimit(maxHouseholds),
  ),
  noneOf(
    'A pause holds an earlier owner only while its household is paused or deleted',
    sql`select id from households h where "codesPausedAt" is null and ("startedPaused" = 1
      or exists (select 1 from mailbox_records where "householdId" = h.id and kind = 'paused'))`,
  ),
  noneOf(
    'Deleted households used no more vouchers than they bought',
    sql`select "partnerId" as id from deleted_vouchers group by "partnerId" having sum(used) > sum(issued)`,
  ),
];

export interface Finding {
  invariant: string;
  /** The ids of the first few records that violate the invariant. Empty if it holds. */
  offenders: string[];
}

export const maxOffenders = 5;

export async function runCheck(db: Queries, { rows, brokenIf }: Check): Promise<Finding[]> {
  const selections = Object.values(brokenIf).map(
    (condition, index) => sql`
      select * from (select ${sql.lit(index)} as broken, id from checked where ${condition} limit ${maxOffenders}) few`,
  );
  // Materialised, or the limit would tempt PostgreSQL into a plan that is slow when there is no offender.
  const found = await sql<{ broken: number; id: string }>`
    with checked as materialized (${rows}) ${sql.join(selections, sql` union all `)}`.execute(db);
  return Object.keys(brokenIf).map((invariant, index) => ({
    invariant,
    offenders: found.rows.filter(({ broken }) => broken === index).map(({ id }) => id),
  }));
}
