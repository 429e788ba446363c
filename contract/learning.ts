import * as z from 'zod';

import { timeSchema } from './fields';

export const quizRules = { points: 5, passPercent: 80, paidPassesPerHousehold: 10, maxQuestions: 50 } as const;

export const episodeSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    durationMin: z.int(),
    slides: z.array(
      z.object({
        text: z.string(),
        imageUrl: z.string().describe('A whole address, a path on this server, or empty for no picture.'),
      }),
    ),
    quizId: z.string(),
    watched: z.boolean().describe('By this user.'),
    passed: z.boolean().default(false).describe('Whether this user has passed its quiz.'),
    quizPoints: z.int().default(0).describe('What a pass would earn this user now.'),
  })
  .meta({ id: 'Episode' });
export type Episode = z.infer<typeof episodeSchema>;

export const quizSchema = z
  .object({
    id: z.string(),
    version: z.string().optional().describe('Changes with any question, option or answer.'),
    questions: z.array(z.object({ prompt: z.string(), options: z.array(z.string()) })),
  })
  .meta({ id: 'Quiz' });
export type Quiz = z.infer<typeof quizSchema>;

export const quizAttemptSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    quizId: z.string(),
    score: z.int(),
    total: z.int(),
    passed: z.boolean(),
    pointsAwarded: z.int(),
    at: timeSchema,
    correctIndexes: z.array(z.int()).describe('Empty in a repeated answer, if the quiz has changed since.'),
  })
  .meta({ id: 'QuizAttempt' });
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
