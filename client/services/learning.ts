import {
  calls,
  type Episode,
  hasErrorCode,
  type Locale,
  type Page,
  type Quiz,
  type QuizAttempt,
} from '@recycling/contract';

import { send } from '@/api/http';
import { serverUrl } from '@/api/serverUrl';
import { cacheStorage } from '@/device/cacheStorage';

import { cachedCall, type Query } from './cachedQuery';
import { createOutbox } from './outbox';
import { invalidateQueries, refreshHousehold, type ScopedKey, storageKey } from './queryClient';

export const episodesKey: ScopedKey = ['city', 'episodes'];
const quizKey = (id: string): ScopedKey => ['city', 'quiz', id];

export const episodesQuery = (language: Locale): Query<Page<Episode>> =>
  cachedCall([...episodesKey, language], calls.listEpisodes, {}, language);

export const quizQuery = (id: string, language: Locale): Query<Quiz> =>
  cachedCall([...quizKey(id), language], calls.readQuiz, { params: { id } }, language);

export const resolveImageUrl = (imageUrl: string): string =>
  imageUrl.startsWith('/') ? serverUrl + imageUrl : imageUrl;

export const watchedOutbox = createOutbox(
  cacheStorage,
  () => storageKey(['watchedMarks']),
  async (id) => {
    await send(calls.markWatched, { params: { id } });
    invalidateQueries({ queryKey: episodesKey });
  },
);

interface AnsweredQuiz {
  quiz: Quiz;
  answers: number[];
}

export type QuizOutcome = AnsweredQuiz & { attempt: QuizAttempt };

export async function attemptQuiz({ quiz, answers }: AnsweredQuiz, idempotencyKey: string): Promise<QuizOutcome> {
  const { id, version } = quiz;
  try {
    const attempt = await send(calls.attemptQuiz, { params: { id }, body: { answers, version }, idempotencyKey });
    if (attempt.pointsAwarded > 0) refreshHousehold();
    if (attempt.passed) invalidateQueries({ queryKey: episodesKey });
    return { quiz, answers, attempt };
  } catch (error) {
    if (hasErrorCode(error, 'quiz_changed')) await invalidateQueries({ queryKey: quizKey(id) });
    throw error;
  }
}
