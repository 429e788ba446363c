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

/** A quiz pays once per user and a limited number of times per household, so that rotating accounts earns nothing. */
export function pointsForPass(paidToUser: number, paidToHousehold: number): number {
  return paidToUser === 0 && paidToHousehold < quizRules.paidPassesPerHousehold ? quizRules.points : 0;
}
