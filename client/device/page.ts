// A phone's app has no page around it.
export function setPageMetadata(_languageTag: string, _title: string): void {}

export async function registerServiceWorker(): Promise<void> {}

export const isIphoneBrowserTab = (): boolean => false;
