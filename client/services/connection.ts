import { calls } from '@recycling/contract';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { send } from '@/api/http';
import { useConnection } from '@/store/connection';
import { usePreferences } from '@/store/preferences';

import { signOutOutbox } from './accounts';
import { binProblemOutbox } from './binProblems';
import { watchedOutbox } from './learning';
import { invalidateQueries, queryClient, refreshHousehold } from './queryClient';

const probeEveryMs = 5000;

/** Calls back when the network returns or the app comes to the foreground. */
export function onResume(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => {
    if ((now.isOnline && !before.isOnline) || (now.isForeground && !before.isForeground)) listener();
  });
}

function flushOutboxes(): void {
  signOutOutbox.flush();
  watchedOutbox.flush();
  binProblemOutbox.flush();
}

/** Sends the queued writes, and refetches whatever may have changed while the app was disconnected. */
export function resync(): void {
  flushOutboxes();
  refreshHousehold();
  queryClient.refetchQueries({ queryKey: ['city'], type: 'active', stale: true }, { cancelRefetch: false });
}

export function watchConnection(): () => void {
  const onNetworkChange = ({ isConnected }: NetworkState): void =>
    useConnection.setState({ isOnline: isConnected !== false });
  getNetworkStateAsync().then(onNetworkChange, console.warn);
  const network = addNetworkStateListener(onNetworkChange);
  const appState = AppState.addEventListener('change', (state) =>
    useConnection.setState({ isForeground: state === 'active' }),
  );
  // A phone can keep reporting "offline" after the network is back. Any response from the server overrides that.
  const probe = setInterval(() => {
    const { isOnline, isForeground } = useConnection.getState();
    if (!isOnline && isForeground) send(calls.readHealth, {}).catch(() => undefined);
  }, probeEveryMs);
  flushOutboxes();
  const stopResyncing = onResume(resync);
  // Some of the server's responses are in the user's language.
  const stopWatchingLanguage = usePreferences.subscribe((now, before) => {
    if (now.language !== before.language) invalidateQueries();
  });

  return () => {
    network.remove();
    appState.remove();
    clearInterval(probe);
    stopResyncing();
    stopWatchingLanguage();
  };
}
