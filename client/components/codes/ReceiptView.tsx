import { palette, type Receipt, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { formatMoment, formatWeight } from '@/locales/formats';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Entrance } from '../Entrance';
import { NewBadges } from './NewBadges';
import { Outcome } from './Outcome';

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

interface Props {
  receipt: Receipt;
  isCountedByCity: boolean;
  isNews: boolean;
}

/** What the bin confirmed. It moves only when it is news. */
export function ReceiptView({ receipt, isCountedByCity, isNews }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.receipt}>
      {receipt.takenBack ? (
        <Outcome
          icon="arrow-undo"
          tone={tones.neutral}
          title={t('receipt.takenBackShort')}
          hint={t('receipt.takenBack')}
          isNews={isNews}
        />
      ) : (
        <Outcome
          title={t('common.pointsGained', { count: receipt.pointsAwarded })}
          hint={t(isCountedByCity ? 'receipt.counted' : 'receipt.thanks')}
          isNews={isNews}
        />
      )}
      <Entrance motion={isNews ? 'rise' : undefined} style={styles.details}>
        <NewBadges badges={receipt.badges} />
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
  details: { gap: space.gap },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.inset },
});
