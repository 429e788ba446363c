import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSerialQueue } from './serialQueue';

export interface CodeNotification {
  codeId: string;
  title: string;
  body: string;
}

export interface Reminder extends Omit<CodeNotification, 'codeId'> {
  /** Without it, a tap only opens the app. */
  codeId?: string;
  inSeconds: number;
}

// Android never raises the importance of an existing channel, so this one replaces the old one without banners.
const channelId = 'codeBanners';
const earlierChannelId = 'codes';
const enqueue = createSerialQueue();
let hasAsked = false;

// Importing the library throws in Expo Go on Android, where the app runs without notifications.
async function load(): Promise<typeof ExpoNotifications | undefined> {
  if (Platform.OS === 'android' && isRunningInExpoGo()) return undefined;
  const library = await import('expo-notifications');
  library.setNotificationHandler({
    async handleNotification({ request }) {
      const shouldShowBanner = request.content.data?.isQuiet !== true;
      // Android shows no banner for a silent one.
      const shouldPlaySound = shouldShowBanner && Platform.OS === 'android';
      return { shouldShowBanner, shouldPlaySound, shouldShowList: true, shouldSetBadge: false };
    },
  });
  return library;
}

export const notifications = {
  /** Whether they may be shown, asking the user at most once a launch. */
  async requestPermission(channelName: string): Promise<boolean> {
    const library = await load();
    if (!library) return false;
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await library.setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: library.AndroidImportance.HIGH,
      });
      await library.deleteNotificationChannelAsync(earlierChannelId);
    }
    const { granted, canAskAgain } = await library.getPermissionsAsync();
    if (granted || !canAskAgain || hasAsked) return granted;
    hasAsked = true;
    return (await library.requestPermissionsAsync()).granted;
  },

  /** A quiet one goes to the tray without covering the screen. */
  show({ codeId, title, body }: CodeNotification, isQuiet: boolean): void {
    enqueue(async () =>
      (await load())?.scheduleNotificationAsync({
        content: { title, body, data: { codeId, isQuiet } },
        trigger: Platform.OS === 'android' ? { channelId } : null,
      }),
    );
  },

  /** Replaces every pending reminder. */
  setReminders(reminders: Reminder[]): void {
    enqueue(async () => {
      const library = await load();
      await library?.cancelAllScheduledNotificationsAsync();
      for (const { codeId, title, body, inSeconds } of reminders) {
        await library?.scheduleNotificationAsync({
          content: { title, body, data: { codeId } },
          trigger: { type: library.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: inSeconds, channelId },
        });
      }
    });
  },

  clearTray(): void {
    enqueue(async () => (await load())?.dismissAllNotificationsAsync());
  },

  /** Listens for taps on a notification, including the one that launched the app. */
  onOpen(open: (codeId: string) => void): () => void {
    const subscription = load().then((library) => {
      const respond = (response?: ExpoNotifications.NotificationResponse | null): void => {
        const codeId = response?.notification.request.content.data?.codeId;
        if (typeof codeId !== 'string') return;
        library?.clearLastNotificationResponse();
        open(codeId);
      };
      respond(library?.getLastNotificationResponse());
      return library?.addNotificationResponseReceivedListener(respond);
    });
    return () => void subscription.then((held) => held?.remove());
  },
};
