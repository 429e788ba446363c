import type { notifications as phoneNotifications } from './notifications';

const isAllowed = (): boolean => globalThis.Notification?.permission === 'granted';

async function getWorker(): Promise<ServiceWorkerRegistration | undefined> {
  try {
    return await navigator.serviceWorker.getRegistration();
  } catch {
    // The page is on plain http, or site data is blocked.
    return undefined;
  }
}

export const notifications: typeof phoneNotifications = {
  async requestPermission() {
    // Browsers penalise a site that asks without a user gesture.
    if (navigator.userActivation?.isActive) await globalThis.Notification?.requestPermission();
    return isAllowed();
  },
  show({ codeId, title, body }, isQuiet) {
    if (isAllowed())
      getWorker().then((found) => found?.showNotification(title, { body, tag: codeId, silent: isQuiet }));
  },
  // A closed page cannot wake itself, so the web build has no reminders.
  setReminders() {},
  clearTray() {
    getWorker().then(async (found) => (await found?.getNotifications())?.forEach((shown) => shown.close()));
  },
  onOpen: () => () => {},
};
