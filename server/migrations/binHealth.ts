import { type Migration, runStatements } from './statements';

export const addBinHealth: Migration = (db) =>
  runStatements(
    db,
    `
    alter table bins add column "silentAfterMs" integer not null default 1800000;
    alter table bins add column "batteryPercent" double precision;
    alter table bins add column firmware text;
    alter table bins add column fault text;
    alter table bins add column "testedAt" bigint;
    alter table bins add column "isKeyUnused" integer not null default 0;
    alter table bins add column "oldKeyTriedAt" bigint;
    update bins set "isKeyUnused" = 1 where "keyRefusedAt" is not null;
    drop index bins_by_last_seen;
    create index bins_by_silence on bins (("lastSeenAt" + "silentAfterMs"));

    create table service_codes (
      "tokenHash" text primary key,
      category text not null,
      "createdAt" bigint not null,
      "expiresAt" bigint not null
    ) [clustered];

    create table bin_problems (
      "binId" text not null references bins,
      "householdId" text not null references households on delete cascade,
      at bigint not null,
      primary key ("binId", "householdId")
    ) [clustered];
    create index bin_problems_by_household on bin_problems ("householdId");

    create index households_by_reference on households ((substr(id, length(id) - 5)));
    `,
  );
