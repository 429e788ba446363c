/**
 * APIs that one of the oldest browsers lacks, and that the built code names all the same: each is polyfilled, or used
 * only where it exists. e2e/app/browsers.spec.ts runs the app without them.
 */
export const guardedApis = [
  'Array.findLast',
  'Array.findLastIndex',
  'Notification',
  'URL.canParse',
  'navigator.permissions',
  'navigator.userActivation',
  'navigator.vibrate',
  'navigator.wakeLock',
];
