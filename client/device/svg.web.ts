// A browser draws these itself, so Sign in does not wait for the library's 13 kB.
export const Path = 'path';
export const Svg = 'svg';
