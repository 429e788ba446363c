import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStorageStatus } from '@/device/memoryFallback';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiQuery } from '@/hooks/useApiQuery';

import { Notice } from './Notice';

/** Tells the user when cached data is shown because the server is unreachable, or when data cannot be cached. */
export function FreshnessNotice({ reads }: { reads: ApiQuery<unknown>[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const storage = useStorageStatus();
  const shown = reads.filter(({ data }) => data !== undefined);
  const failed = shown.filter(({ failure }) => failure);
  if (storage.hasFailed && isOnline && failed.length === 0)
    return <Notice tone="warning" text={t('common.notStored')} />;
  if (!isOnline && shown.length > 0) return <Notice tone="warning" icon="cloud-offline" text={t('common.offline')} />;
  return (
    failed.length > 0 && (
      <Notice tone="warning" text={t('common.stale')} onRetry={() => failed.forEach((read) => read.refresh())} />
    )
  );
}
