import { bagsMissing, type Household, limits, type Reward, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, textRoom } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';

interface Props {
  reward: Reward;
  household: Household;
  onRedeem: () => void;
}

export function RewardCard({ reward, household, onRedeem }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { title, partner, partnerAddress, cost, stock, validDays, perHousehold } = reward;

  function findObstacle(): string | undefined {
    if (stock === 0) return t('rewards.outOfStock');
    if (household.points < cost) return t('rewards.missing', { count: cost - household.points });
    const bags = bagsMissing(cost, household);
    if (bags > 0) return t('rewards.bagsMissing', { count: bags });
    return isOnline ? undefined : t('rewards.offline');
  }
  const obstacle = findObstacle();

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="hint">{partner}</AppText>
          {partnerAddress !== '' && <AppText variant="hint">{partnerAddress}</AppText>}
        </View>
        <Pill label={t('rewards.cost', { count: cost })} tone={stock > 0 ? tones.good : tones.neutral} />
      </View>
      {stock > 0 && (
        <View style={styles.line}>
          <AppText variant="hint">{t('rewards.stock', { stock })}</AppText>
          <AppText variant="hint">{t('rewards.validFor', { count: validDays })}</AppText>
        </View>
      )}
      {stock > 0 && typeof perHousehold === 'number' && (
        <AppText variant="hint">
          {t('rewards.perHousehold', { most: perHousehold, days: limits.rewardLimitDays })}
        </AppText>
      )}
      <Button label={obstacle ?? t('rewards.redeem')} disabled={obstacle !== undefined} onPress={onRedeem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.small,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(130) },
});
