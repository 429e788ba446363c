import { t } from 'i18next';

import { type HubHandlers, openHub } from '@/api/hub';
import { showToast } from '@/device/toast';
import { useConnection } from '@/store/connection';
import { useScans } from '@/store/scans';

import { updateCachedHousehold } from './accounts';
import { cacheReceipt, cacheScan, codeKey } from './codeCache';
import { resync, onResume } from './connection';
import { localPushNotifier, receiptNotification } from './pushNotifier';
import { accountKey, queryClient, refreshHousehold } from './queryClient';

// Each event goes straight into the cache, so the screen changes before any refetch.
const handlers: HubHandlers = {
  codeChecked({ codeId, ...bin }) {
    cacheScan(codeId, { ...bin, result: 'ok' });
    queryClient.invalidateQueries({ queryKey: codeKey(codeId) });
  },
  codeUsed(receipt) {
    cacheReceipt(receipt);
    const notice = receiptNotification(receipt);
    const { shownCodeId } = useScans.getState();
    // The user has already swiped on to the next bag.
    if (shownCodeId !== null && shownCodeId !== receipt.codeId) showToast(`${notice.title} · ${notice.body}`);
    localPushNotifier.deliver(notice);
    refreshHousehold();
  },
  pointsChanged({ points }) {
    updateCachedHousehold((household) => household && { ...household, points });
    queryClient.invalidateQueries({ queryKey: ['household'] }, { cancelRefetch: false });
  },
  codeRejected({ codeId, ...refusal }) {
    cacheScan(codeId, refusal);
    if (useScans.getState().shownCodeId !== codeId) {
      showToast(t(`codes.refusedElsewhere.${refusal.result}`, { bin: refusal.binName }), 'warning');
    }
    refreshHousehold();
  },
  householdChanged: refreshHousehold,
};

function onLiveChange(isLive: boolean): void {
  useConnection.setState({ isLive });
  if (isLive) resync();
  // The server also hangs up on someone who was removed or signed out.
  else queryClient.invalidateQueries({ queryKey: accountKey });
}

/** Keeps the household's screens current, until the returned function is called. */
export function subscribeToHub(token: string): () => void {
  const hub = openHub(token, handlers, onLiveChange);
  const stopReconnecting = onResume(hub.reconnectNow);
  return () => {
    stopReconnecting();
    hub.close();
    useConnection.setState({ isLive: false });
  };
}
