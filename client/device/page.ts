// Does nothing in the native app, which has no web page.
export function setPageMetadata(_languageTag: string, _title: string): void {}

export async function registerServiceWorker(): Promise<void> {}

export const isIphoneBrowserTab = (): boolean => false;
