// By path, since the package's entry brings a CSS parser for logos, which adds 230 kB to a phone's bundle.
import genMatrix from 'react-native-qrcode-svg/src/genMatrix';
import transformMatrixIntoPath from 'react-native-qrcode-svg/src/transformMatrixIntoPath';

// The standard asks for this many white modules around the symbol.
const borderModules = 4;

interface QrDrawing {
  /** To be stroked in black, `moduleSide` wide. */
  path: string;
  moduleSide: number;
  /** The white square starts at `edge` on both axes. */
  edge: number;
  side: number;
}

/** As large as whole units allow in a square of side `room`. */
export function drawQr(text: string, room: number): QrDrawing {
  const matrix = genMatrix(text, 'H');
  const allModules = matrix.length + 2 * borderModules;
  const moduleSide = Math.floor(room / allModules);
  const { path } = transformMatrixIntoPath(matrix, matrix.length * moduleSide);
  return { path, moduleSide, edge: -borderModules * moduleSide, side: moduleSide * allModules };
}
