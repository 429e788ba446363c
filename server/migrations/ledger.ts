import { type Migration, runStatements } from './statements';

// Each index that a confirmation touches at random costs it a page on disk. So there is none of disposals by household
// or of scans by bin: the first are counted from point entries, and the second are found by walking the log.
export const createLedger: Migration = (db) =>
  runStatements(
    db,
    `
    create table codes (
      id text primary key,
      "householdId" text not null references households on delete cascade,
      "createdBy" text references users on delete set null,
      category text not null check (category in ('plastic', 'paper', 'glass', 'metal')),
      token text not null,
      status text not null check (status in ('active', 'used', 'expired', 'cancelled')),
      "createdAt" bigint not null,
      "expiresAt" bigint not null
    ) [clustered];
    create unique index codes_by_token on codes (token);
    create index codes_by_household on codes ("householdId", "createdAt", id);
    create index codes_by_creator on codes ("createdBy");

    create table disposals (
      "codeId" text primary key references codes on delete cascade,
      "householdId" text not null,
      "binId" text not null references bins,
      category text not null,
      "weightGrams" integer check ("weightGrams" >= 0),
      "pointsAwarded" integer not null check ("pointsAwarded" > 0),
      "streakBonus" integer not null check ("streakBonus" >= 0),
      "scanId" text,
      week text not null,
      "verifiedAt" bigint not null
    ) [clustered];
    create index disposals_by_time on disposals ("verifiedAt", "codeId", "householdId", week, category);

    create table point_entries (
      "householdId" text not null references households on delete cascade,
      at bigint not null,
      id text not null,
      delta integer not null,
      reason text not null check (reason in ('disposal', 'quiz', 'streak', 'redeem')),
      "refId" text not null,
      primary key ("householdId", at, id),
      check (delta <> 0 and (delta < 0) = (reason = 'redeem'))
    ) [clustered];
    create unique index one_entry_per_cause on point_entries ("refId") where reason <> 'streak';
    create unique index one_bonus_per_week on point_entries ("refId", "householdId") where reason = 'streak';

    create table badges (
      id text primary key,
      "sortOrder" integer not null,
      name text not null,
      rule text not null,
      icon text not null
    ) [clustered];
    insert into badges (id, "sortOrder", name, rule, icon) values
      ('first-disposal', 1, 'First disposal', 'disposals>=1', 'sprout'),
      ('ten-disposals', 2, '10 disposals', 'disposals>=10', 'recycle'),
      ('all-categories', 3, 'All four categories', 'categories>=4', 'shape'),
      ('four-week-streak', 4, '4-week streak', 'streak>=4', 'fire');

    create table household_badges (
      "householdId" text not null references households on delete cascade,
      "badgeId" text not null references badges,
      "codeId" text not null,
      "earnedAt" bigint not null,
      primary key ("householdId", "badgeId")
    ) [clustered];

    create table scans (
      at bigint not null,
      id text not null,
      "binId" text not null references bins,
      kind text not null check (kind in ('check', 'disposal')),
      result text not null,
      "codeId" text references codes on delete set null,
      primary key (at, id)
    ) [clustered];
    create index scans_by_code on scans ("codeId");
    create index refused_scans on scans (result, at, id) where result <> 'ok';

    create table city_stats (
      week text primary key,
      households integer not null,
      "avgDisposals" double precision not null,
      p33 double precision not null,
      p66 double precision not null,
      "computedAt" bigint not null
    );
    `,
  );
