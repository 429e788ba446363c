import { useEffect, useState } from 'react';

const doubleTapMs = 400;

/**
 * True for a moment after mounting, and after `isShown` turns true again. What appears under the finger must not take
 * the second half of a double tap.
 */
export function useDoubleTapGuard(isShown = true, startsOpen = false): boolean {
  const [isOpening, setIsOpening] = useState(!startsOpen);
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setIsOpening(false), doubleTapMs);
    return () => {
      clearTimeout(timer);
      setIsOpening(true);
    };
  }, [isShown]);
  return isOpening;
}
