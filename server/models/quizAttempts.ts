import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import type { QuizAttemptRow } from '../database/tables';

/** The passes that have paid this user, in any household, or this household, through any user. */
export const paidPasses = prepared((db, who: { userId: string; householdId: string | null }) =>
  db
    .selectFrom('quiz_attempts')
    .select(['quizId', 'userId', 'householdId'])
    .where('pointsAwarded', '>', 0)
    .where((eb) => eb('userId', '=', who.userId).or('householdId', '=', who.householdId)),
);

/** Each different result that a user has had in each quiz. */
export const listScores = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('quiz_attempts').select(['quizId', 'score', 'total']).distinct().where('userId', '=', userId),
);

export const addAttempt = prepared((db, attempt: QuizAttemptRow) => db.insertInto('quiz_attempts').values(attempt));

export function storedAttempt(db: Queries, id: string): Promise<QuizAttemptRow> {
  return db.selectFrom('quiz_attempts').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Deletes attempts whose user and household are both gone. While either exists, it still needs them. */
export async function eraseOrphanedAttempts(tx: Queries): Promise<void> {
  await tx.deleteFrom('quiz_attempts').where('userId', 'is', null).where('householdId', 'is', null).execute();
}

/** For a pass that earned points, the household keeps the points and the quiz's name, with a score of 0 out of 0. */
export async function eraseQuizResults(tx: Queries, userId: string): Promise<void> {
  await tx
    .deleteFrom('quiz_attempts')
    .where('userId', '=', userId)
    .where((eb) => eb('pointsAwarded', '=', 0).or('householdId', 'is', null))
    .execute();
  await tx.updateTable('quiz_attempts').set({ score: 0, total: 0 }).where('userId', '=', userId).execute();
}
