import { calls } from '@recycling/contract';
import { t } from 'i18next';

import { send } from '@/api/http';
import { serverUrl } from '@/api/serverUrl';
import { openLink } from '@/device/links';
import { shareSheet } from '@/device/shareSheet';
import { usePreferences } from '@/store/preferences';

export function openPrivacyPage(): void {
  void openLink(`${serverUrl}${calls.readPrivacy.path}?language=${usePreferences.getState().language}`);
}

export async function downloadMyData(): Promise<void> {
  const json = JSON.stringify(await send(calls.exportAccount, {}), null, 2);
  if (!(await shareSheet.saveMyData(json, t('settings.download')))) throw new Error('The file could not be offered.');
}
