/** Tells the browser the app's language, and what to call it in its tab and on the home screen. */
export function describePage(languageTag: string, title: string): void {
  document.documentElement.lang = languageTag;
  document.title = title;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/app/${languageTag}.webmanifest`);
}
