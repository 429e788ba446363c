import { readableAddress } from '@recycling/contract';

import { type Migration, runStatements } from './statements';

export const reviseSigningIn: Migration = async (db) => {
  await runStatements(
    db,
    `
    alter table passcodes add column "networkKey" text;
    alter table passcodes add column "tokenHash" text;
    create index passcodes_by_age on passcodes ("expiresAt");
    create index rate_windows_by_age on rate_windows ("endsAt");

    delete from quiz_attempts where "userId" is null and "pointsAwarded" = 0;
    update quiz_attempts set score = 0, total = 0 where "userId" is null;
    insert into revisions (name, value) select 'erasures', '' from users limit 1;

    create table pruning_clock (at bigint not null);
    insert into pruning_clock select "lastUsedAt" from sign_ins order by "lastUsedAt" desc limit 1;
    `,
  );
  for (const table of ['users', 'operators', 'partner_addresses', 'staff_sign_ins']) {
    for (const { email } of await db.selectFrom(table).select('email').where('email', 'like', '%xn--%').execute()) {
      const readable = readableAddress(email);
      const isTaken = await db.selectFrom(table).select('email').where('email', '=', readable).executeTakeFirst();
      if (!isTaken) await db.updateTable(table).set({ email: readable }).where('email', '=', email).execute();
    }
  }
};
