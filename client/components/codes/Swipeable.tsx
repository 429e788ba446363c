import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated, type GestureResponderEvent, Platform, StyleSheet, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const startsAt = 12;
const turnsAt = 56;

interface Props {
  /** Left out when there is nowhere to go. */
  onSwipe?: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Turns a sideways drag into a step. One page shows at a time, so a scanner never sees two codes. */
export function Swipeable({ onSwipe, children }: Props): ReactElement {
  const isStill = useReducedMotion();
  const [shift] = useState(() => new Animated.Value(0));
  const [start, setStart] = useState({ pageX: 0, pageY: 0 });
  const dragOf = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.pageX - start.pageX;
  const settle = (): void =>
    Animated.spring(shift, { toValue: 0, speed: 30, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start();

  return (
    <Animated.View
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        setStart({ pageX, pageY });
        return false;
      }}
      onMoveShouldSetResponder={(event) =>
        onSwipe !== undefined &&
        Math.abs(dragOf(event)) > Math.max(startsAt, Math.abs(event.nativeEvent.pageY - start.pageY))
      }
      onResponderMove={(event) => shift.setValue(isStill ? 0 : dragOf(event) / 2)}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => {
        const drag = dragOf(event);
        if (Math.abs(drag) > turnsAt) {
          // The next page comes in from the other side.
          shift.setValue(isStill ? 0 : -drag / 2);
          onSwipe?.(drag < 0 ? 1 : -1);
        }
        settle();
      }}
      onResponderTerminate={settle}
      style={[styles.area, { transform: [{ translateX: shift }] }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: Platform.select({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle, default: {} }),
});
