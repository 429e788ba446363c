/** A phone's app has no page around it. */
export function describePage(_languageTag: string, _title: string): void {}
