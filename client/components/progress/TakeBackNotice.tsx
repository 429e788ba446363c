import { milliseconds } from 'date-fns/milliseconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '@/hooks/useServerClock';
import { formatMoment } from '@/locales/formats';

import { Notice } from '../Notice';

const recentMs = milliseconds({ days: 7 });

interface Props {
  takenBackAt: string | null | undefined;
  onlyRecent?: boolean;
}

/** A take-back at a balance of 0 leaves no row in the points history, so this is all that explains it. */
export function TakeBackNotice({ takenBackAt, onlyRecent }: Props): ReactNode {
  const { t } = useTranslation();
  const isOld = useServerClock((now) => now - Date.parse(takenBackAt ?? '') > recentMs);
  if (!takenBackAt || (onlyRecent && isOld)) return null;
  return <Notice tone="info" text={t('progress.takenBack', { time: formatMoment(takenBackAt) })} />;
}
