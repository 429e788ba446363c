import type { Category, Tone } from '@recycling/contract';
import { categoryTones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';

import { CategoryGlyph } from './CategoryGlyph';
import { Icon, type IconName } from './Icon';

type Props = { size?: number } & ({ icon: IconName; tone: Tone } | { category: Category });

/** An icon, or a category's drawing, on a tinted square. */
export function IconSquare({ size = 44, ...props }: Props): ReactElement {
  const tone = 'category' in props ? categoryTones[props.category] : props.tone;
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor: tone.tint }]}>
      {'category' in props ? (
        <CategoryGlyph category={props.category} size={size * 0.68} />
      ) : (
        <Icon name={props.icon} color={tone.ink} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: radius.icon, alignItems: 'center', justifyContent: 'center' },
});
