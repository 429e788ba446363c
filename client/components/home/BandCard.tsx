import { type Band, bandSchema, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

export function BandCard({ band, onPress }: { band: Band | 'unknown'; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const reached = bandSchema.options.findIndex((step) => step === band);
  // Very large text needs the picture's room, or its words would break.
  const isTight = useScreenHeight() === 'tight';
  const card = (
    <Card style={styles.card}>
      {!isTight && (
        <View aria-hidden style={styles.steps}>
          {bandSchema.options.map((step, index) => (
            <View key={step} style={[styles.step, { height: 16 + index * 14 }, index <= reached && styles.reached]} />
          ))}
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="strong">{t(`band.${band}.name`)}</AppText>
        <AppText variant="hint">{t(`band.${band}.hint`)}</AppText>
      </View>
      {onPress && <Icon name="chevron-forward" color={palette.hint} size={18} />}
    </Card>
  );
  return onPress ? <Tappable onPress={onPress}>{card}</Tappable> : card;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: space.tiny },
  step: { width: 12, borderRadius: radius.icon / 3, backgroundColor: palette.border },
  reached: { backgroundColor: palette.brightGreen },
  words: { flex: 1 },
});
