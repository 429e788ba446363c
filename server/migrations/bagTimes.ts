import { type Migration, runStatements } from './statements';

// A week can now have several bonus entries, since a late bag pays what the weeks after it lack.
export const addBagTimes: Migration = (db) =>
  runStatements(
    db,
    `
    drop index one_bonus_per_week;
    alter table households add column "hasWeeksAhead" integer not null default 0;
    alter table codes add column "lastScan" text;
    alter table scans add column "bagAt" bigint;
    alter table scans add column "weightGrams" integer;

    alter table bins add column fill text not null default '{}';
    alter table bins add column "keyRefusedAt" bigint;
    create table replaced_bin_keys (
      "keyHash" text primary key,
      "binId" text not null references bins
    ) [clustered];
    update revisions set value = value || '+' where name = 'bins';
    `,
  );
