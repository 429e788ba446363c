import { useEffect, useState } from 'react';

const doubleTapMs = 400;

/**
 * True for a moment after mounting, and after `isShown` turns true again, so that a control that appears under the
 * finger can ignore the second tap of a double tap.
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
