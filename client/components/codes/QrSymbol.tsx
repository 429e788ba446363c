import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { drawQr } from '@/rules/qrDrawing';

/** Black on white, as large as whole pixels allow in a square of side `room`. */
export function QrSymbol({ text, room }: { text: string; room: number }): ReactElement {
  const { path, moduleSide, edge, side } = drawQr(text, room);
  return (
    <Svg width={side} height={side} viewBox={[edge, edge, side, side].join(' ')}>
      <Rect x={edge} y={edge} width={side} height={side} fill="#FFFFFF" />
      <Path d={path} stroke="#000000" strokeWidth={moduleSide} />
    </Svg>
  );
}
