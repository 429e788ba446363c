import { type Migration, runStatements } from './statements';

export const mergeIdempotencyKeys: Migration = (db) =>
  runStatements(
    db,
    `
    alter table idempotency_keys rename to resident_keys;
    create table idempotency_keys (
      "keyHash" text primary key,
      "householdId" text references households on delete cascade,
      "requestHash" text,
      result bytea,
      "recordId" text,
      "createdAt" bigint not null
    ) [clustered];

    insert into idempotency_keys ("keyHash", "householdId", "recordId", "createdAt")
      select "keyHash", "householdId", "recordId", "createdAt" from resident_keys;
    insert into idempotency_keys ("keyHash", "requestHash", result, "createdAt")
      select "keyHash", "requestHash", reply, "createdAt" from staff_writes;
    drop table resident_keys;
    drop table staff_writes;

    create index idempotency_keys_by_household on idempotency_keys ("householdId");
    create index idempotency_keys_by_age on idempotency_keys ("createdAt");
    `,
  );
