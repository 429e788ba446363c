import { limits } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useCodes } from '@/hooks/useCodes';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatMoment } from '@/locales/formats';
import { isReady } from '@/rules/codes';
import type { ErrorDescription } from '@/services/errors';
import { serverNow } from '@/store/serverClock';

const minuteMs = 60_000;

/** The household is at its limit of active codes, or has too few left for these bags. */
export function ActiveLimitNotice({ liftsAt }: { liftsAt?: string }): ReactElement {
  const { t } = useTranslation();
  const active = useCodes().codes.filter(({ status }) => status === 'active');
  const room = limits.activeCodes - active.length;
  const freeAt = liftsAt ?? active[0]?.expiresAt;
  const sentences = [
    room > 0 ? t('codes.limit.tooFew', { ...limits, room }) : t('codes.limit.active', { ...limits }),
    // Cancelling any other code could cost a bag its points.
    active.some(isReady) && t('codes.limit.useOne'),
    freeAt && t('codes.limit.freeBy', { moment: formatMoment(freeAt) }),
  ];
  return <Notice tone="warning" text={sentences.filter(Boolean).join(' ')} />;
}

/** Why no code was made, and what can be done about it. */
export function RequestNotice({ failure, onRetry }: { failure: ErrorDescription; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canCancel = useCodes().codes.some(isReady);
  const [failedAt] = useState(serverNow);
  const { code, limit, retryAfterSeconds = 0, isOutcomeUnknown, text } = failure;
  // Rounded up, since the screen shows whole minutes.
  const liftsAt = new Date(Math.ceil((failedAt + retryAfterSeconds * 1000) / minuteMs) * minuteMs).toISOString();

  if (code === 'code_limit') return <ActiveLimitNotice liftsAt={retryAfterSeconds > 0 ? liftsAt : undefined} />;
  if (code === 'weekly_code_limit' || code === 'household_limit' || (code === 'rate_limited' && limit)) {
    const sentences = [
      t(`codes.limit.${code}`, { ...limits, limit }),
      retryAfterSeconds > 0 && t('codes.limit.liftsAt', { moment: formatMoment(liftsAt) }),
      code === 'weekly_code_limit' && canCancel && t('codes.limit.cancelOne'),
    ];
    return <Notice tone="warning" text={sentences.filter(Boolean).join(' ')} />;
  }
  if (!isOnline) return <Notice tone="warning" icon="cloud-offline" text={t('codes.offline')} />;
  return <Notice tone="danger" text={text} onRetry={isOutcomeUnknown ? onRetry : undefined} />;
}
