import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import glyphs from '@/assets/icons/glyphs.json';
import type { iconNames } from '@/constants/iconNames';

export type IconName = (typeof iconNames)[number];

const IconSet = createIconSet(glyphs, 'icons', require('@/assets/icons/font.ttf'));

export const loadIconFont = (): Promise<void> => IconSet.loadFont();

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the text beside it carries the meaning. It keeps its size while the font loads. */
export const Icon = memo(function Icon({ name, color, size = 22 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <IconSet name={name} color={color} size={size} />
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
