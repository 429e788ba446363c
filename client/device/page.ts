// A phone's app has no page around it.
export function setPageMetadata(_languageTag: string, _title: string): void {}

export function registerServiceWorker(): void {}
