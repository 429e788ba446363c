import { useEffect } from 'react';
import { create } from 'zustand';

import { notifications } from '@/device/notifications';
import { localPushNotifier, type PushNotifier } from '@/services/pushNotifier';
import { scheduleReminders } from '@/services/reminders';
import { useConnection } from '@/store/connection';
import { setPreference, usePreferences } from '@/store/preferences';
import { useScans } from '@/store/scans';

import { useActiveCodes } from './useCodes';

const notifier: PushNotifier = localPushNotifier;

const usePermission = create<{ isAllowed?: boolean }>(() => ({}));

/** Runs while the user is in a household: notifies of confirmations, and keeps a reminder for each active code. */
export function useNotifications(openCode: (codeId: string) => void): void {
  const { wantsNotifications, language } = usePreferences();
  const isForeground = useConnection((connection) => connection.isForeground);
  const { isAllowed } = usePermission();
  const { data: codes } = useActiveCodes();

  // Asked again on each return, since the user may have been to the phone's settings.
  useEffect(() => {
    if (wantsNotifications && isForeground)
      notifier.register().then((answer) => usePermission.setState({ isAllowed: answer }));
  }, [wantsNotifications, isForeground]);

  useEffect(() => {
    if (!wantsNotifications) return;
    return notifier.onMessage((message) =>
      notifications.show(message, useScans.getState().shownCodeId === message.codeId),
    );
  }, [wantsNotifications]);

  useEffect(() => {
    if (codes) scheduleReminders(wantsNotifications ? codes : []);
  }, [codes, wantsNotifications, isAllowed, language]);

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
