import { categoryTones, type DisposalCode, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface Props {
  codes: DisposalCode[];
  index: number;
  onStep: (step: 1 | -1) => void;
}

/** Says which of the active codes shows, and does by button what a swipe does. */
export function CodePager({ codes, index, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton icon="chevron-back" label={t('codes.previous')} onPress={() => onStep(-1)} />
      <View style={styles.middle}>
        <AppText variant="label" aria-live="polite" centered>
          {t('codes.position', { position: index + 1, total: codes.length })}
        </AppText>
        <View style={styles.dots}>
          {codes.map(({ id, category }, at) => (
            <View
              key={id}
              style={[styles.dot, { backgroundColor: categoryTones[category].ink }, at === index && styles.current]}
            />
          ))}
        </View>
      </View>
      <IconButton icon="chevron-forward" label={t('codes.next')} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.tiny,
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  middle: { flex: 1, alignItems: 'center', gap: space.tiny },
  dots: { flexDirection: 'row', gap: space.tiny },
  dot: { width: 6, height: 6, borderRadius: radius.round, opacity: 0.45 },
  current: { width: 18, opacity: 1 },
});
