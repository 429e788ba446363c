import { changeChecks } from './checks';
import { type Migration, runStatements } from './statements';

export const addCorrections: Migration = async (db) => {
  await runStatements(db, 'drop index one_entry_per_cause');
  await changeChecks(db, 'point_entries', [
    {
      postgresName: 'point_entries_reason_check',
      was: `reason in ('disposal', 'quiz', 'streak', 'redeem')`,
      becomes: `reason in ('disposal', 'quiz', 'streak', 'redeem', 'correction')`,
    },
    {
      postgresName: 'point_entries_check',
      was: `delta <> 0 and (delta < 0) = (reason = 'redeem')`,
      becomes: `delta <> 0 and (reason = 'correction' or (delta < 0) = (reason = 'redeem'))`,
    },
  ]);
  // `bag_totals` goes by the city's time zone, which is a setting, so the server fills it when it starts. It has a column
  // for each category because a row for each would be nearly a row for each bag.
  await runStatements(
    db,
    `
    create unique index one_credit_per_cause on point_entries ("refId") where reason <> 'streak' and delta > 0;
    create unique index one_debit_per_cause on point_entries ("refId") where delta < 0;

    alter table households add column "bagPoints" integer not null default 0 check ("bagPoints" >= 0);
    update households set "bagPoints" = "lifetimePoints" - coalesce(
      (select sum("pointsAwarded") from quiz_attempts where "householdId" = households.id), 0);
    alter table households add column "nearLimitAt" bigint;
    create index households_near_limit on households ("nearLimitAt") where "nearLimitAt" is not null;
    alter table rewards add column "perHousehold" integer check ("perHousehold" > 0);

    create table take_backs (
      "codeId" text primary key references disposals on delete cascade,
      points integer not null check (points >= 0),
      at bigint not null
    ) [clustered];
    create table dismissed_bags (
      "codeId" text primary key references codes on delete cascade
    ) [clustered];
    create index refused_bags on scans (at, "codeId", "binId")
      where kind = 'disposal' and result in ('expired', 'category_mismatch');
    create index light_bags on disposals ("verifiedAt", "householdId", "binId", "weightGrams") where "weightGrams" < 50;
    create index first_bags on household_badges ("earnedAt", "codeId") where "badgeId" = 'first-disposal';

    create table bag_totals (
      day text not null,
      "binId" text not null references bins,
      "plasticBags" integer not null,
      "paperBags" integer not null,
      "glassBags" integer not null,
      "metalBags" integer not null,
      "plasticGrams" bigint not null,
      "paperGrams" bigint not null,
      "glassGrams" bigint not null,
      "metalGrams" bigint not null,
      primary key (day, "binId")
    ) [clustered];
    create table deleted_bags (
      day text not null,
      "binId" text not null references bins,
      category text not null,
      bags integer not null check (bags > 0),
      grams bigint not null check (grams >= 0),
      primary key (day, "binId", category)
    ) [clustered];
    create table deleted_vouchers (
      day text not null,
      "partnerId" text not null references partners,
      issued integer not null check (issued >= 0),
      used integer not null check (used >= 0),
      primary key (day, "partnerId")
    ) [clustered];

    drop index vouchers_by_age;
    create index vouchers_by_age on vouchers ("issuedAt", id, "partnerId");
    create index vouchers_by_use on vouchers ("usedAt", "partnerId") where "usedAt" is not null;
    `,
  );
};
