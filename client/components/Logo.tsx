import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Path, Svg } from '@/device/svg';

const viewfinder = 'M5 15V10a5 5 0 0 1 5-5h5M33 5h5a5 5 0 0 1 5 5v5M43 33v5a5 5 0 0 1-5 5h-5M15 43h-5a5 5 0 0 1-5-5v-5';
const leaf =
  'M34.5 13.5c1 12-3.5 19.5-12 19.5a9 9 0 0 1-3.6-.7L27 22.5l-10.4 8A8.5 8.5 0 0 1 14.5 25c0-8 8-11.5 20-11.5z';

/** A leaf in a scanner's viewfinder, for a green background. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={viewfinder} fill="none" stroke={palette.onGreen} strokeWidth={3} strokeLinecap="round" />
        <Path d={leaf} fill={palette.onGreen} />
      </Svg>
    </View>
  );
}
