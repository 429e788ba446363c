import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { Tables } from '../database/tables';

export const episodesFor = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('episodes')
    .leftJoin('episode_views', (join) => join.onRef('episodeId', '=', 'episodes.id').on('userId', '=', userId))
    .select(['id', 'title', 'durationMin', 'slides', 'quizId', 'completedAt'])
    .where('retiredAt', 'is', null)
    .orderBy('sortOrder')
    .orderBy('id'),
);

export const findOfferedEpisode = preparedOne((db, { id }: { id: string }) =>
  db.selectFrom('episodes').select('id').where('id', '=', id).where('retiredAt', 'is', null),
);

export const findOfferedQuiz = preparedOne((db, { quizId }: { quizId: string }) =>
  db.selectFrom('episodes').select('questions').where('quizId', '=', quizId).where('retiredAt', 'is', null),
);

export async function addEpisodeView(tx: Queries, view: Tables['episode_views']): Promise<void> {
  await tx
    .insertInto('episode_views')
    .values(view)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
