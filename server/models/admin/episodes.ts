import type { EpisodeFields } from '@recycling/contract';

import type { Queries } from '../../database/database';
import type { EpisodeRow } from '../../database/tables';
import { batchSize, type CityRecord, insertRows, patchRows, type RecordChange } from '../batches';

/** Without a `quizId`, a new episode's quiz takes the episode's id. */
export type EpisodeWithQuizId = EpisodeFields & { quizId?: string };

export function toEpisode({ title, durationMin, slides, quizId, questions }: EpisodeRow): EpisodeWithQuizId {
  const quiz = { questions: JSON.parse(questions) };
  return { title: JSON.parse(title), durationMin, slides: JSON.parse(slides), quizId, quiz };
}

/** One page of all episodes, retired ones included. */
export function episodesAfter(db: Queries, id: string): Promise<EpisodeRow[]> {
  return db.selectFrom('episodes').selectAll().where('id', '>', id).orderBy('id').limit(batchSize).execute();
}

export function addEpisodes(tx: Queries, episodes: CityRecord<EpisodeWithQuizId>[]): Promise<void> {
  const rows = episodes.map(({ id, sortOrder, fields: { title, durationMin, slides, quizId = id, quiz } }) => ({
    id,
    sortOrder,
    title: JSON.stringify(title),
    durationMin,
    slides: JSON.stringify(slides),
    quizId,
    questions: JSON.stringify(quiz.questions),
    retiredAt: null,
  }));
  return insertRows(tx, 'episodes', rows);
}

export function changeEpisodes(tx: Queries, changes: RecordChange<EpisodeWithQuizId>[]): Promise<void> {
  const patches = changes.map(({ id, sortOrder, fields: { title, slides, quiz, ...plain } }) => ({
    id,
    sortOrder,
    ...plain,
    title: title && JSON.stringify(title),
    slides: slides && JSON.stringify(slides),
    questions: quiz && JSON.stringify(quiz.questions),
  }));
  return patchRows(tx, 'episodes', patches);
}
