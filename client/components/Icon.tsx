import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the text beside it carries the meaning. It keeps its size while the font loads. */
export const Icon = memo(function Icon({ name, color, size = 22 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} color={color} size={size} />
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
