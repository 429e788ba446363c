import { palette, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeRow } from '@/components/codes/CodeRow';
import { NewBadges } from '@/components/codes/NewBadges';
import { Outcome } from '@/components/codes/Outcome';
import { IconSquare } from '@/components/IconSquare';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/theme';
import { useTripSummary } from '@/hooks/useTripSummary';
import { formatWeight } from '@/locales/formats';
import { formatNumber } from '@/locales/numbers';
import type { StackProps } from '@/navigation/routes';
import { pointsOf } from '@/rules/codePhase';

function Gain({ points }: { points: number }): ReactElement {
  return (
    <AppText variant="section" color={palette.green}>
      {`+${formatNumber(points)}`}
    </AppText>
  );
}

/** The end of a trip with several bags. Only what bins have confirmed is added up. */
export function TripSummaryScreen({ navigation }: StackProps<'TripSummary'>): ReactElement {
  const { t } = useTranslation();
  const { codes, receipts, isWaiting } = useTripSummary();
  const points = receipts.reduce((sum, receipt) => sum + pointsOf(receipt), 0);
  const bonus = receipts.reduce((sum, { streakBonus }) => sum + streakBonus, 0);
  const unconfirmed = codes.filter(({ id }) => !receipts.some(({ codeId }) => codeId === id));
  const confirmed =
    unconfirmed.length === 0
      ? t('trip.allConfirmed', { count: codes.length })
      : t('trip.confirmed', { confirmed: receipts.length, total: codes.length });
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Screen
      title={t('trip.summary')}
      onBack={navigation.goBack}
      background={palette.card}
      footer={<Button label={t('codes.done')} onPress={goHome} />}
    >
      <View style={styles.summary}>
        {receipts.length > 0 ? (
          <Outcome title={t('common.pointsGained', { count: points })} hint={confirmed} isNews />
        ) : (
          <Outcome
            icon="time-outline"
            tone={tones.info}
            title={t(isWaiting ? 'codes.ended.waiting.title' : 'trip.noneConfirmed')}
            hint={confirmed}
            isNews
          />
        )}
        {receipts.length > 0 && (
          <RowGroup>
            {receipts.map(({ codeId, category, binName, weightGrams, pointsAwarded }) => (
              <Row
                key={codeId}
                title={t(`categories.${category}.name`)}
                hint={weightGrams === null ? binName : `${binName} · ${formatWeight(weightGrams)}`}
                leading={<IconSquare category={category} size={36} />}
                trailing={<Gain points={pointsAwarded} />}
              />
            ))}
            {bonus > 0 && (
              <Row
                title={t('receipt.streakBonus')}
                leading={<IconSquare icon="flame" tone={tones.good} size={36} />}
                trailing={<Gain points={bonus} />}
              />
            )}
          </RowGroup>
        )}
        {unconfirmed.map((code) => (
          <CodeRow key={code.id} code={code} onOpen={(codeId) => navigation.navigate('CodeView', { codeId })} />
        ))}
        {isWaiting && <Notice tone="neutral" text={t('trip.pointsFollow')} />}
        <NewBadges badges={receipts.flatMap(({ badges }) => badges)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: space.gap },
});
