import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './Notice';

/** The banner of a form that cannot be sent while offline. */
export function NeedsConnection(): ReactNode {
  const { t } = useTranslation();
  return !useIsOnline() && <Notice tone="warning" icon="cloud-offline" text={t('common.offlineNeeded')} />;
}
