import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Mistakes } from '@/components/learning/Mistakes';
import { QuizScore } from '@/components/learning/QuizScore';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { showToast } from '@/device/toast';
import { useQuiz } from '@/hooks/useLearning';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { StackProps } from '@/navigation/routes';
import { attemptQuiz, type QuizOutcome } from '@/services/learning';

import { QuizQuestions } from './QuizQuestions';

export function QuizScreen({ navigation, route }: StackProps<'Quiz'>): ReactElement {
  const { t } = useTranslation();
  const quiz = useQuiz(route.params.quizId);
  const [outcome, setOutcome] = useState<QuizOutcome>();
  const [begunOn, setBegunOn] = useState<string>();
  // The first outcome wins, so that an attempt that earned points is shown even if its response was lost.
  const show = (scored: QuizOutcome): void => setOutcome((shown) => shown ?? scored);
  const scoring = useApiMutation(attemptQuiz, {
    onFoundDone(found) {
      const points = found.attempt.pointsAwarded;
      if (points === 0) return;
      if (found.quiz.id === route.params.quizId) show(found);
      else showToast(t('learning.foundPaid', { points }));
    },
  });
  const frame = { title: t('learning.quiz'), onBack: navigation.goBack };

  if (outcome) {
    const { attempt, answers } = outcome;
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
        <Mistakes questions={outcome.quiz.questions} answers={answers} correctIndexes={attempt.correctIndexes} />
      </Screen>
    );
  }

  if (!quiz.data) {
    return (
      <Screen {...frame}>
        <QueryBoundary read={quiz}>{() => null}</QueryBoundary>
      </Screen>
    );
  }

  const { data } = quiz;
  // If the city edits the quiz meanwhile, the key drops answers that were given to other questions.
  const edition = data.version ?? '';
  return (
    <QuizQuestions
      key={edition}
      frame={frame}
      quiz={data}
      hasChanged={begunOn !== undefined && begunOn !== edition}
      scoring={scoring}
      onAnswer={() => {
        if (begunOn !== edition) scoring.reset();
        setBegunOn(edition);
      }}
      onSubmit={(answers) => scoring.run({ quiz: data, answers }, show)}
    />
  );
}
