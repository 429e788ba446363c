import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface, radius, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one among a few, all in sight. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <AppText variant="label" color={isChosen ? palette.onGreen : palette.hintOnWell}>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.tiny,
    borderRadius: radius.round,
  },
  chip: {
    ...cardSurface,
    alignItems: 'center',
    borderRadius: radius.card,
    paddingHorizontal: 10,
    paddingVertical: 9,
  },
  chosen: { backgroundColor: palette.green, borderColor: palette.green },
});
