import { type ImportOptions, inLanguage } from '@recycling/contract';

import type { Queries } from '../../database/database';
import type { EpisodeRow } from '../../database/tables';
import { addEpisodes, episodesAfter, patchEpisodes } from '../../models/episodeImports';
import { Refusal } from '../../refusal';
import type { ImportKind, Writer, Writes } from '../kind';
import { quoted } from '../limits';
import { nameKey } from '../match';
import { eachStored } from '../turns';
import { type FileEpisode, readEpisodes } from './episodeFile';

/** Passes are paid by a quiz's id, so two episodes cannot share one. */
async function requireOwnQuizzes(db: Queries | undefined, { additions, patches }: Writes<FileEpisode>): Promise<void> {
  const owners = new Map<string, string>();
  function claim(id: string, quizId: string): void {
    const owner = owners.get(quizId) ?? id;
    if (owner !== id) {
      const pair = `Episodes ${quoted(owner)} and ${quoted(id)}`;
      throw new Refusal('bad_request', `${pair} both have the quizId ${quoted(quizId)}. Give each quiz its own.`);
    }
    owners.set(quizId, id);
  }
  await eachStored(
    async (after) => (db ? episodesAfter(db, after) : []),
    ({ id, quizId }) => claim(id, quizId),
  );
  for (const { id, fields } of additions) claim(id, fields.quizId ?? id);
  for (const { id, fields } of patches) if (fields.quizId) claim(id, fields.quizId);
}

export function episodeOf({ title, durationMin, slides, quizId, questions }: EpisodeRow): FileEpisode {
  const quiz = { questions: JSON.parse(questions) };
  return { title: JSON.parse(title), durationMin, slides: JSON.parse(slides), quizId, quiz };
}

export const episodeWriter: Writer<FileEpisode> = {
  add: (tx, episodes) =>
    addEpisodes(
      tx,
      episodes.map(({ id, sortOrder, fields: { title, durationMin, slides, quizId = id, quiz } }) => ({
        id,
        sortOrder,
        title: JSON.stringify(title),
        durationMin,
        slides: JSON.stringify(slides),
        quizId,
        questions: JSON.stringify(quiz.questions),
        retiredAt: null,
      })),
    ),
  change: (tx, patches) =>
    patchEpisodes(
      tx,
      patches.map(({ id, sortOrder, fields: { title, slides, quiz, ...plain } }) => ({
        id,
        sortOrder,
        ...plain,
        title: title && JSON.stringify(title),
        slides: slides && JSON.stringify(slides),
        questions: quiz && JSON.stringify(quiz.questions),
      })),
    ),
};

export function episodesKind({ encoding }: ImportOptions): ImportKind<FileEpisode> {
  return {
    name: 'episodes',
    idPrefix: 'e',
    showsIds: true,
    isOrdered: true,
    read: (bytes, onProgress) => readEpisodes(bytes, encoding, onProgress),
    identity: ({ title }) => nameKey(inLanguage(title, 'en')),
    label: ({ title, slides, quiz }) =>
      `${inLanguage(title, 'en')} · slides ${slides.length} · questions ${quiz.questions.length}`,
    storedAfter: async (db, after) =>
      (await episodesAfter(db, after)).map((row) => ({ id: row.id, sortOrder: row.sortOrder, fields: episodeOf(row) })),
    async writerFor(db, writes) {
      await requireOwnQuizzes(db, writes);
      return episodeWriter;
    },
  };
}
