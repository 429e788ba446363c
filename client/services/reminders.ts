import { t } from 'i18next';

import type { Reminder } from '@/device/notifications';
import { type Code, isReady } from '@/rules/codes';
import { type StreakFacts, streakReminderInMs } from '@/rules/streak';
import { serverNow } from '@/store/serverClock';

// A whole day ahead falls at the hour when the code was made, so nobody is woken.
const leadMs = 24 * 60 * 60 * 1000;

/** One for each ready code a day before it expires, and one on the streak's last day. */
export function listReminders(codes: Code[], streak: StreakFacts): Reminder[] {
  const now = serverNow();
  const forCodes = codes.filter(isReady).map(({ id, category, expiresAt }) => ({
    codeId: id,
    title: t('codes.reminderTitle', { category: t(`categories.${category}.name`) }),
    body: t('codes.reminderBody'),
    inSeconds: Math.round((Date.parse(expiresAt) - leadMs - now) / 1000),
  }));
  const forStreak = {
    title: t('home.streakReminderTitle'),
    body: t('home.streakReminderBody'),
    inSeconds: Math.round((streakReminderInMs(now, streak) ?? 0) / 1000),
  };
  return [...forCodes, forStreak].filter(({ inSeconds }) => inSeconds > 0);
}
