// Stand-ins for the native modules, written from their types. The cache's SQL runs on a real SQLite.
import Database from 'better-sqlite3';
import type { Notification, NotificationHandler, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

const systemBrightness = 0.3;

const freshPhone = () => ({
  brightnessLevels: [] as number[],
  isKeptAwake: false,
  secrets: new Map<string, string>(),
  tray: [] as NotificationRequestInput[],
  /** The titles of the notifications that covered the screen. */
  banners: [] as unknown[],
  channels: new Map<string, number>(),
  scheduled: [] as NotificationRequestInput[],
  files: new Map<string, string>(),
  clipboard: '',
  position: null as { latitude: number; longitude: number } | null,
  tapNotification: (_response: unknown): void => {},
  changeNetwork: (_state: { isConnected: boolean }): void => {},
});

export const phone = freshPhone();
export const resetPhone = (): unknown => Object.assign(phone, freshPhone());

const database = new Database(':memory:');
export const everythingCached = (): string => JSON.stringify(database.prepare('select * from shelf').all());

type Statement = (sql: string, ...values: string[]) => unknown;

export const sqlite = {
  openDatabaseSync: (): Record<'execSync' | 'runSync' | 'getFirstSync', Statement> => ({
    execSync: (sql) => database.exec(sql),
    runSync: (sql, ...values) => database.prepare(sql).run(...values),
    getFirstSync: (sql, ...values) => database.prepare(sql).get(...values) ?? null,
  }),
};

export const secureStore = {
  getItem: (key: string): string | null => phone.secrets.get(key) ?? null,
  setItem: (key: string, value: string): unknown => phone.secrets.set(key, value),
};

export const brightness = {
  getBrightnessAsync: jest.fn(async () => {
    // As under automatic brightness on some phones.
    if (Platform.OS === 'android') throw new Error('The setting is unset');
    return phone.brightnessLevels.at(-1) ?? systemBrightness;
  }),
  setBrightnessAsync: jest.fn(async (level: number) => phone.brightnessLevels.push(level)),
  restoreSystemBrightnessAsync: jest.fn(async () => phone.brightnessLevels.push(systemBrightness)),
};

export const keepAwake = {
  activateKeepAwakeAsync: jest.fn(async () => (phone.isKeptAwake = true)),
  deactivateKeepAwake: jest.fn(async () => (phone.isKeptAwake = false)),
};

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
};

export const location = {
  getForegroundPermissionsAsync: jest.fn(async () => ({
    granted: phone.position !== null,
    status: phone.position ? 'granted' : 'denied',
  })),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => ({ coords: phone.position })),
};

export const fileSystem = {
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  Directory: class {
    readonly uri: string;
    constructor(...parts: string[]) {
      this.uri = `${parts.join('/')}/`;
    }
    get exists(): boolean {
      return [...phone.files.keys()].some((file) => file.startsWith(this.uri));
    }
    moveSync({ uri }: { uri: string }): void {
      phone.files = new Map([...phone.files].map(([file, text]) => [file.replace(this.uri, uri), text]));
    }
  },
  File: class {
    readonly uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists(): boolean {
      return phone.files.has(this.uri);
    }
    write(text: string): void {
      phone.files.set(this.uri, text);
    }
    async move({ uri }: { uri: string }): Promise<void> {
      phone.files.set(uri, phone.files.get(this.uri) ?? '');
      this.delete();
    }
    delete(): void {
      phone.files.delete(this.uri);
    }
  },
};

export const print = {
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async ({ html }: { html: string }) => {
    const uri = 'file:///cache/Print/1.pdf';
    phone.files.set(uri, html);
    return { uri, numberOfPages: 1 };
  }),
};

export const sharing = { isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn(async () => {}) };

export const clipboard = { setStringAsync: jest.fn(async (text: string) => Boolean((phone.clipboard = text))) };

export const network = {
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn((listener: typeof phone.changeNetwork) => {
    phone.changeNetwork = listener;
    return { remove() {} };
  }),
};

const highImportance = 6;
let notificationHandler: NotificationHandler | undefined;

/** Android shows a banner only for a notification with sound, on a channel of high importance. */
async function deliver(request: NotificationRequestInput): Promise<void> {
  phone.tray.push(request);
  const behaviour = await notificationHandler?.handleNotification({ request } as Notification);
  const { channelId = '' } = (request.trigger ?? {}) as { channelId?: string };
  const isAllowed =
    Platform.OS !== 'android' || (behaviour?.shouldPlaySound && phone.channels.get(channelId) === highImportance);
  if (behaviour?.shouldShowBanner && isAllowed) phone.banners.push(request.content.title);
}

export const notifications = {
  AndroidImportance: { HIGH: highImportance },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: (handler: NotificationHandler): void => void (notificationHandler = handler),
  async setNotificationChannelAsync(id: string, { importance }: { importance: number }): Promise<void> {
    // Android never raises the importance of a channel that exists.
    phone.channels.set(id, Math.min(importance, phone.channels.get(id) ?? importance));
  },
  deleteNotificationChannelAsync: async (id: string): Promise<void> => void phone.channels.delete(id),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) =>
    request.trigger && 'seconds' in request.trigger ? phone.scheduled.push(request) : deliver(request),
  ),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => (phone.scheduled = [])),
  dismissAllNotificationsAsync: jest.fn(async () => (phone.tray = [])),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn((listener: typeof phone.tapNotification) => {
    phone.tapNotification = listener;
    return { remove() {} };
  }),
};
