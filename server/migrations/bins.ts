import { type Migration, runStatements } from './statements';

export const createBins: Migration = (db) =>
  runStatements(
    db,
    `
    create table bins (
      id text primary key,
      "sortOrder" integer not null,
      name text not null,
      address text not null,
      lat double precision not null check (lat between -90 and 90),
      lon double precision not null check (lon between -180 and 180),
      categories text not null check (categories <> ''),
      status text not null check (status in ('online', 'full', 'offline')),
      "keyHash" text unique,
      "lastSeenAt" bigint,
      "retiredAt" bigint,
      "updatedAt" bigint not null,
      check ("retiredAt" is null or "keyHash" is null)
    ) [clustered];
    create index bins_by_last_seen on bins ("lastSeenAt");

    create table guide_entries (
      id text primary key,
      "sortOrder" integer not null,
      item text not null,
      aliases text not null,
      category text check (category in ('plastic', 'paper', 'glass', 'metal')),
      note text not null,
      language text not null
    );

    create table revisions (
      name text primary key,
      value text not null
    );
    insert into revisions (name, value) values ('bins', '');
    `,
  );
