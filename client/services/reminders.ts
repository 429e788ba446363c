import type { DisposalCode } from '@recycling/contract';
import { t } from 'i18next';

import { notifications } from '@/device/notifications';
import { isUnread } from '@/rules/codePhase';
import { serverNow } from '@/store/serverClock';

// A whole day ahead falls at the hour when the code was made, so nobody is woken.
const leadMs = 24 * 60 * 60 * 1000;

/** Leaves a reminder for each of these active codes, and withdraws all others. */
export function scheduleReminders(codes: DisposalCode[]): void {
  notifications.setReminders(
    codes
      .filter(isUnread)
      .map(({ id, category, expiresAt }) => ({
        codeId: id,
        title: t('codes.reminderTitle', { category: t(`categories.${category}.name`) }),
        body: t('codes.reminderBody'),
        inSeconds: Math.round((Date.parse(expiresAt) - leadMs - serverNow()) / 1000),
      }))
      .filter(({ inSeconds }) => inSeconds > 0),
  );
}
