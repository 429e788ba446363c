import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a button, big enough for a thumb, that shows the press. */
export function Tappable({ style, ...rest }: Props): ReactElement {
  return (
    <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.7 },
});
