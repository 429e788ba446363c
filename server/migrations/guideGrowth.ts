import { type Migration, runStatements } from './statements';

export const addGuideGrowth: Migration = (db) =>
  runStatements(db, `alter table guide_entries add column key text not null default ''`);
