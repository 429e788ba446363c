import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create(() => ({ isReduced: false }));

/** Started at launch, so that an animation knows the setting before its first frame. */
export function watchReducedMotion(): void {
  const update = (isReduced: boolean): void => useMotion.setState({ isReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
}

export const useReducedMotion = (): boolean => useMotion((motion) => motion.isReduced);
