import { type Migration, runStatements } from './statements';

export const addStaffWrites: Migration = (db) =>
  runStatements(
    db,
    `
    create table staff_writes (
      "keyHash" text primary key,
      "requestHash" text not null,
      reply bytea,
      "createdAt" bigint not null
    );
    create index staff_writes_by_age on staff_writes ("createdAt");

    alter table rewards add column "stockShifts" integer not null default 0;
    `,
  );
