// A browser draws these itself, which saves 13 kB of the first visit.
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
