import { type Migration, runStatements } from './statements';

export const createLearning: Migration = (db) =>
  runStatements(
    db,
    `
    create table episodes (
      id text primary key,
      "sortOrder" integer not null,
      title text not null,
      "durationMin" integer not null,
      slides text not null,
      "quizId" text not null unique,
      questions text not null,
      "retiredAt" bigint
    );

    create table episode_views (
      "userId" text not null references users on delete cascade,
      "episodeId" text not null references episodes,
      "completedAt" bigint not null,
      primary key ("userId", "episodeId")
    ) [clustered];

    create table quiz_attempts (
      id text primary key,
      "userId" text references users on delete set null,
      "householdId" text references households on delete set null,
      "quizId" text not null,
      score integer not null check (score between 0 and total),
      total integer not null,
      "pointsAwarded" integer not null check ("pointsAwarded" >= 0),
      at bigint not null
    ) [clustered];
    create index quiz_attempts_by_user on quiz_attempts ("userId", "quizId", "pointsAwarded");
    create index quiz_attempts_by_household on quiz_attempts ("householdId", "quizId", "pointsAwarded");
    create index orphaned_quiz_attempts on quiz_attempts ("userId", "householdId") where "userId" is null and "householdId" is null;
    create unique index one_paid_pass_per_user on quiz_attempts ("userId", "quizId") where "pointsAwarded" > 0;
    `,
  );
