import { create } from 'zustand';

interface Connection {
  isOnline: boolean;
  /** The hub is connected, so changes arrive by themselves. */
  isLive: boolean;
  isForeground: boolean;
}

export const useConnection = create<Connection>(() => ({ isOnline: true, isLive: false, isForeground: true }));
