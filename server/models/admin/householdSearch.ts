import type { Page, PageQuery } from '@recycling/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Queries } from '../../database/database';
import type { HouseholdRow, Tables } from '../../database/tables';
import { cursorAfter, parseCursor } from '../paging';

const lastCharacter = '\u{10FFFF}';
const commonFrom = 5000;

function namesWith(db: Queries, beginning: string): SelectQueryBuilder<Tables, 'household_words', object> {
  return db
    .selectFrom('household_words')
    .where('word', '>=', beginning)
    .where('word', '<', beginning + lastCharacter)
    .orderBy('word')
    .orderBy('householdId');
}

/** Most names share a word such as "home", so a search scans the index for its rarest word. */
async function planWalk(db: Queries, words: string[]): Promise<{ index: number; isLong: boolean }> {
  if (words.length === 1) return { index: 0, isLong: false };
  const counts = [];
  for (const word of words) {
    const matches = namesWith(db, word).select('word').limit(commonFrom).as('matches');
    const counted = db.selectFrom(matches).select((eb) => eb.fn.countAll<number>().as('count'));
    counts.push((await counted.executeTakeFirstOrThrow()).count);
  }
  const fewest = Math.min(...counts);
  return { index: counts.indexOf(fewest), isLong: fewest === commonFrom };
}

/** The ids of households with a word in their name that begins with each of `words`. Whole words come first. */
export async function pageOfNamed(database: Database, words: string[], page: PageQuery): Promise<Page<string>> {
  const { index, isLong } = await planWalk(database.read, words);
  const find = (db: Queries): Promise<Page<string>> => walk(db, words, index, page);
  return isLong ? database.report(find) : find(database.read);
}

async function walk(db: Queries, words: string[], rarest: number, { cursor, limit }: PageQuery): Promise<Page<string>> {
  // In place of a time, the cursor holds the index of the scanned word, with the last row's household and word.
  const after = cursor === undefined ? undefined : parseCursor(cursor);
  const walkedIndex = after?.time ?? rarest;
  const walked = words[walkedIndex] ?? lastCharacter;
  let names = namesWith(db, walked).select(['word', 'householdId', 'words']);
  if (after) {
    const [householdId, word = ''] = after.id.split(' ');
    names = names.where(sql<boolean>`(word, "householdId") > (${word}, ${householdId})`);
  }
  for (const word of words.filter((other) => other !== walked)) {
    names = names.where(sql<boolean>`' ' || words like ${`% ${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  }
  const rows = await names.limit(limit + 1).execute();

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    // A name with two matching words is listed only once.
    items: rows
      .slice(0, limit)
      .filter((row) => row.word === row.words.split(' ').find((word) => word.startsWith(walked)))
      .map(({ householdId }) => householdId),
    nextCursor: last ? cursorAfter(walkedIndex, `${last.householdId} ${last.word}`) : null,
  };
}

/** The households whose id ends in these six characters. */
export async function findByReference(db: Queries, reference: string): Promise<string[]> {
  // Must match the index's expression exactly.
  const found = db
    .selectFrom('households')
    .select('id')
    .where(sql`substr(id, length(id) - 5)`, '=', reference);
  return (await found.execute()).map(({ id }) => id);
}

type ListedHousehold = Pick<HouseholdRow, 'id' | 'name' | 'points' | 'codesPausedAt' | 'createdAt'> & {
  ownerEmail: string;
};

/** In the order of `ids`. */
export async function householdsWithOwners(db: Queries, ids: string[]): Promise<ListedHousehold[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('households')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['households.id', 'name', 'points', 'codesPausedAt', 'households.createdAt', 'email as ownerEmail'])
    .where('households.id', 'in', ids)
    .execute();
  return rows.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}
