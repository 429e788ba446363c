import { palette, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { greenGlow, radius, space } from '@/constants/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Tappable } from '../Tappable';

const onDeepGreen = { ink: palette.onGreen, tint: tones.good.ink };

interface Props {
  points: number;
  streakWeeks: number;
  onPress?: () => void;
}

export function BalanceCard({ points, streakWeeks, onPress }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const card = (
    <View style={styles.card}>
      <View style={styles.watermark}>
        <Icon name="leaf" color={palette.brightGreen} size={112} />
      </View>
      <View style={styles.heading}>
        <AppText variant="label" color={palette.onGreen} style={styles.name}>
          {t('home.balance')}
        </AppText>
        {onPress && <Icon name="chevron-forward" color={palette.onGreen} size={18} />}
      </View>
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
  return onPress ? <Tappable onPress={onPress}>{card}</Tappable> : card;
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
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  figure: { marginBottom: space.small },
});
