/** Tells the browser the app's language, and what to call it in its tab and on the home screen. */
export function setPageMetadata(languageTag: string, title: string): void {
  document.documentElement.lang = languageTag;
  document.title = title;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/app/${languageTag}.webmanifest`);
}

/** Browsers offer service workers on https and localhost alone, and refuse them where site data is blocked. */
export async function registerServiceWorker(): Promise<void> {
  if (!__DEV__) await navigator.serviceWorker?.register('/app/serviceWorker.js');
}

export const isIphoneBrowserTab = (): boolean =>
  /iPhone/.test(navigator.userAgent) && !(navigator as { standalone?: boolean }).standalone;
