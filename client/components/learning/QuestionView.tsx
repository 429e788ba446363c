import { palette, type Quiz, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface, radius, sizes, space } from '@/constants/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  question: Quiz['questions'][number];
  answer: number | undefined;
  onAnswer: (answer: number) => void;
  disabled: boolean;
}

export function QuestionView({ question: { prompt, options }, answer, onAnswer, disabled }: Props): ReactElement {
  return (
    <>
      <AppText variant="section" role="heading" aria-level={2}>
        {prompt}
      </AppText>
      <View role="radiogroup" aria-label={prompt} style={styles.options}>
        {options.map((option, index) => {
          const isChosen = index === answer;
          return (
            <Tappable
              key={index}
              role="radio"
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onAnswer(index)}
              style={[styles.option, isChosen && styles.chosen]}
            >
              <Icon
                name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                color={isChosen ? palette.green : palette.hint}
              />
              <AppText style={styles.label}>{option}</AppText>
            </Tappable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.gap, marginTop: space.tiny },
  option: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: sizes.control,
    padding: space.inset,
    borderRadius: radius.control,
  },
  chosen: { borderColor: palette.green, backgroundColor: tones.good.tint },
  label: { flex: 1 },
});
