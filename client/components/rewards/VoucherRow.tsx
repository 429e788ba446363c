import type { Voucher } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVoucherStatus } from '@/hooks/useRewards';

import { Pill } from '../Pill';
import { Row } from '../Row';
import { voucherMoment, voucherTones } from './voucherLooks';

export function VoucherRow({ voucher, onPress }: { voucher: Voucher; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const status = useVoucherStatus(voucher);
  return (
    <Row
      isCard
      title={voucher.title}
      hint={`${voucher.partner}\n${voucherMoment(voucher, status)}`}
      trailing={<Pill label={t(`vouchers.status.${status}`)} tone={voucherTones[status]} />}
      onPress={onPress}
    />
  );
}
