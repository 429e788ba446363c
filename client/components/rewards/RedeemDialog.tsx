import type { Reward, Voucher } from '@recycling/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/hooks/useWrite';

import { AppText } from '../AppText';
import { ConfirmDialog } from '../ConfirmDialog';

const doubleTapMs = 400;

interface Props {
  reward: Reward;
  /** Outlives the dialog, so that a later try after a lost reply still has the same idempotency key. */
  redeem: Write<string, Voucher>;
  /** Is given the voucher, or nothing if the user backed out. */
  onClose: (voucher?: Voucher) => void;
}

export function RedeemDialog({ reward, redeem, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, partner, cost, validDays } = reward;
  const mayHaveGoneThrough = redeem.failure?.isRefusal === false;

  // The confirmation can open under the finger, and a double tap on "Redeem" must not spend points unasked.
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);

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
      ignoresTaps={isOpening}
      onConfirm={() => redeem.run(id, onClose)}
      onDismiss={dismiss}
    >
      {mayHaveGoneThrough && <AppText variant="label">{t('rewards.retryIsSafe')}</AppText>}
    </ConfirmDialog>
  );
}
