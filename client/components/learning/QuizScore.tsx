import { palette, type QuizAttempt, quizRules, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconSquare } from '../IconSquare';

export function QuizScore({
  attempt: { passed, score, total, pointsAwarded },
}: {
  attempt: QuizAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const verdict = t(passed ? 'learning.passed' : 'learning.failed');
  const tally = t('learning.score', { score, total });
  const points = pointsAwarded > 0 ? t('common.pointsGained', { count: pointsAwarded }) : undefined;
  const note = passed ? t('learning.alreadyPaid') : t('learning.passMark', { passPercent: quizRules.passPercent });
  useAnnouncement(`${verdict}. ${tally}. ${points ?? note}`);
  return (
    <Card role="alert" style={styles.score}>
      <IconSquare icon={passed ? 'trophy' : 'school'} tone={passed ? tones.good : tones.warning} size={64} />
      <AppText variant="title" centered>
        {verdict}
      </AppText>
      <AppText variant="strong" centered>
        {tally}
      </AppText>
      <AppText variant={points ? 'figure' : 'hint'} color={points && palette.green} centered>
        {points ?? note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: space.small, paddingVertical: space.section },
});
