import { t } from 'i18next';

import { type HubHandlers, openHub } from '@/api/hub';
import { vibrateFor } from '@/device/haptics';
import { showToast } from '@/device/toast';
import { useConnection } from '@/store/connection';
import { useScans } from '@/store/scans';

import { changeHousehold } from './accountService';
import { cacheReceipt } from './codeCache';
import { catchUp, onReturn } from './connectionService';
import { localPushNotifier, receiptNotice } from './pushNotifier';
import { accountKey, queryClient, refreshHousehold } from './queryClient';

// Each event goes straight into the cache, so the screen changes before any refetch.
const handlers: HubHandlers = {
  codeChecked: refreshHousehold,
  codeUsed(receipt) {
    cacheReceipt(receipt);
    const notice = receiptNotice(receipt);
    const { shownCodeId } = useScans.getState();
    // The user has already swiped on to the next bag.
    if (shownCodeId !== null && shownCodeId !== receipt.codeId) showToast(`${notice.title} · ${notice.body}`);
    localPushNotifier.deliver(notice);
    refreshHousehold();
  },
  pointsChanged({ points }) {
    changeHousehold((household) => household && { ...household, points });
    queryClient.invalidateQueries({ queryKey: ['household'] }, { cancelRefetch: false });
  },
  codeRejected(refusal) {
    useScans.setState({ refusal });
    if (useScans.getState().shownCodeId === refusal.codeId) vibrateFor('refusal');
    else showToast(t(`codes.refusedElsewhere.${refusal.result}`, { bin: refusal.binName }), 'warning');
    if (refusal.result !== 'category_mismatch') refreshHousehold();
  },
  householdChanged: refreshHousehold,
};

function followLive(isLive: boolean): void {
  useConnection.setState({ isLive });
  if (isLive) catchUp();
  // The server also hangs up on someone who was removed or signed out.
  else queryClient.invalidateQueries({ queryKey: accountKey });
}

/** Keeps the household's screens current, until the returned function is called. */
export function followHub(token: string): () => void {
  const hub = openHub(token, handlers, followLive);
  const stopWaking = onReturn(hub.wake);
  return () => {
    stopWaking();
    hub.close();
    useConnection.setState({ isLive: false });
  };
}
