/** A page cannot set the brightness, and may be refused the wake lock. */
export function holdFullBrightness(): () => void {
  const lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  return () => void lock?.then((held) => held?.release());
}
