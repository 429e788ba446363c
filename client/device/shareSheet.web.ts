import type { shareSheet as phoneShareSheet } from './shareSheet';

// In a browser, expo-sharing cannot be given a file, so the browser's own sheet takes the text.
export const shareSheet: typeof phoneShareSheet = {
  offer: async (text, title) =>
    'share' in navigator &&
    navigator.share({ text, title }).then(
      () => true,
      (error: Error) => error.name === 'AbortError',
    ),
  forget() {},
};
