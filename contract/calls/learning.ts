import * as z from 'zod';

import { type Call, pageSchema } from '../call';
import { idSchema } from '../fields';
import { episodeSchema, quizAttemptSchema, quizRules, quizSchema } from '../learning';

export const learningCalls = {
  listEpisodes: {
    summary: 'Every episode, in the language of Accept-Language',
    method: 'get',
    path: '/episodes',
    access: 'user',
    status: 200,
    reply: pageSchema(episodeSchema),
  },
  markWatched: {
    summary: 'Note that the user has watched an episode',
    method: 'post',
    path: '/episodes/{id}/views',
    access: 'user',
    status: 204,
  },
  readQuiz: {
    summary: 'A quiz without its answers, in the language of Accept-Language',
    method: 'get',
    path: '/quizzes/{id}',
    access: 'user',
    status: 200,
    reply: quizSchema,
  },
  attemptQuiz: {
    summary: 'Score one answer for each question. A first pass earns points',
    method: 'post',
    path: '/quizzes/{id}/attempts',
    access: 'member',
    body: z.object({
      answers: z.array(z.int().min(0)).max(quizRules.maxQuestions),
      version: idSchema.optional().describe('The version of the quiz that the user saw.'),
    }),
    idempotent: true,
    status: 201,
    reply: quizAttemptSchema,
    errors: ['quiz_changed'],
  },
} as const satisfies Record<string, Call>;
