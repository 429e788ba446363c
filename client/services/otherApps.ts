import type { Bin, Household } from '@recycling/contract';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { openMapsApp } from '@/device/maps';
import { shareSheet } from '@/device/shareSheet';
import { showToast } from '@/device/toast';

async function copy(text: string, message: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showToast(message);
  else showToast(t('household.copyFailed', { text }), 'warning');
}

export async function shareJoinCode({ name, joinCode }: Household): Promise<void> {
  const invitation = t('household.invitation', { name, code: joinCode, app: t('common.appName') });
  if (!(await shareSheet.offer(invitation, t('household.share')))) await copy(joinCode, t('household.copied'));
}

export async function showDirections(bin: Bin): Promise<void> {
  if (!(await openMapsApp(bin))) await copy(`${bin.lat}, ${bin.lon}`, t('map.positionCopied'));
}
