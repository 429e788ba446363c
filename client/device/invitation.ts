/** The link of an invitation opens the web app, so a phone's own app is never started by one. */
export const invitation = { code: (): string => '', clear(): void {} };
