export function vibrateFor(outcome: 'success' | 'refusal'): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(outcome === 'success' ? 40 : [60, 60, 60]);
}
