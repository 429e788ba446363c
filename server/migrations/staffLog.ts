import { wordRowsOf } from '../rules/nameSearch';
import { isPostgres, type Migration, runStatements } from './statements';

const householdsAtATime = 250;

async function indexNames(db: Parameters<Migration>[0], after = ''): Promise<void> {
  const households = await db
    .selectFrom('households')
    .select(['id', 'name'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(householdsAtATime)
    .execute();
  const rows = households.flatMap(wordRowsOf);
  if (rows.length > 0) await db.insertInto('household_words').values(rows).execute();
  if (households.length === householdsAtATime) await indexNames(db, households.at(-1)?.id);
}

export const addStaffLog: Migration = async (db) => {
  // A word's beginning is a range only where text sorts by its bytes.
  const byBytes = isPostgres(db) ? 'collate "C"' : '';
  await runStatements(
    db,
    `
    create table staff_actions (
      at bigint not null,
      id text not null,
      "householdId" text references households on delete cascade,
      "userId" text references users on delete cascade,
      operator text not null,
      action text not null,
      note text not null,
      "subjectId" text,
      primary key (at, id)
    ) [clustered];
    create index staff_actions_by_household on staff_actions ("householdId", at, id);
    create index staff_actions_by_user on staff_actions ("userId");
    create index notes_with_addresses on staff_actions (note) where note like '%@%';

    create table household_words (
      word text ${byBytes} not null,
      "householdId" text not null references households on delete cascade,
      words text not null,
      primary key (word, "householdId")
    ) [clustered];
    create index household_words_by_household on household_words ("householdId");
    `,
  );
  await indexNames(db);
};
