/** Tells the browser the app's language, and what to call it in its tab and on the home screen. */
export function setPageMetadata(languageTag: string, title: string): void {
  document.documentElement.lang = languageTag;
  document.title = title;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/app/${languageTag}.webmanifest`);
}

/** Browsers offer service workers on https and localhost alone. */
export function registerServiceWorker(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/app/serviceWorker.js').catch(console.warn);
}
