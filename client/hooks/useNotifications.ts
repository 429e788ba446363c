import { useEffect } from 'react';
import { create } from 'zustand';

import { notifications } from '@/device/notifications';
import { localPushNotifier, type PushNotifier } from '@/services/pushNotifier';
import { listReminders } from '@/services/reminders';
import { useConnection } from '@/store/connection';
import { setPreference, usePreferences } from '@/store/preferences';
import { useShownCode } from '@/store/shownCode';

import { useCodes } from './useCodes';
import { useStreakFacts } from './useStreak';

const notifier: PushNotifier = localPushNotifier;

const usePermission = create<{ isAllowed?: boolean }>(() => ({}));

/** Runs while the user is in a household: notifies of confirmations, and keeps the reminders current. */
export function useNotifications(openCode: (codeId: string) => void): void {
  const { wantsNotifications, language } = usePreferences();
  const isForeground = useConnection((connection) => connection.isForeground);
  const { isAllowed } = usePermission();
  const { codes } = useCodes();
  const streak = useStreakFacts();

  // Asked again on each return, since the user may have been to the phone's settings.
  useEffect(() => {
    if (wantsNotifications && isForeground)
      notifier.register().then((answer) => usePermission.setState({ isAllowed: answer }));
  }, [wantsNotifications, isForeground]);

  useEffect(() => {
    if (!wantsNotifications) return;
    return notifier.onMessage((message) => notifications.show(message, useShownCode.getState().id !== undefined));
  }, [wantsNotifications]);

  useEffect(() => {
    notifications.setReminders(wantsNotifications ? listReminders(codes, streak) : []);
  }, [codes, streak, wantsNotifications, isAllowed, language]);

  useEffect(() => notifications.onOpen(openCode), [openCode]);
}

interface NotificationSetting {
  isOn: boolean;
  /** The user wants them, but the phone does not allow them. */
  isBlocked: boolean;
  set: (isOn: boolean) => void;
}

export function useNotificationSetting(): NotificationSetting {
  const isOn = usePreferences((preferences) => preferences.wantsNotifications);
  const { isAllowed } = usePermission();
  return {
    isOn,
    isBlocked: isOn && isAllowed === false,
    set: (wantsNotifications) => setPreference({ wantsNotifications }),
  };
}
