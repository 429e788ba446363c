declare module 'react-native-qrcode-svg/src/genMatrix' {
  export default function genMatrix(text: string, errorCorrection: 'L' | 'M' | 'Q' | 'H'): number[][];
}

declare module 'react-native-qrcode-svg/src/transformMatrixIntoPath' {
  export default function transformMatrixIntoPath(matrix: number[][], side: number): { path: string };
}
