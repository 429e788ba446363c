import { type calls, inLanguage, localeInfo, type Translated } from '@recycling/contract';

import type { Queries } from '../database/database';
import { addEpisodeView, episodesFor, findOfferedEpisode, findOfferedQuiz } from '../models/episodes';
import { postEntry } from '../models/pointEntries';
import { addAttempt, listScores, paidPasses, storedAttempt } from '../models/quizAttempts';
import { orNotFound, ApiError } from '../lib/apiError';
import { quizAttemptLimits } from '../rules/rateLimits';
import { isPass, pointsForPass, type Question, scoreAnswers } from '../rules/quiz';
import { isoTime } from '../rules/time';
import { digest, newId } from '../lib/secrets';
import { consumeRateLimits } from './shared/rateLimits';
import type { Controller, RecordController } from './shared/controller';
import { pointsChanged, writeAsUser } from './shared/membership';
import { wholeList } from './shared/views';

/** The version covers the questions, their order and their answers. */
async function offeredQuiz(
  db: Queries,
  quizId: string,
): Promise<{ questions: Question[]; version: string } | undefined> {
  const row = await findOfferedQuiz(db, { quizId });
  return row && { questions: JSON.parse(row.questions) as Question[], version: digest(row.questions).slice(0, 12) };
}

export const listEpisodes: Controller<'listEpisodes'> = async ({ database }, { caller, language }) => {
  const { id: userId, householdId } = caller.user;
  const paid = await paidPasses(database.read, { userId, householdId });
  const scores = await listScores(database.read, { userId });
  const passed = new Set(scores.filter(({ score, total }) => isPass(score, total)).map(({ quizId }) => quizId));
  return wholeList(
    (await episodesFor(database.read, { userId })).map((row) => ({
      id: row.id,
      title: inLanguage(JSON.parse(row.title) as Translated, language),
      durationMin: row.durationMin,
      slides: (JSON.parse(row.slides) as { text: Translated; imageUrl: Translated }[]).map(({ text, imageUrl }) => ({
        text: inLanguage(text, language),
        imageUrl: inLanguage(imageUrl, localeInfo[language].language),
      })),
      quizId: row.quizId,
      watched: row.completedAt !== null,
      passed: passed.has(row.quizId),
      quizPoints: pointsForPass({ quizId: row.quizId, userId, householdId }, paid),
    })),
  );
};

export const markWatched: Controller<'markWatched'> = (context, { caller, params }) =>
  writeAsUser(context, caller, async (tx, user) => {
    const episode = orNotFound(await findOfferedEpisode(tx, { id: params.id }), 'episode');
    await addEpisodeView(tx, { userId: user.id, episodeId: episode.id, completedAt: context.clock() });
  });

export const readQuiz: Controller<'readQuiz'> = async ({ database }, { params: { id }, language }) => {
  const { questions, version } = orNotFound(await offeredQuiz(database.read, id), 'quiz');
  return {
    id,
    version,
    questions: questions.map(({ prompt, options }) => ({
      prompt: inLanguage(prompt, language),
      options: options.map((option) => inLanguage(option, language)),
    })),
  };
};

export const attemptQuiz: RecordController<typeof calls.attemptQuiz> = {
  keyScope: ({ params }) => `quiz ${params.id}`,
  async create({ clock, settings }, { caller, params: { id: quizId }, body }, { tx, publish }) {
    const [userId, householdId] = [caller.user.id, caller.householdId];
    const now = clock();
    const { questions, version } = orNotFound(await offeredQuiz(tx, quizId), 'quiz');
    if (version !== (body.version ?? version))
      throw new ApiError('quiz_changed', 'This quiz has changed. Read it again.');
    await consumeRateLimits(tx, quizAttemptLimits(userId, settings.rateLimitFactor), now);
    const id = newId();
    const score = scoreAnswers(questions, body.answers);
    const paid = await paidPasses(tx, { userId, householdId });
    const pointsAwarded = isPass(score, questions.length) ? pointsForPass({ quizId, userId, householdId }, paid) : 0;

    await addAttempt(tx, { id, userId, householdId, quizId, score, total: questions.length, pointsAwarded, at: now });
    if (pointsAwarded > 0) {
      const points = await postEntry(tx, { householdId, delta: pointsAwarded, reason: 'quiz', refId: id, at: now });
      publish(pointsChanged(householdId, points));
    }
    return id;
  },
  async load(_context, { caller, body }, db, id) {
    const { quizId, score, total, pointsAwarded, at } = await storedAttempt(db, id);
    const quiz = await offeredQuiz(db, quizId);
    const isAsSeen = quiz !== undefined && quiz.version === (body.version ?? quiz.version);
    return {
      id,
      userId: caller.user.id,
      quizId,
      score,
      total,
      passed: isPass(score, total),
      pointsAwarded,
      at: isoTime(at),
      correctIndexes: isAsSeen ? quiz.questions.map(({ correctIndex }) => correctIndex) : [],
    };
  },
};
