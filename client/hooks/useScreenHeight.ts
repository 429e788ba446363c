import { Platform, useWindowDimensions } from 'react-native';

// Read once, since asking makes the browser work out every style.
const browserTextScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : undefined;

/** The user's text size, where 1 is the usual. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return browserTextScale ?? fontScale;
}

/** How many lines the screen holds. A small phone is `short`, and any phone at twice the text size is `tight`. */
export function useScreenHeight(): 'tall' | 'short' | 'tight' {
  const textHeight = useWindowDimensions().height / useTextScale();
  return textHeight < 500 ? 'tight' : textHeight < 760 ? 'short' : 'tall';
}
