import type { ReactElement } from 'react';
// By path, since the package's entry brings a CSS parser for logos, which adds 230 kB to a phone's bundle.
import genMatrix from 'react-native-qrcode-svg/src/genMatrix';
import transformMatrixIntoPath from 'react-native-qrcode-svg/src/transformMatrixIntoPath';
import Svg, { Path, Rect } from 'react-native-svg';

// The standard asks for this many white modules around the symbol.
const borderModules = 4;

/** Black on white, as large as whole pixels allow in a square of side `room`. */
export function QrSymbol({ text, room }: { text: string; room: number }): ReactElement {
  const matrix = genMatrix(text, 'H');
  const allModules = matrix.length + 2 * borderModules;
  const moduleSide = Math.floor(room / allModules);
  const side = moduleSide * allModules;
  const edge = -borderModules * moduleSide;
  const { path } = transformMatrixIntoPath(matrix, matrix.length * moduleSide);
  return (
    <Svg width={side} height={side} viewBox={[edge, edge, side, side].join(' ')}>
      <Rect x={edge} y={edge} width={side} height={side} fill="#FFFFFF" />
      <Path d={path} stroke="#000000" strokeWidth={moduleSide} />
    </Svg>
  );
}
