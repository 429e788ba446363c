import { t } from 'i18next';

import { type HubHandlers, openHub } from '@/api/hub';
import { showToast } from '@/device/toast';
import { useConnection } from '@/store/connection';
import { serverNow } from '@/store/serverClock';
import { useShownCode } from '@/store/shownCode';

import { updateCachedHousehold } from './accounts';
import { updateCachedCode, updateCode } from './codes';
import { resync, onResume } from './connection';
import { localPushNotifier, receiptNotification } from './pushNotifier';
import { accountKey, queryClient, refreshHousehold } from './queryClient';

// A hub event has no scan kind or time, so these stand in until the next fetch.
const justChecked = (): { kind: 'check'; at: string } => ({ kind: 'check', at: new Date(serverNow()).toISOString() });

const refreshDelayMs = 50;
let refreshTimer: ReturnType<typeof setTimeout> | undefined;

/** Lets the points be drawn first, and makes one refetch for a bag's two events. */
function refreshSoon(): void {
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(refreshHousehold, refreshDelayMs);
}

// Each event goes straight into the cache, so the screen changes before any refetch.
const handlers: HubHandlers = {
  codeChecked({ codeId, ...bin }) {
    const check = justChecked();
    updateCode(codeId, { lastScan: { ...bin, ...check, result: 'ok' }, passedAt: check.at });
  },
  codeUsed(receipt) {
    const { codeId, usedAt, binId } = receipt;
    updateCachedCode(codeId, { status: 'used', usedAt, binId, lastScan: null, receipt });
    localPushNotifier.deliver(receiptNotification(receipt));
    refreshSoon();
  },
  pointsChanged({ points }) {
    updateCachedHousehold((household) => household && { ...household, points });
    refreshSoon();
  },
  codeRejected({ codeId, ...refusal }) {
    updateCode(codeId, { lastScan: { ...refusal, ...justChecked() } });
    if (useShownCode.getState().id === undefined) {
      showToast(t(`codes.refusedElsewhere.${refusal.result}`, { bin: refusal.binName }), 'warning');
    }
    refreshHousehold();
  },
  householdChanged: refreshHousehold,
};

function onLiveChange(isLive: boolean): void {
  useConnection.setState({ isLive });
  if (isLive) resync();
  // The server also disconnects or rejects a user who was removed or signed out.
  else queryClient.invalidateQueries({ queryKey: accountKey }, { cancelRefetch: false });
}

/** Keeps the household's screens current, until the returned function is called. */
export function subscribeToHub(token: string): () => void {
  const hub = openHub(token, handlers, onLiveChange);
  const stopReconnecting = onResume(hub.reconnectNow);
  return () => {
    stopReconnecting();
    clearTimeout(refreshTimer);
    hub.close();
    useConnection.setState({ isLive: false });
  };
}
