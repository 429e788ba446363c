import { type Migration, runStatements } from './statements';

export const createImports: Migration = (db) =>
  runStatements(
    db,
    `
    create table imports (
      kind text primary key,
      revision text not null
    );

    create table imported_records (
      kind text not null,
      id text not null,
      identity text not null,
      stated text not null,
      primary key (kind, id)
    ) [clustered];
    `,
  );
