import type { Quiz, QuizAttempt } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QuestionView } from '@/components/learning/QuestionView';
import { StepButtons } from '@/components/learning/StepButtons';
import { StepMeter } from '@/components/learning/StepMeter';
import { NeedsConnection } from '@/components/NeedsConnection';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { FrameProps } from '@/components/ScreenFrame';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useWrite } from '@/hooks/useWrite';
import { attemptQuiz } from '@/services/learningService';

export interface QuizOutcome {
  attempt: QuizAttempt;
  questions: Quiz['questions'];
  answers: number[];
}

interface Props {
  frame: FrameProps;
  quiz: Quiz;
  onScored: (outcome: QuizOutcome) => void;
}

/** One question at a time. The answers stay until the server has scored them. */
export function QuizQuestions({ frame, quiz: { id, questions }, onScored }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scoring = useWrite(attemptQuiz);
  const [answers, setAnswers] = useState<number[]>([]);
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const isLast = index === questions.length - 1;

  const choose = (answer: number): void =>
    setAnswers([...answers.slice(0, index), answer, ...answers.slice(index + 1)]);
  const submit = (): void => scoring.run({ id, answers }, (attempt) => onScored({ attempt, questions, answers }));

  const footer = (
    <>
      {isLast && <NeedsConnection />}
      {isLast && isOnline && scoring.failure && <Notice tone="danger" text={scoring.failure.text} />}
      <StepButtons onPrevious={index > 0 && !scoring.isPending ? () => setIndex(index - 1) : undefined}>
        <Button
          label={t(isLast ? 'learning.seeScore' : 'learning.next')}
          disabled={answers[index] === undefined || (isLast && !isOnline)}
          isBusy={scoring.isPending}
          onPress={isLast ? submit : () => setIndex(index + 1)}
        />
      </StepButtons>
    </>
  );

  // The key starts each question at its top.
  return (
    <Screen key={index} {...frame} footer={footer}>
      <StepMeter unit="question" position={index + 1} total={questions.length} />
      {question && (
        <QuestionView question={question} answer={answers[index]} onAnswer={choose} disabled={scoring.isPending} />
      )}
    </Screen>
  );
}
