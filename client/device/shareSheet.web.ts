import type { shareSheet as phoneShareSheet } from './shareSheet';

// In a browser, expo-sharing cannot be given a file, so the browser's own sheet takes the text.
export const shareSheet: typeof phoneShareSheet = {
  shareText: async (text, title) =>
    'share' in navigator &&
    navigator.share({ text, title }).then(
      () => true,
      (error: Error) => error.name === 'AbortError',
    ),
  async saveMyData(json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: 'my-recycling-data.json' }).click();
    return true;
  },
  clear() {},
};
