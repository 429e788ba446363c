import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children after the rest of a screen has appeared, and lets a tap interrupt that. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
