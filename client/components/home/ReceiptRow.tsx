import { type Receipt, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { pointsOf } from '@/rules/codePhase';

import { IconSquare } from '../IconSquare';
import { Row } from '../Row';

/** News of a confirmation that came while its code was not on the screen. */
export function ReceiptRow({ receipt, onPress }: { receipt: Receipt; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = receipt.takenBack ? t('receipt.takenBack') : t('common.pointsGained', { count: pointsOf(receipt) });
  const where = t('receipt.summary', { category: t(`categories.${receipt.category}.name`), bin: receipt.binName });
  const hint = receipt.streakBonus > 0 ? `${where}\n${t('receipt.withBonus', { bonus: receipt.streakBonus })}` : where;
  useAnnouncement(`${title}. ${hint}`);
  return (
    <View role="alert">
      <Row
        isCard
        title={title}
        titleColor={tones.good.ink}
        hint={hint}
        leading={<IconSquare icon="checkmark-circle" tone={tones.good} />}
        onPress={onPress}
      />
    </View>
  );
}
