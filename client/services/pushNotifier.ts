import type { Receipt } from '@recycling/contract';
import { t } from 'i18next';

import { type CodeNotification, notifications } from '@/device/notifications';
import { totalPoints } from '@/rules/codes';

/** Where notifications come from. A push vendor would be another implementation of this. */
export interface PushNotifier {
  /** Resolves to whether the app may show notifications. */
  register(): Promise<boolean>;
  /** Returns a function that ends the subscription. */
  onMessage(handler: (message: CodeNotification) => void): () => void;
}

const handlers = new Set<(message: CodeNotification) => void>();

/** Fed by the hub's `codeUsed`, so it fires only while the app is connected. */
export const localPushNotifier: PushNotifier & { deliver(message: CodeNotification): void } = {
  register: () => notifications.requestPermission(t('settings.notifications')).catch(() => false),
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  deliver: (message) => handlers.forEach((handler) => handler(message)),
};

export function receiptNotification(receipt: Receipt): CodeNotification {
  const { codeId, category, binName } = receipt;
  return {
    codeId,
    title: t('common.pointsGained', { count: totalPoints(receipt) }),
    body: t('receipt.summary', { category: t(`categories.${category}.name`), bin: binName }),
  };
}
