import { useIsFocused } from '@react-navigation/native';

import { useConnection } from '@/store/connection';

const pollEveryMs = 2500;

interface Watching {
  /** The user has this screen before their eyes. */
  isWatched: boolean;
  /** For a read that the hub would keep current, were it not down. */
  refetchInterval: number | false;
}

export function useWatching(): Watching {
  const isFocused = useIsFocused();
  const { isLive, isOnline, isForeground } = useConnection();
  const isWatched = isFocused && isForeground;
  return { isWatched, refetchInterval: isWatched && !(isLive && isOnline) && pollEveryMs };
}
