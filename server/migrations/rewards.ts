import { type Migration, runStatements } from './statements';

export const createRewards: Migration = (db) =>
  runStatements(
    db,
    `
    create table partners (
      id text primary key,
      name text not null,
      category text not null,
      "retiredAt" bigint
    );

    create table rewards (
      id text primary key,
      "partnerId" text not null references partners,
      title text not null,
      cost integer not null check (cost > 0),
      stock integer not null check (stock >= 0),
      "validDays" integer not null check ("validDays" > 0),
      "retiredAt" bigint,
      "createdAt" bigint not null
    );
    create index rewards_by_age on rewards ("createdAt", id);

    create table vouchers (
      id text primary key,
      "rewardId" text not null references rewards,
      "partnerId" text not null references partners,
      "householdId" text not null references households on delete cascade,
      "redeemedBy" text references users on delete set null,
      code text not null unique,
      title text not null,
      partner text not null,
      cost integer not null check (cost > 0),
      "issuedAt" bigint not null,
      "expiresAt" bigint not null,
      "usedAt" bigint check ("usedAt" <= "expiresAt")
    ) [clustered];
    create index vouchers_by_household on vouchers ("householdId", "issuedAt", id);
    create index vouchers_by_redeemer on vouchers ("redeemedBy");
    `,
  );
