import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// Asked once at launch, so that an animation knows before its first frame.
const useMotion = create(() => ({ isReduced: false }));
const follow = (isReduced: boolean): void => useMotion.setState({ isReduced });
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export const useReducedMotion = (): boolean => useMotion((motion) => motion.isReduced);
