import { ApiError, type Reward, tones, type Voucher } from '@recycling/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListScreen } from '@/components/ListScreen';
import { Notice } from '@/components/Notice';
import { RedeemDialog } from '@/components/rewards/RedeemDialog';
import { RewardCard } from '@/components/rewards/RewardCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { showToast } from '@/device/toast';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useReadyVoucherCount, useRewards } from '@/hooks/useRewards';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { TabProps } from '@/navigation/routes';
import { accountQuery } from '@/services/accounts';
import { describeError } from '@/services/errors';
import { redeemReward } from '@/services/rewards';

export function RewardsScreen({ navigation }: TabProps<'Rewards'>): ReactNode {
  const { t } = useTranslation();
  const household = useApiQuery(accountQuery).data?.household;
  const rewards = useRewards(household);
  const ready = useReadyVoucherCount();
  const redeem = useApiMutation(redeemReward, {
    attemptId: ({ id }) => id,
    onFoundDone: ({ title }) => showToast(t('rewards.foundDone', { title })),
  });
  const [chosen, setChosen] = useState<Reward>();
  if (!household) return null;
  const { points, spendable = points, paused } = household;
  const toSpend = Math.min(points, spendable);

  function closeDialog(voucher?: Voucher): void {
    setChosen(undefined);
    if (voucher) navigation.navigate('Voucher', { voucher });
  }

  return (
    <>
      <ListScreen
        title={t('rewards.title')}
        read={rewards}
        header={
          <>
            <RowGroup>
              <Row
                title={t('rewards.toSpend', { count: toSpend })}
                hint={t('progress.history')}
                leading={<IconSquare icon="leaf" tone={tones.good} />}
                onPress={() => navigation.navigate('PointsHistory')}
              />
              {toSpend < points && !paused && (
                <Row
                  title={t('rewards.heldBack', { count: points - toSpend })}
                  hint={t('rewards.heldBackHint')}
                  leading={<IconSquare icon="qr-code" tone={tones.info} />}
                  onPress={() => navigation.navigate('NewCode')}
                />
              )}
              <Row
                title={t('vouchers.title')}
                hint={ready > 0 ? t('vouchers.ready', { ready }) : undefined}
                leading={<IconSquare icon="ticket" tone={tones.warning} />}
                onPress={() => navigation.navigate('Vouchers')}
              />
            </RowGroup>
            {paused && <Notice tone="warning" text={describeError(new ApiError('codes_paused')).text} />}
          </>
        }
        renderItem={(reward) => <RewardCard reward={reward} household={household} onRedeem={() => setChosen(reward)} />}
        empty={<EmptyState icon="gift-outline" title={t('rewards.none')} hint={t('rewards.noneHint')} />}
      />
      {chosen && (
        <RedeemDialog
          reward={rewards.data?.find(({ id }) => id === chosen.id) ?? chosen}
          redeem={redeem}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
