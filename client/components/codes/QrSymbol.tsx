import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Path, Rect, Svg } from '@/device/svg';
import { drawQr } from '@/rules/qrDrawing';

interface Props {
  text: string;
  /** The side of the square available to it. */
  room: number;
  /** What a screen reader calls it. */
  label?: string;
}

/** Black on white, as large as whole pixels allow. */
export const QrSymbol = memo(function QrSymbol({ text, room, label }: Props): ReactElement {
  const { path, moduleSide, edge, side } = drawQr(text, room);
  return (
    <View {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}>
      <Svg width={side} height={side} viewBox={[edge, edge, side, side].join(' ')}>
        <Rect x={edge} y={edge} width={side} height={side} fill="#FFFFFF" />
        <Path d={path} stroke="#000000" strokeWidth={moduleSide} />
      </Svg>
    </View>
  );
});
