import { changeChecks } from './checks';
import { type Migration, runStatements } from './statements';

export const addActiveWeeks: Migration = async (db) => {
  await changeChecks(db, 'households', [
    {
      postgresName: 'households_check1',
      was: '"bestStreakWeeks" >= "currentStreakWeeks"',
      becomes: '"bestStreakWeeks" >= 0',
    },
  ]);
  await runStatements(
    db,
    `
    alter table households drop column "currentStreakWeeks";
    alter table households drop column "hasWeeksAhead";

    create table active_weeks (
      "householdId" text not null references households on delete cascade,
      week text not null,
      bonus integer not null check (bonus >= 0),
      primary key ("householdId", week)
    ) [clustered];
    insert into active_weeks
    select "householdId", week, sum(bonus) from (
      select "householdId", week, 0 as bonus from disposals
      union all
      select "householdId", "refId", delta from point_entries where reason = 'streak'
    ) weeks group by "householdId", week;

    alter table take_backs add column bonus integer not null default 0 check (bonus >= 0);
    alter table take_backs add column "fillsWeek" integer not null default 1;
    alter table households add column "takenBackAt" bigint;
    update households set "takenBackAt" = latest.at from (
      select "householdId", max(at) as at from take_backs t cross join disposals d
      where d."codeId" = t."codeId" group by "householdId"
    ) latest where id = latest."householdId";
    `,
  );
};
