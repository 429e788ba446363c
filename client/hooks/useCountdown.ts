import type { DisposalCode } from '@recycling/contract';
import { useTranslation } from 'react-i18next';

import { formatMinutes } from '@/locales/formats';
import { minutesLeft, statusOf } from '@/rules/countdown';

import { useServerClock } from './useServerClock';

/** "Expires in 71 h 59 min", kept current. Undefined once the code is no longer active. */
export function useCountdown(code: DisposalCode): string | undefined {
  const { t } = useTranslation();
  const minutes = useServerClock((now) => (statusOf(code, now) === 'active' ? minutesLeft(code, now) : undefined));
  return minutes === undefined ? undefined : t('codes.expiresIn', { time: formatMinutes(minutes) });
}
