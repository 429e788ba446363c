import type { Queries } from '../database/database';
import type { HouseholdRow } from '../database/tables';

export interface History {
  household: HouseholdRow;
  /** Oldest first. */
  weeks: { week: string; disposals: number; streakBonus: number }[];
  categories: number;
  bonuses: { week: string; delta: number }[];
  badgeIds: string[];
}

const householdsPerPage = 200;

function byHousehold<Row extends { householdId: string }>(rows: Row[]): (householdId: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.householdId);
    if (group) group.push(row);
    else groups.set(row.householdId, [row]);
  }
  return (householdId) => groups.get(householdId) ?? [];
}

async function historiesOf(db: Queries, households: HouseholdRow[]): Promise<History[]> {
  const ids = households.map(({ id }) => id);
  const disposals = db
    .selectFrom('disposals')
    .select('householdId')
    .where('householdId', 'in', ids)
    .groupBy('householdId');

  const weeksOf = byHousehold(
    await disposals
      .select(({ fn }) => [
        'week',
        fn.countAll<number>().as('disposals'),
        fn.sum<number>('streakBonus').as('streakBonus'),
      ])
      .groupBy('week')
      .orderBy('week')
      .execute(),
  );
  const categoriesOf = byHousehold(await disposals.select('category').groupBy('category').execute());
  const bonusesOf = byHousehold(
    await db
      .selectFrom('point_entries')
      .select(['householdId', 'refId as week', 'delta'])
      .where('householdId', 'in', ids)
      .where('reason', '=', 'streak')
      .execute(),
  );
  const badgesOf = byHousehold(
    await db
      .selectFrom('household_badges')
      .select(['householdId', 'badgeId'])
      .where('householdId', 'in', ids)
      .execute(),
  );

  return households.map((household) => ({
    household,
    weeks: weeksOf(household.id),
    categories: categoriesOf(household.id).length,
    bonuses: bonusesOf(household.id),
    badgeIds: badgesOf(household.id).map(({ badgeId }) => badgeId),
  }));
}

/** What every household has done, read a page at a time so that memory stays flat. */
export async function* allHistories(db: Queries): AsyncGenerator<History> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const households: HouseholdRow[] = await db
      .selectFrom('households')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(householdsPerPage)
      .execute();
    if (households.length > 0) yield* await historiesOf(db, households);
    after = households.at(-1)?.id;
  }
}

export function badgeRules(db: Queries): Promise<{ id: string; rule: string }[]> {
  return db.selectFrom('badges').select(['id', 'rule']).execute();
}
