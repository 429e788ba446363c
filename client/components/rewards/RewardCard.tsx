import { bagsMissing, type Household, limits, type Reward, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { useServerClock } from '@/hooks/useServerClock';
import { formatMoment } from '@/locales/formats';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconSquare } from '../IconSquare';
import { Pill } from '../Pill';
import { partnerIcon } from './partnerIcon';

interface Props {
  reward: Reward;
  household: Household;
  onRedeem: () => void;
}

/** Everything that keeps the household from buying the reward now. */
function useObstacles({ cost, stock, availableAt }: Reward, household: Household): string[] {
  const { t } = useTranslation();
  const isAtLimit = useServerClock((now) => availableAt !== null && now < Date.parse(availableAt));

  function describeMissing(): string | false {
    const bags = bagsMissing(cost, household);
    if (household.points >= cost) return bags > 0 && t('rewards.bagsMissing', { count: bags });
    const points = t('rewards.missing', { count: cost - household.points });
    return bags > 0 ? t('rewards.missingWithBags', { points, count: bags }) : points;
  }
  return [
    stock === 0 && t('rewards.outOfStock'),
    describeMissing(),
    household.paused && t('rewards.paused'),
    availableAt !== null && isAtLimit && t('rewards.availableAt', { time: formatMoment(availableAt) }),
  ].filter((text) => text !== false);
}

export function RewardCard({ reward, household, onRedeem }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Very large text needs the icon's room, or its words would break.
  const hasIcon = useScreenHeight() !== 'tight';
  const { title, partner, partnerAddress, cost, stock, validDays, perHousehold } = reward;
  const [obstacle = isOnline ? undefined : t('rewards.offline'), ...otherObstacles] = useObstacles(reward, household);
  const tone = stock > 0 ? tones.good : tones.neutral;

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.head}>
        {hasIcon && <IconSquare icon={partnerIcon(reward)} tone={tone} size={56} />}
        <View style={styles.words}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="hint">{partner}</AppText>
          {partnerAddress !== '' && <AppText variant="hint">{partnerAddress}</AppText>}
        </View>
      </View>
      <View style={styles.terms}>
        <Pill label={t('rewards.points', { count: cost })} tone={tone} />
        {stock > 0 && (
          <AppText variant="hint" style={styles.term}>
            {`${t('rewards.stock', { stock })} · ${t('rewards.validFor', { count: validDays })}`}
          </AppText>
        )}
      </View>
      {stock > 0 && typeof perHousehold === 'number' && (
        <AppText variant="hint">
          {t('rewards.perHousehold', { most: perHousehold, days: limits.rewardLimitDays })}
        </AppText>
      )}
      {otherObstacles.map((text) => (
        <AppText key={text} variant="label" color={tones.warning.ink}>
          {text}
        </AppText>
      ))}
      <Button label={obstacle ?? t('rewards.redeem')} disabled={obstacle !== undefined} onPress={onRedeem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
  },
  term: { maxWidth: '100%' },
});
