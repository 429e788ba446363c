import { palette } from '@recycling/contract';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { AppText } from '../AppText';

// Time to read the points, and to take the phone from the scanner before another code shows.
const pauseMs = 3000;

/** Says what comes next, and goes there by itself unless it is taken off the screen first. */
export function MovingOn({ text, onDue }: { text: string; onDue: () => void }): ReactElement {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const moveOn = useEffectEvent(onDue);

  useEffect(() => {
    const timer = setTimeout(moveOn, pauseMs);
    const filling = Animated.timing(progress, {
      toValue: 1,
      duration: pauseMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    filling.start();
    return () => {
      clearTimeout(timer);
      filling.stop();
    };
  }, [progress]);

  return (
    <View style={styles.movingOn}>
      <AppText variant="hint" centered>
        {text}
      </AppText>
      {!isStill && (
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { transform: [{ scaleX: progress }] }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  movingOn: { gap: space.small, marginBottom: space.tiny },
  track: { height: space.tiny, borderRadius: radius.round, backgroundColor: palette.border, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: palette.brightGreen, transformOrigin: 'left' },
});
