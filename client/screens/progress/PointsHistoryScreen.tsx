import { type LedgerSide, ledgerSideSchema } from '@recycling/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { BalanceCard } from '@/components/home/BalanceCard';
import { ListScreen } from '@/components/ListScreen';
import { PointRow } from '@/components/progress/PointRow';
import { TakeBackNotice } from '@/components/progress/TakeBackNotice';
import { useApiInfiniteQuery, useApiQuery } from '@/hooks/useApiQuery';
import type { StackProps } from '@/navigation/routes';
import { accountQuery } from '@/services/accounts';
import { pointsQuery } from '@/services/progress';

export function PointsHistoryScreen({ navigation }: StackProps<'PointsHistory'>): ReactNode {
  const { t } = useTranslation();
  const [side, setSide] = useState<LedgerSide>('earned');
  const entries = useApiInfiniteQuery(pointsQuery(side));
  const household = useApiQuery(accountQuery).data?.household;
  if (!household) return null;

  const { points, lifetimePoints } = household;
  const options = ledgerSideSchema.options.map((value) => ({ value, label: t(`progress.${value}.name`) }));
  return (
    <ListScreen
      title={t('progress.history')}
      onBack={navigation.goBack}
      read={entries}
      header={
        <>
          <BalanceCard points={points} />
          <AppText variant="hint" centered>
            {t('progress.lifetime', { count: lifetimePoints })}
          </AppText>
          <TakeBackNotice takenBackAt={household.takenBackAt} />
          <Chips label={t('progress.filter')} options={options} value={side} onChange={setSide} />
        </>
      }
      renderItem={(entry) => <PointRow entry={entry} />}
      empty={
        <EmptyState icon="receipt-outline" title={t(`progress.${side}.none`)} hint={t(`progress.${side}.noneHint`)} />
      }
    />
  );
}
