import { useEffect, useState } from 'react';

const doubleTapMs = 400;

/** True for a moment after mounting. What appears under the finger must not take the second half of a double tap. */
export function useDoubleTapGuard(): boolean {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return isOpening;
}
