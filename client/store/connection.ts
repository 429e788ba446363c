import { create } from 'zustand';

interface Connection {
  isOnline: boolean;
  /** The server answered the latest call. A phone can be online with no data left. */
  isAnswering: boolean;
  /** The hub is connected, so changes arrive by themselves. */
  isLive: boolean;
  isForeground: boolean;
}

export const useConnection = create<Connection>(() => ({
  isOnline: true,
  isAnswering: true,
  isLive: false,
  isForeground: true,
}));

export const hasSignal = ({ isOnline, isAnswering }: Connection): boolean => isOnline && isAnswering;
