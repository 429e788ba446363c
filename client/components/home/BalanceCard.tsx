import { palette, tones } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { greenGlow, radius, space, textRoom } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { useStreak } from '@/hooks/useStreak';
import { formatNumber } from '@/locales/numbers';

import { AppText } from '../AppText';
import { Deferred } from '../Deferred';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Tappable } from '../Tappable';

const onDeepGreen = { ink: palette.onGreen, tint: tones.good.ink };

function StreakPill(): ReactElement {
  const { t } = useTranslation();
  const { weeks, state } = useStreak();
  if (state === 'waiting') return <Pill icon="time-outline" tone={onDeepGreen} label={t('home.streakWaiting')} />;
  const isSafe = state === 'settled';
  return (
    <Pill
      icon={isSafe && weeks > 0 ? 'flame' : 'flame-outline'}
      tone={isSafe ? onDeepGreen : tones.warning}
      label={t('home.streak', { count: weeks })}
    />
  );
}

interface Props {
  points: number;
  onPress?: () => void;
  /** The buttons that get a code. */
  children?: ReactNode;
}

export function BalanceCard({ points, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  // With very large text, the buttons would be out of sight under the figures.
  const areButtonsFirst = useScreenHeight() === 'tight';
  const balance = (
    <View style={styles.balance}>
      <View style={styles.words}>
        <AppText variant="label" color={palette.onGreen}>
          {t('home.balance')}
        </AppText>
        <AppText variant="figure" color={palette.onGreen}>
          {formatNumber(points)}
          <AppText variant="section" color={palette.onGreen}>
            {` ${t('common.pointsUnit', { count: points })}`}
          </AppText>
        </AppText>
        <View style={styles.streak}>
          <Deferred>
            <StreakPill />
          </Deferred>
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" color={palette.onGreen} size={20} />}
    </View>
  );
  return (
    <View style={styles.card}>
      {areButtonsFirst && children}
      {onPress ? <Tappable onPress={onPress}>{balance}</Tappable> : balance}
      {!areButtonsFirst && children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.small,
    padding: space.small,
    borderRadius: radius.hero,
    backgroundColor: palette.green,
    boxShadow: greenGlow,
  },
  balance: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gap, paddingVertical: space.small },
  words: { flex: 1 },
  // Holds the pill's place, so that the buttons do not move under a thumb.
  streak: { alignItems: 'flex-start', minHeight: textRoom(28) },
});
