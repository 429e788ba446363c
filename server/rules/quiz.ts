import { quizRules, type Translated } from '@recycling/contract';

import { ApiError } from '../lib/apiError';

export interface Question {
  prompt: Translated;
  options: Translated[];
  correctIndex: number;
}

export function scoreAnswers(questions: Question[], answers: number[]): number {
  const fits = ({ options }: Question, index: number): boolean => (answers[index] ?? Infinity) < options.length;
  if (answers.length !== questions.length || !questions.every(fits)) {
    throw new ApiError('bad_request', `answers: must choose one option for each of the ${questions.length} questions`);
  }
  return questions.filter(({ correctIndex }, index) => answers[index] === correctIndex).length;
}

export const isPass = (score: number, total: number): boolean => score * 100 >= total * quizRules.passPercent;

interface Pass {
  quizId: string;
  userId: string | null;
  householdId: string | null;
}

/** A quiz pays once per user and a limited number of times per household, so that rotating accounts earns nothing. */
export function pointsForPass({ quizId, userId, householdId }: Pass, paid: Pass[]): number {
  const earlier = paid.filter((pass) => pass.quizId === quizId);
  const isUserPaid = earlier.some((pass) => pass.userId === userId);
  const paidToHousehold = earlier.filter((pass) => pass.householdId === householdId).length;
  return !isUserPaid && paidToHousehold < quizRules.paidPassesPerHousehold ? quizRules.points : 0;
}
