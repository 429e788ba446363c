import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Mistakes } from '@/components/learning/Mistakes';
import { QuizScore } from '@/components/learning/QuizScore';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useQuiz } from '@/hooks/useLearning';
import type { StackProps } from '@/navigation/routes';

import { type QuizOutcome, QuizQuestions } from './quiz/QuizQuestions';

export function QuizScreen({ navigation, route }: StackProps<'Quiz'>): ReactElement {
  const { t } = useTranslation();
  const quiz = useQuiz(route.params.quizId);
  const [outcome, setOutcome] = useState<QuizOutcome>();
  const frame = { title: t('learning.quiz'), onBack: navigation.goBack };

  if (outcome) {
    const { attempt, questions, answers } = outcome;
    return (
      <Screen {...frame}>
        <QuizScore attempt={attempt} />
        <Button
          look={attempt.passed ? 'primary' : 'secondary'}
          label={t('learning.done')}
          onPress={() => navigation.popToTop()}
        />
        <Button
          look={attempt.passed ? 'secondary' : 'primary'}
          label={t('learning.retake')}
          onPress={() => setOutcome(undefined)}
        />
        <Mistakes questions={questions} answers={answers} correctIndexes={attempt.correctIndexes} />
      </Screen>
    );
  }

  if (!quiz.data) {
    return (
      <Screen {...frame}>
        <Loaded read={quiz}>{() => null}</Loaded>
      </Screen>
    );
  }

  // If the city edits the quiz meanwhile, the key drops answers that were given to other questions.
  return <QuizQuestions key={JSON.stringify(quiz.data)} frame={frame} quiz={quiz.data} onScored={setOutcome} />;
}
