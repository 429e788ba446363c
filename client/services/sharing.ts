import { type Bin, deskPath, type Household, invitationPath } from '@recycling/contract';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { serverUrl } from '@/api/serverUrl';
import { openMapsApp } from '@/device/maps';
import { shareSheet } from '@/device/shareSheet';
import { showToast } from '@/device/toast';

async function copy(text: string, message: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showToast(message);
  else showToast(t('household.copyFailed', { text }), 'warning');
}

const invitationText = ({ name, joinCode: code }: Household): string =>
  t('household.invitation', { name, code, app: t('common.appName'), link: serverUrl + invitationPath(code) });

export async function shareJoinCode(household: Household): Promise<void> {
  const wasShared = await shareSheet.shareText(invitationText(household), t('household.share'));
  if (!wasShared) await copy(household.joinCode, t('household.copied'));
}

export const copyInvitation = (household: Household): Promise<void> =>
  copy(invitationText(household), t('household.invitationCopied'));

export const linkToDesk = (voucherCode: string): string => serverUrl + deskPath(voucherCode);

export async function showDirections(bin: Bin): Promise<void> {
  if (!(await openMapsApp(bin))) await copy(`${bin.lat}, ${bin.lon}`, t('map.positionCopied'));
}
