import { palette, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { greenGlow, radius, space } from '@/constants/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Pill } from '../Pill';

const onDeepGreen = { ink: palette.onGreen, tint: tones.good.ink };

export function BalanceCard({ points, streakWeeks }: { points: number; streakWeeks: number }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.watermark}>
        <Icon name="leaf" color={palette.brightGreen} size={112} />
      </View>
      <AppText variant="label" color={palette.onGreen}>
        {t('home.balance')}
      </AppText>
      <AppText variant="figure" color={palette.onGreen} style={styles.figure}>
        {points.toLocaleString(i18n.language)}
        <AppText variant="section" color={palette.onGreen}>
          {` ${t('common.pointsUnit', { count: points })}`}
        </AppText>
      </AppText>
      <Pill
        icon={streakWeeks > 0 ? 'flame' : 'flame-outline'}
        tone={onDeepGreen}
        label={t('home.streak', { count: streakWeeks })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'flex-start',
    padding: space.gutter,
    marginBottom: space.tiny,
    borderRadius: radius.hero,
    backgroundColor: palette.green,
    boxShadow: greenGlow,
  },
  watermark: { position: 'absolute', right: space.inset, bottom: space.inset, opacity: 0.18 },
  figure: { marginBottom: space.small },
});
