import { palette, type Quiz } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';

interface Props {
  questions: Quiz['questions'];
  answers: number[];
  correctIndexes: number[];
}

/** The questions that were answered wrongly, each with its right answer. */
export function Mistakes({ questions, answers, correctIndexes }: Props): ReactNode {
  const { t } = useTranslation();
  const cards = questions.flatMap(({ prompt, options }, index) => {
    const [given, right] = [answers, correctIndexes].map((picks) => options[picks[index] ?? -1]);
    if (given === right || right === undefined) return [];
    return (
      <Card key={index} accessible style={styles.mistake}>
        <AppText variant="strong">{prompt}</AppText>
        <AppText variant="hint">{t('learning.yourAnswer', { answer: given })}</AppText>
        <AppText variant="label" color={palette.green}>
          {t('learning.rightAnswer', { answer: right })}
        </AppText>
      </Card>
    );
  });
  return cards.length > 0 && <Section title={t('learning.review')}>{cards}</Section>;
}

const styles = StyleSheet.create({
  mistake: { gap: space.tiny },
});
