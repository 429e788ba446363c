import { palette, tones } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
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
  /** This week has no bag yet. */
  needsBag?: boolean;
  onPress?: () => void;
  /** An action, at the card's foot. */
  children?: ReactNode;
}

export function BalanceCard({ points, streakWeeks, needsBag, onPress, children }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const balance = (
    <View style={styles.balance}>
      <View style={styles.watermark}>
        <Icon name="leaf" color={palette.brightGreen} size={96} />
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
        icon={streakWeeks > 0 && !needsBag ? 'flame' : 'flame-outline'}
        tone={needsBag ? tones.warning : onDeepGreen}
        label={t('home.streak', { count: streakWeeks })}
      />
    </View>
  );
  return (
    <View style={styles.card}>
      {onPress ? <Tappable onPress={onPress}>{balance}</Tappable> : balance}
      {needsBag && (
        <AppText variant="label" color={palette.onGreen} style={styles.reminder}>
          {t('home.keepStreak')}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.small,
    padding: space.small,
    marginBottom: space.tiny,
    borderRadius: radius.hero,
    backgroundColor: palette.green,
    boxShadow: greenGlow,
  },
  balance: { alignItems: 'flex-start', padding: space.gap },
  watermark: { position: 'absolute', right: space.section, bottom: space.small, opacity: 0.18 },
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  figure: { marginBottom: space.small },
  reminder: { marginTop: -space.gap, paddingHorizontal: space.gap, paddingBottom: space.small },
});
