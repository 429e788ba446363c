/** An invitation link opens the web app, so the native app never receives one. */
export const invitation = {
  code: (): string => '',
  clear(): void {},
  /** Listens for links opened while the app runs. Returns a function that unsubscribes. */
  subscribe: (_listener: (code: string) => void) => (): void => {},
};
