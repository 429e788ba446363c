import type { Quiz } from '@recycling/contract';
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
import type { ApiMutation } from '@/hooks/useApiMutation';

interface Props {
  frame: FrameProps;
  quiz: Quiz;
  /** The user had begun on an earlier version. */
  hasChanged: boolean;
  scoring: Pick<ApiMutation<unknown, unknown>, 'isPending' | 'failure'>;
  onAnswer: () => void;
  onSubmit: (answers: number[]) => void;
}

/** One question at a time. The answers stay until the server has scored them. */
export function QuizQuestions({
  frame,
  quiz: { questions },
  hasChanged,
  scoring,
  onAnswer,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [answers, setAnswers] = useState<number[]>([]);
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const isLast = index === questions.length - 1;

  function choose(answer: number): void {
    setAnswers([...answers.slice(0, index), answer, ...answers.slice(index + 1)]);
    onAnswer();
  }

  const footer = (
    <>
      {isLast && <NeedsConnection />}
      {isLast && isOnline && !hasChanged && scoring.failure && <Notice tone="danger" text={scoring.failure.text} />}
      <StepButtons onPrevious={index > 0 && !scoring.isPending ? () => setIndex(index - 1) : undefined}>
        <Button
          label={t(isLast ? 'learning.seeScore' : 'learning.next')}
          disabled={answers[index] === undefined || (isLast && !isOnline)}
          isBusy={scoring.isPending}
          onPress={isLast ? () => onSubmit(answers) : () => setIndex(index + 1)}
        />
      </StepButtons>
    </>
  );

  // The `key` resets the scroll position for each question.
  return (
    <Screen key={index} {...frame} footer={footer}>
      {hasChanged && <Notice tone="warning" text={t('learning.changed')} />}
      <StepMeter unit="question" position={index + 1} total={questions.length} />
      {question && (
        <QuestionView question={question} answer={answers[index]} onAnswer={choose} disabled={scoring.isPending} />
      )}
    </Screen>
  );
}
