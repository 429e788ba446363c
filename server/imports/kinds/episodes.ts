import { type ImportOptions, inLanguage } from '@recycling/contract';

import type { Queries } from '../../database/database';
import {
  addEpisodes,
  changeEpisodes,
  toEpisode,
  episodesAfter,
  type EpisodeWithQuizId,
} from '../../models/admin/episodes';
import { nameKey } from '../../rules/names';
import type { ImportKind, Writes } from '../kind';
import { forEachStored } from '../batches';
import { FileError, message, quoted } from '../message';
import { readEpisodes } from './episodeFile';

/** Passes are paid by a quiz's id, so two episodes cannot share one. */
async function requireOwnQuizzes(
  db: Queries | undefined,
  { additions, patches }: Writes<EpisodeWithQuizId>,
): Promise<void> {
  const owners = new Map<string, string>();
  function claim(id: string, quizId: string): void {
    const owner = owners.get(quizId) ?? id;
    if (owner !== id)
      throw new FileError('sharedQuiz', { first: quoted(owner), second: quoted(id), id: quoted(quizId) });
    owners.set(quizId, id);
  }
  await forEachStored(
    async (after) => (db ? episodesAfter(db, after) : []),
    ({ id, quizId }) => claim(id, quizId),
  );
  for (const { id, fields } of additions) claim(id, fields.quizId ?? id);
  for (const { id, fields } of patches) if (fields.quizId) claim(id, fields.quizId);
}

export function episodesKind({ encoding }: ImportOptions): ImportKind<EpisodeWithQuizId> {
  return {
    name: 'episodes',
    idPrefix: 'e',
    showsIds: true,
    isOrdered: true,
    read: (bytes, onProgress) => readEpisodes(bytes, encoding, onProgress),
    identity: ({ title }) => nameKey(inLanguage(title, 'en')),
    label: ({ title, slides, quiz }) =>
      message('episodeLabel', {
        title: inLanguage(title, 'en'),
        slides: slides.length,
        questions: quiz.questions.length,
      }),
    listStored: async (db, after) =>
      (await episodesAfter(db, after)).map((row) => ({ id: row.id, sortOrder: row.sortOrder, fields: toEpisode(row) })),
    async createWriter(db, writes) {
      await requireOwnQuizzes(db, writes);
      return { add: addEpisodes, change: changeEpisodes };
    },
  };
}
