/** The link of an invitation opens the web app, so a phone's own app is never started by one. */
export const invitation = {
  code: (): string => '',
  clear(): void {},
  /** Hears of a link that is opened while the app runs. Returns a function that stops it. */
  subscribe: (_listener: (code: string) => void) => (): void => {},
};
