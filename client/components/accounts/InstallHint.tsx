import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isIphoneBrowserTab } from '@/device/page';

import { Notice } from '../Notice';

/** Safari wipes a site's storage after 7 days without a visit, and an installed app has storage of its own. */
export function InstallHint(): ReactNode {
  const { t } = useTranslation();
  return isIphoneBrowserTab() && <Notice tone="info" icon="share-outline" text={t('signIn.installFirst')} />;
}
