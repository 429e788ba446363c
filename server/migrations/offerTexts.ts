import { type Migration, runStatements } from './statements';

export const addOfferTexts: Migration = (db) =>
  runStatements(
    db,
    `
    alter table partners add column address text not null default '';
    alter table rewards add column titles text;
    alter table vouchers add column titles text;
    create index unused_vouchers_by_household on vouchers ("householdId", "expiresAt") where "usedAt" is null;
    create index purchases_by_household on point_entries ("householdId", at, id) where reason = 'redeem';
    alter table users add column departure text;
    `,
  );
