import { type Migration, runStatements } from './statements';

export const createAccounts: Migration = (db) =>
  runStatements(
    db,
    `
    create table households (
      id text primary key,
      name text not null,
      "joinCode" text not null unique,
      "ownerId" text not null,
      points integer not null check (points >= 0),
      "lifetimePoints" integer not null check ("lifetimePoints" >= points),
      "currentStreakWeeks" integer not null check ("currentStreakWeeks" >= 0),
      "bestStreakWeeks" integer not null check ("bestStreakWeeks" >= "currentStreakWeeks"),
      "lastActiveWeek" text,
      "disposalCount" integer not null check ("disposalCount" >= 0),
      "categoriesSeen" text not null,
      "codesPausedAt" bigint,
      "createdAt" bigint not null
    ) [clustered];
    create index households_paused on households ("codesPausedAt") where "codesPausedAt" is not null;

    create table users (
      id text primary key,
      email text not null unique,
      "displayName" text not null,
      "householdId" text references households on delete set null,
      "createdAt" bigint not null
    ) [clustered];
    create index users_by_household on users ("householdId");

    create table sign_ins (
      "tokenHash" text primary key,
      "userId" text not null references users on delete cascade,
      "lastUsedAt" bigint not null
    ) [clustered];
    create index sign_ins_by_user on sign_ins ("userId");
    create index sign_ins_by_use on sign_ins ("lastUsedAt");

    create table passcodes (
      id text primary key,
      "emailHash" text not null,
      "passcodeHash" text not null,
      "expiresAt" bigint not null
    ) [clustered];
    create index passcodes_by_email on passcodes ("emailHash");

    create table rate_windows (
      key text primary key,
      hits integer not null,
      "endsAt" bigint not null
    ) [clustered];

    create table idempotency_keys (
      "keyHash" text primary key,
      "householdId" text not null references households on delete cascade,
      "recordId" text not null,
      "createdAt" bigint not null
    ) [clustered];
    create index idempotency_keys_by_household on idempotency_keys ("householdId");
    create index idempotency_keys_by_age on idempotency_keys ("createdAt");
    `,
  );
