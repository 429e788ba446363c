import { type Migration, runStatements } from './statements';

/** Without the totals' time zone, the next start counts them anew, and fills in the months. */
export const addActiveMonths: Migration = (db) =>
  runStatements(
    db,
    `
    alter table households add column "activeMonths" text not null default '';
    delete from revisions where name = 'time zone of totals';
    `,
  );
