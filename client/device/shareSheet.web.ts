import type { shareSheet as phoneShareSheet } from './shareSheet';

// In a browser, expo-sharing cannot be given a file.
export const shareSheet: typeof phoneShareSheet = { offer: async () => false, forget() {} };
