import { randomSecret } from '../lib/secrets';
import { type Migration, runStatements } from './statements';

export const addMailboxes: Migration = async (db) => {
  await runStatements(
    db,
    `
    create table mailbox_records (
      id text primary key,
      "mailboxHash" text not null,
      kind text not null check (kind in ('codes', 'paused')),
      "householdId" text references households on delete set null,
      at bigint not null
    ) [clustered];
    create unique index one_record_per_mailbox on mailbox_records ("householdId", kind, "mailboxHash");
    create index mailbox_records_by_hash on mailbox_records ("mailboxHash", kind, at);
    create index mailbox_records_by_age on mailbox_records (at);

    alter table households add column "startedPaused" integer not null default 0;
    `,
  );
  await db
    .insertInto('revisions')
    .values({ name: 'mailbox salt', value: randomSecret('salt') })
    .execute();
};
