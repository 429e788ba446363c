import { useConnection } from '@/store/connection';

export const useIsOnline = (): boolean => useConnection((connection) => connection.isOnline);
