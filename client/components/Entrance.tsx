import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import { View as AnimatedView } from 'react-native-animatable';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const motions = {
  spring: {
    0: { transform: [{ scale: 0.4 }] },
    0.6: { transform: [{ scale: 1.12 }] },
    1: { transform: [{ scale: 1 }] },
  },
  rise: { 0: { opacity: 0, transform: [{ translateY: 16 }] }, 1: { opacity: 1, transform: [{ translateY: 0 }] } },
};

interface Props {
  /** Left out, or with reduced motion, the content is simply there. */
  motion?: keyof typeof motions;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Entrance({ motion, ...rest }: Props): ReactElement {
  if (useReducedMotion() || !motion) return <View {...rest} />;
  return (
    <AnimatedView
      animation={motions[motion]}
      duration={450}
      easing="ease-out"
      useNativeDriver={Platform.OS !== 'web'}
      {...rest}
    />
  );
}
