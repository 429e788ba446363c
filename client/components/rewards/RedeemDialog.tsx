import type { Reward, Voucher } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/hooks/useWrite';

import { AppText } from '../AppText';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  reward: Reward;
  /** Outlives the dialog, so that a later try after a lost reply still has the same idempotency key. */
  redeem: Write<Reward, Voucher>;
  /** Is given the voucher, or nothing if the user backed out. */
  onClose: (voucher?: Voucher) => void;
}

export function RedeemDialog({ reward, redeem, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, partner, cost, validDays } = reward;
  const mayHaveGoneThrough = redeem.failure?.isRefusal === false;

  function dismiss(): void {
    // The request cannot be called back, so its outcome must be seen.
    if (redeem.isPending) return;
    redeem.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('rewards.question', { count: cost })}
      message={t('rewards.terms', { title, partner, validity: t('rewards.validFor', { count: validDays }) })}
      confirmLabel={t(mayHaveGoneThrough ? 'common.retry' : 'rewards.yes')}
      dismissLabel={t('rewards.no')}
      write={redeem}
      onConfirm={() => redeem.run(reward, onClose)}
      onDismiss={dismiss}
    >
      {mayHaveGoneThrough && <AppText variant="label">{t('rewards.retryIsSafe')}</AppText>}
    </ConfirmDialog>
  );
}
