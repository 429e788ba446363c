import { type Tone, tones, type Voucher } from '@recycling/contract';
import { t } from 'i18next';

import { formatMoment } from '@/locales/formats';

export const voucherTones: Record<Voucher['status'], Tone> = {
  issued: tones.good,
  used: tones.neutral,
  expired: tones.warning,
  unknown: tones.neutral,
};

/** Until when it is valid, or when it ended. */
export const voucherMoment = ({ usedAt, expiresAt }: Voucher, status: Voucher['status']): string =>
  t(`vouchers.moment.${status}`, { moment: formatMoment(usedAt ?? expiresAt) });
