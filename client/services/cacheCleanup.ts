// What a household left on the phone goes when the user loses that household, or signs out.
import type { Account } from '@recycling/contract';

import { cacheStorage } from '@/device/cacheStorage';
import { notifications } from '@/device/notifications';
import { printer } from '@/device/printer';
import { shareSheet } from '@/device/shareSheet';
import { useSession } from '@/store/session';
import { noTrip, useTrip } from '@/store/trip';

import { accountKey, queryClient, storageKey } from './queryClient';

let householdId: string | undefined;

function forgetHousehold(): void {
  householdId = undefined;
  cacheStorage.removeUnder(storageKey(['household']));
  queryClient.removeQueries({ queryKey: ['household'] });
  useTrip.setState(noTrip);
  printer.forget();
  notifications.setReminders([]);
  notifications.clearTray();
  shareSheet.forget();
}

queryClient.getQueryCache().subscribe(({ query }) => {
  const account = query.queryKey[0] === accountKey[0] && queryClient.getQueryData<Account>(accountKey);
  if (!account) return;
  if (householdId !== undefined && householdId !== account.household?.id) forgetHousehold();
  householdId = account.household?.id;
});

useSession.subscribe(forgetHousehold);
