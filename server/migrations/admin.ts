import { type Migration, runStatements } from './statements';

export const createAdmin: Migration = (db) =>
  runStatements(
    db,
    `
    create table operators (
      email text primary key
    ) [clustered];

    create table partner_addresses (
      email text not null,
      "partnerId" text not null references partners,
      primary key (email, "partnerId")
    ) [clustered];

    create table staff_sign_ins (
      "tokenHash" text primary key,
      email text not null,
      "createdAt" bigint not null
    ) [clustered];

    create table pictures (
      id text primary key,
      type text not null,
      bytes bytea not null
    );

    create index vouchers_by_age on vouchers ("issuedAt", id);
    `,
  );
