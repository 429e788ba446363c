import { existsSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

/** In the tables that every released schema has, since a backup is migrated only when it is served. */
const toReview = {
  'Operators (end one with "operators remove")': 'select email from operators order by email',
  "Partners' addresses (change them in the admin)": 'select distinct email from partner_addresses order by email',
  'Bins with the key that they had then (replace one with "bins key")':
    'select id from bins where "keyHash" is not null and "retiredAt" is null order by "sortOrder"',
};

const allSignInsAreBack = "Residents' sign-ins that were ended after the backup work again.";

/** Ends the restored sessions that the replaced database no longer has, and returns a message about the result. */
function keepSignInsEnded(connection: Sqlite.Database, replaced: string): string {
  if (!existsSync(replaced)) return allSignInsAreBack;
  try {
    connection.prepare('attach ? as replaced').run(replaced);
    // The empty database of a new server knows nothing of who was signed out.
    const shared =
      'select 1 from users join replaced.users using (id) union all select 1 from bins join replaced.bins using (id)';
    if (!connection.prepare(shared).get()) return allSignInsAreBack;
    connection.exec('delete from main.sign_ins where "tokenHash" not in (select "tokenHash" from replaced.sign_ins)');
    return "Residents' sign-ins that were ended after the backup stay ended.";
  } catch (error) {
    return `The earlier database cannot be read (${(error as Error).message}). ${allSignInsAreBack}`;
  }
}

/** Ends sign-ins in a copy that is about to replace a database, and describes the access that comes back with it. */
export function reviewRestoredAccess(copy: string, replaced: string): string {
  const connection = new Sqlite(copy);
  try {
    connection.exec('delete from staff_sign_ins');
    const lists = Object.entries(toReview).map(([what, query]) => {
      const names = connection.prepare<[], string>(query).pluck().all();
      return `  ${what}: ${names.join(', ') || 'none'}`;
    });
    return [
      keepSignInsEnded(connection, replaced),
      'Staff must sign in again. Any other access that was ended after the backup works again, so review:',
      ...lists,
      'Accounts that were deleted since then are back, and codes and vouchers that were used can be used again.',
    ].join('\n');
  } finally {
    connection.close();
  }
}
