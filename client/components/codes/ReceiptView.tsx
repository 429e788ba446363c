import { palette, type Receipt, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { badgeName, formatMoment, formatWeight } from '@/locales/formats';

import { AppText } from '../AppText';
import { BadgeMedal } from '../BadgeMedal';
import { Card } from '../Card';
import { Entrance } from '../Entrance';
import { Icon } from '../Icon';
import { Row } from '../Row';

function Line({ name, value, color }: { name: string; value: string; color?: string }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <AppText color={palette.hint}>{name}</AppText>
      <AppText variant="strong" color={color}>
        {value}
      </AppText>
    </View>
  );
}

/** What the bin confirmed. The points are there in the first frame; only the rest moves, and only when it is news. */
export function ReceiptView({ receipt, isNews }: { receipt: Receipt; isNews: boolean }): ReactElement {
  const { t } = useTranslation();
  const isTall = useScreenHeight() === 'tall';
  const points = t('common.pointsGained', { count: receipt.pointsAwarded });
  useAnnouncement(isNews ? `${points}. ${t('receipt.thanks')}` : undefined);

  return (
    <View style={styles.receipt}>
      <Entrance motion={isNews ? 'spring' : undefined} style={styles.halo}>
        <View style={styles.disc}>
          <Icon name="checkmark" color={palette.onGreen} size={isTall ? 56 : 28} />
        </View>
      </Entrance>
      <View role="alert" style={styles.headline}>
        <AppText variant="figure" color={palette.green} centered>
          {points}
        </AppText>
        <AppText color={palette.hint} centered>
          {t('receipt.thanks')}
        </AppText>
      </View>
      <Entrance motion={isNews ? 'rise' : undefined} style={styles.details}>
        {receipt.badges.map((badge) => (
          <Row
            key={badge.id}
            isCard
            title={badgeName(badge)}
            hint={t('receipt.newBadge')}
            leading={<BadgeMedal badge={badge} />}
          />
        ))}
        <Card>
          {receipt.streakBonus > 0 && (
            <Line name={t('receipt.streakBonus')} value={`+${receipt.streakBonus}`} color={palette.green} />
          )}
          <Line name={t('receipt.bin')} value={receipt.binName} />
          <Line name={t('receipt.time')} value={formatMoment(receipt.usedAt)} />
          {receipt.weightGrams !== null && (
            <Line name={t('receipt.weight')} value={formatWeight(receipt.weightGrams)} />
          )}
        </Card>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { flexGrow: 1, justifyContent: 'center', gap: space.inset },
  halo: { alignSelf: 'center', padding: space.gap, borderRadius: radius.round, backgroundColor: tones.good.tint },
  disc: { padding: space.gutter, borderRadius: radius.round, backgroundColor: palette.green },
  headline: { marginBottom: space.small },
  details: { gap: space.gap },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.inset },
});
