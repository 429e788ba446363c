import type { Account } from '@recycling/contract';

import { cacheStorage } from '@/device/cacheStorage';
import { notifications } from '@/device/notifications';
import { printer } from '@/device/printer';
import { shareSheet } from '@/device/shareSheet';
import { useSession } from '@/store/session';

import { clearAttempts } from './idempotencyKeys';
import { accountKey, queryClient, storageKey } from './queryClient';

function clearHouseholdData(): void {
  cacheStorage.removeByPrefix(storageKey(['household']));
  queryClient.removeQueries({ queryKey: ['household'] });
  printer.clear();
  notifications.setReminders([]);
  notifications.clearTray();
  shareSheet.clear();
}

/** A household's data leaves the phone when the user loses that household, and all of the user's at sign-out. */
export function startCacheCleanup(): void {
  let householdId: string | undefined;

  queryClient.getQueryCache().subscribe(({ query }) => {
    const account = query.queryKey[0] === accountKey[0] && queryClient.getQueryData<Account>(accountKey);
    if (!account) return;
    const previousId = householdId;
    householdId = account.household?.id;
    if (previousId !== undefined && previousId !== householdId) clearHouseholdData();
  });

  useSession.subscribe(() => {
    householdId = undefined;
    queryClient.clear();
    cacheStorage.removeByPrefix('cache/');
    clearAttempts();
    clearHouseholdData();
  });
}
