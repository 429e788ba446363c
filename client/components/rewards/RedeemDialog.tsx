import type { Reward, Voucher } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiMutation } from '@/hooks/useApiMutation';
import { changedTerms } from '@/rules/changedTerms';

import { AppText } from '../AppText';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  /** The reward as the list now has it. */
  reward: Reward;
  /** Outlives the dialog, so that a later try after a lost reply still has the same idempotency key. */
  redeem: ApiMutation<Reward, Voucher>;
  /** Called with the voucher, or with nothing if the user backed out. */
  onClose: (voucher?: Voucher) => void;
}

export function RedeemDialog({ reward, redeem, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { failure } = redeem;
  const haveTermsChanged = changedTerms.includes(failure?.code ?? '');
  // New terms are shown only together with the message that they have changed.
  const [asked, setAsked] = useState(reward);
  const shown = haveTermsChanged ? reward : asked;
  const { title, partner, cost, validDays } = shown;
  const mayHaveGoneThrough = failure?.isOutcomeUnknown;
  const isRuledOut = failure && !mayHaveGoneThrough && !haveTermsChanged;

  function confirm(): void {
    setAsked(shown);
    redeem.run(shown, onClose);
  }

  function dismiss(): void {
    redeem.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      title={isRuledOut ? t('rewards.notRedeemed') : t('rewards.question', { count: cost })}
      message={
        isRuledOut
          ? `${title} · ${partner}`
          : t('rewards.terms', { title, partner, validity: t('rewards.validFor', { count: validDays }) })
      }
      confirmLabel={isRuledOut ? undefined : t(mayHaveGoneThrough ? 'common.retry' : 'rewards.yes')}
      dismissLabel={t('rewards.no')}
      write={redeem}
      onConfirm={confirm}
      onDismiss={dismiss}
    >
      {mayHaveGoneThrough && <AppText variant="label">{t('rewards.retryIsSafe')}</AppText>}
    </ConfirmDialog>
  );
}
