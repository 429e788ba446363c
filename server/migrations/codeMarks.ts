import { type Migration, runStatements } from './statements';

export const addCodeMarks: Migration = (db) =>
  runStatements(
    db,
    `
    alter table codes add column "bagIn" integer not null default 0;
    alter table codes add column printed integer not null default 0;
    alter table codes add column "passedAt" bigint;
    update codes
      set "passedAt" = (select max(at) from scans where "codeId" = codes.id and kind = 'check' and result = 'ok')
      where status = 'active';
    `,
  );
