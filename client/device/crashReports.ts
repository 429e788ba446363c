// A build with no SENTRY_DSN reports nothing, and neither does the web build, whose security policy lets it reach its
// own server alone. Other builds get `sentryReports.ts` in this file's place: see metro.config.js.
export function startCrashReports(): void {}

export function reportCrash(_error: unknown): void {}
