import { palette, tones } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { greenGlow, radius, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { formatNumber } from '@/locales/numbers';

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
  const { t } = useTranslation();
  // With very large text, the action would be out of sight under the figures.
  const isActionFirst = useScreenHeight() === 'tight';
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
        {formatNumber(points)}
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
      {isActionFirst && children}
      {onPress ? <Tappable onPress={onPress}>{balance}</Tappable> : balance}
      {needsBag && (
        <AppText variant="label" color={palette.onGreen} style={styles.reminder}>
          {t('home.keepStreak')}
        </AppText>
      )}
      {!isActionFirst && children}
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
