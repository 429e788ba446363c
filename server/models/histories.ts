import type { Queries } from '../database/database';
import type { DisposalRow, HouseholdRow, PointEntryRow } from '../database/tables';

export interface History {
  household: HouseholdRow;
  /** By week, oldest first. */
  disposals: Pick<DisposalRow, 'codeId' | 'week' | 'category' | 'pointsAwarded' | 'streakBonus'>[];
  entries: Pick<PointEntryRow, 'reason' | 'refId' | 'delta'>[];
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
  const disposalsOf = byHousehold(
    await db
      .selectFrom('codes')
      .innerJoin('disposals', 'disposals.codeId', 'codes.id')
      .select(['codes.householdId', 'codeId', 'week', 'disposals.category', 'pointsAwarded', 'streakBonus'])
      .where('codes.householdId', 'in', ids)
      .orderBy('week')
      .execute(),
  );
  const entriesOf = byHousehold(
    await db
      .selectFrom('point_entries')
      .select(['householdId', 'reason', 'refId', 'delta'])
      .where('householdId', 'in', ids)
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
    disposals: disposalsOf(household.id),
    entries: entriesOf(household.id),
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
