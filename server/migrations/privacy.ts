import { type Migration, runStatements } from './statements';

export const addPrivacy: Migration = (db) =>
  runStatements(
    db,
    `
    create index notes_by_age on staff_actions (at) where note <> '';

    alter table staff_sign_ins add column "lastUsedAt" bigint not null default 0;
    update staff_sign_ins set "lastUsedAt" = "createdAt";
    `,
  );
