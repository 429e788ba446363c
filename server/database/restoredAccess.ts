import Sqlite from 'better-sqlite3';

/** In the tables that every released schema has, since a backup is migrated only when it is served. */
const toReview = {
  'Operators (end one with "operators remove")': 'select email from operators order by email',
  "Partners' addresses (change them in the admin)": 'select distinct email from partner_addresses order by email',
  'Bins with the key that they had then (replace one with "bins key")':
    'select id from bins where "keyHash" is not null and "retiredAt" is null order by "sortOrder"',
};

/** Ends the staff's sign-ins in a restored copy, and describes the access that has come back with it. */
export function reviewRestoredAccess(copy: string): string {
  const connection = new Sqlite(copy);
  try {
    connection.exec('delete from staff_sign_ins');
    const lists = Object.entries(toReview).map(([what, query]) => {
      const names = connection.prepare<[], string>(query).pluck().all();
      return `  ${what}: ${names.join(', ') || 'none'}`;
    });
    return [
      'Staff must sign in again. Whatever access was ended after the backup works again, so review:',
      ...lists,
      'Accounts that were deleted since then are back, and codes and vouchers that were used can be used again.',
    ].join('\n');
  } finally {
    connection.close();
  }
}
