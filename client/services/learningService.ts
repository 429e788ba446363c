import { calls, type Episode, type Language, type Page, type Quiz, type QuizAttempt } from '@recycling/contract';

import { failedWith } from '@/api/CallFailure';
import { send } from '@/api/http';
import { serverUrl } from '@/api/serverUrl';

import { cachedCall, type Query } from './cachedQuery';
import { queryClient, refreshHousehold, type ScopedKey } from './queryClient';

export const episodesKey: ScopedKey = ['city', 'episodes'];
const quizKey = (id: string): ScopedKey => ['city', 'quiz', id];

export const episodesQuery = (language: Language): Query<Page<Episode>> =>
  cachedCall([...episodesKey, language], calls.listEpisodes, {}, language);

export const quizQuery = (id: string, language: Language): Query<Quiz> =>
  cachedCall([...quizKey(id), language], calls.readQuiz, { params: { id } }, language);

export const pictureAddress = (imageUrl: string): string =>
  imageUrl.startsWith('/') ? serverUrl + imageUrl : imageUrl;

export async function markWatched(id: string): Promise<void> {
  await send(calls.markWatched, { params: { id } });
  queryClient.invalidateQueries({ queryKey: episodesKey });
}

interface QuizAnswers {
  id: string;
  answers: number[];
}

export async function attemptQuiz({ id, answers }: QuizAnswers, idempotencyKey: string): Promise<QuizAttempt> {
  try {
    const attempt = await send(calls.attemptQuiz, { params: { id }, body: { answers }, idempotencyKey });
    if (attempt.pointsAwarded > 0) refreshHousehold();
    return attempt;
  } catch (error) {
    // The answers no longer fit, since the city has edited the quiz.
    if (failedWith(error, 'bad_request')) queryClient.invalidateQueries({ queryKey: quizKey(id) });
    throw error;
  }
}
