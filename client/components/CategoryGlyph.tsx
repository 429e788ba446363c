import { type Category, categoryTones, palette } from '@recycling/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { categoryDrawings } from '@/constants/categoryDrawings';
import { Path, Svg } from '@/device/svg';

export const CategoryGlyph = memo(function CategoryGlyph({
  category,
  size,
}: {
  category: Category;
  size: number;
}): ReactElement {
  const { body, accent, lines } = categoryDrawings[category];
  const { ink } = categoryTones[category];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={body} fill={palette.card} />
        <Path d={accent} fill={ink} opacity={0.28} />
        <Path
          d={body + lines}
          fill="none"
          stroke={ink}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
