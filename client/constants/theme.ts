import { palette } from '@recycling/contract';
import { PixelRatio, Platform, type TextStyle, type ViewStyle } from 'react-native';

export const space = { tiny: 4, small: 8, gap: 12, inset: 16, gutter: 20, section: 24 } as const;
export const radius = { icon: 12, control: 16, card: 20, hero: 24, round: 999 } as const;
export const sizes = { target: 48, control: 56, widestPage: 560 } as const;

// A phone scales type by itself. A browser does so only for lengths in rem.
const typeSize = (points: number): number =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

/** A length that grows with the user's text size, so that columns wrap before their words break. */
export const textRoom = (points: number): number =>
  Platform.OS === 'web' ? typeSize(points) : points * PixelRatio.getFontScale();

function face(
  size: number,
  line: number,
  fontWeight: TextStyle['fontWeight'],
  color: string = palette.text,
): TextStyle {
  return { fontSize: typeSize(size), lineHeight: typeSize(line), fontWeight, color };
}

export const type = {
  figure: face(40, 48, '800'),
  title: face(24, 30, '800'),
  section: face(18, 24, '700'),
  strong: face(16, 22, '700'),
  body: face(16, 22, '400'),
  label: face(14, 20, '700'),
  hint: face(14, 20, '400', palette.hint),
  caption: face(12, 16, '700'),
};

export const cardSurface: ViewStyle = {
  backgroundColor: palette.card,
  borderColor: palette.border,
  borderWidth: 1,
  borderRadius: radius.card,
};

/** The column that content keeps to, centred on a wide screen. */
export const pageColumn: ViewStyle = {
  width: '100%',
  maxWidth: sizes.widestPage,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
};

export const greenGlow = `0 10px 20px ${palette.green}33`;
