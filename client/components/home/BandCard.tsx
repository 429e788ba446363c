import { type Band, bandSchema, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';

export function BandCard({ band }: { band: Band }): ReactElement {
  const { t } = useTranslation();
  const reached = bandSchema.options.indexOf(band);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.steps}>
        {bandSchema.options.map((step, index) => (
          <View key={step} style={[styles.step, { height: 16 + index * 14 }, index <= reached && styles.reached]} />
        ))}
      </View>
      <View style={styles.words}>
        <AppText variant="strong">{t(`band.${band}.name`)}</AppText>
        <AppText variant="hint">{t(`band.${band}.hint`)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: space.tiny },
  step: { width: 12, borderRadius: radius.icon / 3, backgroundColor: palette.border },
  reached: { backgroundColor: palette.brightGreen },
  words: { flex: 1 },
});
