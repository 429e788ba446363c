import { type Tone, tones, type Voucher, type VoucherStatus } from '@recycling/contract';
import { t } from 'i18next';

import { formatMoment } from '@/locales/formats';

export const voucherTones: Record<VoucherStatus, Tone> = {
  issued: tones.good,
  used: tones.neutral,
  expired: tones.warning,
};

/** Until when it is valid, or when it ended. */
export const voucherMoment = ({ usedAt, expiresAt }: Voucher, status: VoucherStatus): string =>
  t(`vouchers.moment.${status}`, { moment: formatMoment(usedAt ?? expiresAt) });
